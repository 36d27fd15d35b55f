import { z } from 'zod';

import { SIGNATURES } from '../rhythm/signature';
import { BPM_RANGE } from '../rhythm/tempo';
import { sanitizeSingleLineText } from '../text/sanitize';
import {
  createEnumField,
  createIntegerField,
  createPatchSchema,
  defineField,
  getDefaultValues,
  patternField,
} from './fieldSchemas';

export const MAX_SECTION_COUNT = 32;
export const MAX_SECTION_NAME_LENGTH = 40;
export const SECTION_BARS_RANGE = { min: 1, max: 999 } as const;

const nameField = z
  .string()
  .transform((text) => sanitizeSingleLineText(text, MAX_SECTION_NAME_LENGTH));

const SECTION_FIELDS = {
  /** May be empty; the interface then shows the section's number. */
  name: defineField(nameField, ''),
  bars: defineField(createIntegerField(SECTION_BARS_RANGE), 8),
  bpm: defineField(createIntegerField(BPM_RANGE).nullable(), null),
  signature: defineField(createEnumField(SIGNATURES, '4/4').nullable(), null),
  pattern: defineField(patternField.nullable(), null),
  drums: defineField(z.boolean(), true),
  /** Repeats until the user exits it. */
  vamp: defineField(z.boolean(), false),
};

export const DEFAULT_SECTION = getDefaultValues(SECTION_FIELDS);

/** A `null` field inherits the song's value. */
export type Section = typeof DEFAULT_SECTION;

export const sectionSchema: z.ZodType<Section> = createPatchSchema(SECTION_FIELDS).transform(
  (patch) => ({ ...DEFAULT_SECTION, ...patch }),
);
