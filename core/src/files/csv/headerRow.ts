import { getMode } from '../statistics';
import { getHeaderTopic, isKnownHeader } from '../table/headers';
import { getCellKind, getColumnKind, getColumnValues, type CellKind } from './cellKinds';
import { getFilledCells, type CsvRow } from './parseRows';

/** Applies to tables without a header row, where a title looks like a song. */
export const MAX_TITLE_ROW_COUNT = 3;
const SEARCHED_ROW_COUNT = 20;
const VALUE_KINDS: readonly CellKind[] = ['number', 'tempo', 'signature'];

/** True when `row` has text in a column that holds numbers in `followingRows`. */
export function labelsNumericColumn(row: CsvRow, followingRows: readonly CsvRow[]): boolean {
  return getColumnValues(followingRows, row.cells.length).some(
    (values, index) =>
      getCellKind(row.cells[index]!) === 'text' && VALUE_KINDS.includes(getColumnKind(values)),
  );
}

/** Returns the number of known headers in `row`, or 0 when it is not a header row. */
function scoreHeaderRow(row: CsvRow, followingRows: readonly CsvRow[]): number {
  const cells = getFilledCells(row);
  const knownHeaders = cells.filter(isKnownHeader);
  const valueCount = cells.filter((cell) => VALUE_KINDS.includes(getCellKind(cell))).length;
  // Songs such as "Intro" and "Time" are also header words, but their rows hold values.
  if (valueCount > 0) return knownHeaders.length > valueCount + 1 ? knownHeaders.length : 0;

  const topics = knownHeaders.map(getHeaderTopic);
  const hasSongTopic = topics.some((topic) => /^(title|track|name|bpm|tempo)$/.test(topic ?? ''));
  if (cells.length === 1) {
    const isSingleColumn = getMode(followingRows.map((next) => getFilledCells(next).length)) === 1;
    return hasSongTopic && isSingleColumn && !/[,;|\t]/.test(cells[0]!) ? 1 : 0;
  }
  return hasSongTopic || labelsNumericColumn(row, followingRows) ? knownHeaders.length : 0;
}

interface HeaderMatch {
  /** -1 when `rows` has no header row. */
  index: number;
  score: number;
}

export function findHeaderRow(rows: readonly CsvRow[]): HeaderMatch {
  const searchedRows = rows.slice(0, SEARCHED_ROW_COUNT);
  const widths = searchedRows.map((row) => getFilledCells(row).length);
  const scores = searchedRows.map((row, index) => {
    const rowScore = scoreHeaderRow(row, searchedRows.slice(index + 1));
    // Under full rows, one known word is a song's name and not a header.
    const isInsideTable =
      index > MAX_TITLE_ROW_COUNT || widths.slice(0, index).some((width) => width > 1);
    return rowScore === 1 && isInsideTable ? 0 : rowScore;
  });
  const score = Math.max(0, ...scores);
  return { index: score > 0 ? scores.indexOf(score) : -1, score };
}
