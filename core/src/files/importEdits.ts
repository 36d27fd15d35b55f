// The user's corrections in the import preview.
import { BPM_RANGE, type TempoUnit } from '../rhythm/tempo';
import { parseIntegerText, songNameSchema, type FieldErrorCode } from '../setlist/formSchemas';
import { applySongPatch, DEFAULT_SONG_CONTENT, type SongContent } from '../setlist/song';
import type { ImportRow } from './importResult';

export interface RowValues {
  name: string;
  /** Empty while the tempo is not set. */
  bpmText: string;
  isIncluded: boolean;
}

export type RowEdit = Partial<RowValues>;
/** Keyed by row index. */
export type RowEdits = Readonly<Record<number, RowEdit>>;

export function getRowValues({ song, isSkipped }: ImportRow, edit?: RowEdit): RowValues {
  const bpmText = song.tempoNotSet ? '' : String(song.bpm);
  return { name: song.name, bpmText, isIncluded: !isSkipped, ...edit };
}

/** Rounds and clamps a typed number. Other text is only trimmed. */
export function normalizeBpmText(bpmText: string): string {
  return String(parseIntegerText(bpmText, BPM_RANGE) ?? bpmText.trim());
}

/** Only edited fields are checked: a reader's own values are always valid. */
export function findRowError(row: ImportRow, edit?: RowEdit): string | undefined {
  const { name, bpmText, isIncluded } = getRowValues(row, edit);
  if (!edit || !isIncluded) return undefined;
  const isBpmValid = /^\d*$/.test(normalizeBpmText(bpmText));
  const bpmError = isBpmValid ? undefined : ('bpmNotNumeric' satisfies FieldErrorCode);
  return songNameSchema.safeParse(name).error?.issues[0]?.message ?? bpmError;
}

function createPatch({ name, bpmText }: RowEdit): Partial<SongContent> {
  const patch = name === undefined ? {} : { name: songNameSchema.parse(name) };
  if (bpmText === undefined) return patch;
  if (bpmText.trim() === '') return { ...patch, bpm: DEFAULT_SONG_CONTENT.bpm, tempoNotSet: true };
  return { ...patch, bpm: Number(normalizeBpmText(bpmText)) };
}

/** Returns the songs to import. No row may have an error. */
export function applyRowEdits(
  rows: readonly ImportRow[],
  edits: RowEdits,
  tempoUnit: TempoUnit,
): SongContent[] {
  return rows.flatMap((row, index) => {
    const edit = edits[index];
    if (!getRowValues(row, edit).isIncluded) return [];
    const song = row.needsTempoUnit ? applySongPatch(row.song, { tempoUnit }) : row.song;
    return edit ? applySongPatch(song, createPatch(edit)) : song;
  });
}
