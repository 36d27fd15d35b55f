import { MAX_PARSED_TEXT_LENGTH } from '../limits';
import { getMode } from '../statistics';
import { isMusicalKey } from '../table/musicalKey';
import { isPlaceholder } from '../table/tempoCell';

/** `other` is a duration, a date, an address or a flag. */
export type CellKind = 'empty' | 'number' | 'tempo' | 'signature' | 'key' | 'other' | 'text';

export function getCellKind(cell: string): CellKind {
  if (cell.length > MAX_PARSED_TEXT_LENGTH) return 'text';
  if (isPlaceholder(cell)) return 'empty';
  if (/^[-#]?\d+([.,]\d+)?(E\+\d+|[.)])?$/.test(cell)) return 'number';
  if (/^~?\d+([.,]\d+)? ?[bp]pm$|^(bpm:?|[♩♪]\.? ?=) ?\d+$/i.test(cell)) return 'tempo';
  if (/^\d\d? ?\/ ?(2|4|8|16)$/.test(cell)) return 'signature';
  if (isMusicalKey(cell)) return 'key';
  return /^\d[\d\s:/.,'’"+TZ-]*$|^[a-z]+:\S+$|^(true|false)$/i.test(cell) ? 'other' : 'text';
}

/** Returns the most frequent kind among the non-empty `values`. */
export function getColumnKind(values: readonly string[]): CellKind {
  return getMode(values.map(getCellKind).filter((kind) => kind !== 'empty')) ?? 'empty';
}

/** Transposes `rows` into one array of values per column. */
export function getColumnValues(
  rows: readonly { cells: readonly string[] }[],
  columnCount: number,
): string[][] {
  return Array.from({ length: columnCount }, (_, index) =>
    rows.map(({ cells }) => cells[index] ?? ''),
  );
}
