// The song fields that a setlist row edits inline.
import { z } from 'zod';

import { SIGNATURES } from '../rhythm/signature';
import { BPM_RANGE } from '../rhythm/tempo';
import {
  parseIntegerText,
  songNameSchema,
  songNotesSchema,
  type FieldErrorCode,
} from './formSchemas';
import type { SongContent } from './song';

export const rowFormSchema = z.object({
  name: songNameSchema,
  /** Empty keeps the saved tempo. */
  bpmText: z
    .string()
    .trim()
    .refine(
      (text) => text === '' || parseIntegerText(text, BPM_RANGE) !== null,
      'bpmNotNumeric' satisfies FieldErrorCode,
    ),
  signature: z.enum(SIGNATURES),
  notes: songNotesSchema,
});

export type RowFormValues = z.infer<typeof rowFormSchema>;

export function getRowFormValues(song: SongContent): RowFormValues {
  const { name, bpm, tempoNotSet, signature, notes } = song;
  return { name, bpmText: tempoNotSet ? '' : String(bpm), signature, notes };
}

/** Returns the tempo that saving `bpmText` would give `song`. Invalid text is returned as it is. */
export function getSavedBpmText(song: SongContent, bpmText: string): string {
  if (bpmText.trim() === '') return getRowFormValues(song).bpmText;
  return String(parseIntegerText(bpmText, BPM_RANGE) ?? bpmText);
}

/** Returns the fields of `values` that differ from `song`, or `null` when `values` is invalid. */
export function createRowPatch(
  song: SongContent,
  values: RowFormValues,
): Partial<SongContent> | null {
  const result = rowFormSchema.safeParse(values);
  if (!result.success) return null;

  const { name, bpmText, signature, notes } = result.data;
  const bpm = parseIntegerText(bpmText, BPM_RANGE);
  const patch: Partial<SongContent> = {};
  if (name !== song.name) patch.name = name;
  if (bpm !== null && (bpm !== song.bpm || song.tempoNotSet)) patch.bpm = bpm;
  if (signature !== song.signature) patch.signature = signature;
  if (notes !== song.notes) patch.notes = notes;
  return patch;
}
