// Rules for typed text. Unlike imported values, typed text is rejected and never truncated.
import { z } from 'zod';

import { clampToRange, type NumericRange } from '../clamp';
import { countCodePoints, sanitizeMultilineText, sanitizeSingleLineText } from '../text/sanitize';
import { numberField } from './fieldSchemas';
import { MAX_SETLIST_NAME_LENGTH } from './records';
import { MAX_NOTES_LENGTH, MAX_SONG_NAME_LENGTH } from './song';

/** The message of a failed check is one of these codes; the interface translates it. */
export type FieldErrorCode =
  'nameRequired' | 'songNameTooLong' | 'setlistNameTooLong' | 'notesTooLong' | 'bpmNotNumeric';

function createNameSchema(
  maxLength: number,
  tooLongCode: FieldErrorCode,
): z.ZodType<string, string> {
  return z
    .string()
    .overwrite((text) => sanitizeSingleLineText(text, Infinity))
    .min(1, 'nameRequired' satisfies FieldErrorCode)
    .refine((text) => countCodePoints(text) <= maxLength, tooLongCode);
}

export const songNameSchema = createNameSchema(MAX_SONG_NAME_LENGTH, 'songNameTooLong');

export const setlistNameSchema = createNameSchema(MAX_SETLIST_NAME_LENGTH, 'setlistNameTooLong');

export const songNotesSchema: z.ZodType<string, string> = z
  .string()
  .overwrite((text) => sanitizeMultilineText(text, Infinity))
  .refine(
    (text) => countCodePoints(text) <= MAX_NOTES_LENGTH,
    'notesTooLong' satisfies FieldErrorCode,
  );

/** Rounds and clamps a typed number. Returns `null` when `text` is not a number. */
export function parseIntegerText(text: string, range: NumericRange): number | null {
  const result = numberField.safeParse(text);
  return result.success ? clampToRange(Math.round(result.data), range) : null;
}
