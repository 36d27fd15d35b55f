import type { ColumnRole } from '../importResult';
import { isPlausibleTempo } from '../table/tempoCell';
import { getCellKind, type CellKind } from './cellKinds';
import { cleanCell } from './parseRows';

export interface ColumnShape {
  role: ColumnRole;
  kind: CellKind;
}

function fitsColumn(cell: string, { role, kind }: ColumnShape): boolean {
  const cellKind = getCellKind(cell);
  if (cellKind === 'empty') return true;
  if (role === 'bpm') return cellKind === 'tempo' || isPlausibleTempo(cell);
  if (role === 'signature' && cellKind === 'signature') return true;
  if (role === 'signature' || (kind !== 'empty' && kind !== 'text')) return cellKind === kind;
  // Free text fits, unless it begins with a value that belongs to the previous column.
  return role === 'name' || !/^[\d./]+([,;|\t]|$)/.test(cell);
}

/**
 * Fits a row with too many cells to `columns` by joining neighbouring cells, as if one field had
 * an unquoted `delimiter`. It picks the field that leaves the most cells in a fitting column.
 */
export function joinExtraCells(
  rawCells: readonly string[],
  columns: readonly ColumnShape[],
  delimiter: string,
): string[] {
  const joinedCount = rawCells.length - columns.length + 1;
  const joinAt = (index: number): string[] =>
    [
      ...rawCells.slice(0, index),
      rawCells
        .slice(index, index + joinedCount)
        .filter((cell) => cell.trim() !== '')
        .join(delimiter),
      ...rawCells.slice(index + joinedCount),
    ].map(cleanCell);

  const lastIndex = columns.length - 1;
  const getIndexes = (role: ColumnRole): number[] =>
    columns.flatMap((column, index) => (column.role === role ? index : []));
  const hasEmptyTail = rawCells.slice(columns.length).every((cell) => cell.trim() === '');
  const endsWithNotes = columns[lastIndex]!.role === 'notes' && columns[lastIndex]!.kind !== 'key';
  // In order of precedence when several fit equally well.
  const candidates = [
    ...(hasEmptyTail || endsWithNotes ? [lastIndex] : []),
    ...getIndexes('name'),
    ...getIndexes('bpm'),
    ...getIndexes('notes').slice(0, 4),
    lastIndex,
  ].map(joinAt);

  const scores = candidates.map(
    (cells) => cells.filter((cell, index) => fitsColumn(cell, columns[index]!)).length,
  );
  return candidates[scores.indexOf(Math.max(...scores))]!;
}
