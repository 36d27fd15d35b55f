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

/** A space after the delimiter marks punctuation, and in a title that is a comma. */
function joinParts(parts: readonly string[], { role }: ColumnShape, delimiter: string): string {
  const [firstPart = '', ...otherParts] = parts.filter((part) => part.trim() !== '');
  const punctuation = role === 'name' ? ',' : delimiter;
  const suffixes = otherParts.map((part) =>
    part.startsWith(' ') ? `${punctuation} ${part.trimStart()}` : delimiter + part,
  );
  return cleanCell(firstPart + suffixes.join(''));
}

/**
 * Groups the cells of "Red, Gold,96,soft, then loud", where a cell with an extra leading space is
 * a fragment of a field. Returns `null` unless the fragments account for all the extra cells.
 */
function groupFragments(
  rawCells: readonly string[],
  columns: readonly ColumnShape[],
): string[][] | null {
  const getIndent = (cell: string): number => Math.max(0, cell.search(/\S/));
  const fieldIndent = Math.min(...rawCells.slice(1).map(getIndent));
  const isFragment = (cell: string): boolean => getIndent(cell) > fieldIndent;
  const fragments = rawCells.filter(isFragment);
  if (fragments.length !== rawCells.length - columns.length) return null;

  const groups: string[][] = [];
  for (const cell of rawCells) {
    if (isFragment(cell) && groups.length > 0) groups.at(-1)!.push(cell);
    else groups.push([cell]);
  }
  const isText = ({ kind }: ColumnShape): boolean => kind === 'text' || kind === 'empty';
  const joinsOnlyText = columns.every(
    (column, index) => isText(column) || groups[index]!.length === 1,
  );
  if (groups.length === columns.length && joinsOnlyText) return groups;

  // Moving or inserting a column in a spreadsheet scatters the fragments of a split name.
  const nameIndex = columns.findIndex(({ role }) => role === 'name');
  const [before = '', name, after = ''] = [-1, 0, 1].map((offset) => rawCells[nameIndex + offset]);
  if (!name || isFragment(name) || ![before, after].some(isFragment)) return null;
  const otherGroups = rawCells
    .filter((cell, index) => index !== nameIndex && !isFragment(cell))
    .map((cell) => [cell]);
  otherGroups.splice(nameIndex, 0, [name, ...fragments]);
  return otherGroups;
}

/**
 * Fits a row with too many cells to `columns` by joining cells, as if a field had an unquoted
 * `delimiter`. It picks the grouping that leaves the most cells in a fitting column.
 */
export function joinExtraCells(
  rawCells: readonly string[],
  columns: readonly ColumnShape[],
  delimiter: string,
): string[] {
  const joinGroups = (groups: string[][]): string[] =>
    groups.map((parts, index) => joinParts(parts, columns[index]!, delimiter));
  const joinedCount = rawCells.length - columns.length + 1;
  const groupAt = (index: number): string[][] => [
    ...rawCells.slice(0, index).map((cell) => [cell]),
    rawCells.slice(index, index + joinedCount),
    ...rawCells.slice(index + joinedCount).map((cell) => [cell]),
  ];
  const fragmentGroups = groupFragments(rawCells, columns);
  if (fragmentGroups) return joinGroups(fragmentGroups);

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
  ].map((index) => joinGroups(groupAt(index)));

  const scores = candidates.map(
    (cells) => cells.filter((cell, index) => fitsColumn(cell, columns[index]!)).length,
  );
  return candidates[scores.indexOf(Math.max(...scores))]!;
}
