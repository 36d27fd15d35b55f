import { MAX_PARSED_TEXT_LENGTH } from '../limits';
import { parseLine } from '../list/parseLine';
import { parseSongText } from '../list/parseSongText';
import { getFraction, getMode } from '../statistics';
import { isSetHeading } from '../table/headings';
import { isPlausibleTempo } from '../table/tempoCell';
import { getColumnKind, getColumnValues, type CellKind } from './cellKinds';
import { labelsNumericColumn, MAX_TITLE_ROW_COUNT } from './headerRow';
import { getFilledCells, type CsvRow } from './parseRows';

const MIN_SENTENCE_WORD_COUNT = 6;
const MAX_CELL_WORD_COUNT = 12;
const MAX_TYPED_COLUMN_COUNT = 3;
const TEMPO_IN_WORDS =
  /\b(slow|medium|fast|free|rubato|ballad|click|lento?|libero|libre|veloce|r[aá]pid[eo])\b/i;

/** `spreadsheet` is a file named .csv or .tsv; `list` is text that the user says is a list. */
export type TextOrigin = 'spreadsheet' | 'file' | 'list';

function countWords(text: string): number {
  return text.split(/\s+/).length;
}

function isProse({ cells }: CsvRow): boolean {
  const text = cells.join(' ').trim();
  const isSentence = /[.!?]$/.test(text) && countWords(text) >= MIN_SENTENCE_WORD_COUNT;
  return isSentence || cells.some((cell) => countWords(cell) > MAX_CELL_WORD_COUNT);
}

export function isMostlyProse(rows: readonly CsvRow[]): boolean {
  return getFraction(rows, isProse) >= 0.5;
}

/** Drops headings, and the title rows above the first row with several cells. */
function getBodyRows(rows: readonly CsvRow[]): CsvRow[] {
  const firstIndex = rows.findIndex((row) => row.cells.length > 1);
  return rows
    .slice(firstIndex > 0 && firstIndex <= MAX_TITLE_ROW_COUNT ? firstIndex : 0)
    .filter((row) => row.cells.length > 1 || !isSetHeading(row.cells[0]!));
}

/** True when someone typed the delimiters, so that values do not keep to their columns. */
function isTypedList(rows: readonly CsvRow[], kinds: readonly CellKind[]): boolean {
  const hasTempoInName = ({ cells: [name = ''] }: CsvRow): boolean =>
    parseSongText(name.slice(0, MAX_PARSED_TEXT_LENGTH)).tempo !== '';
  const hasListMarker = ({ cells }: CsvRow): boolean =>
    parseLine(cells.join(' '), 0).marker !== null;
  const hasStrayValue = ({ cells }: CsvRow): boolean =>
    cells.some(
      (cell, index) =>
        /(->|→)$/.test(cell) || (kinds[index] !== 'signature' && /(^|\d )\d+\/[48]$/.test(cell)),
    );
  if (kinds.length > MAX_TYPED_COLUMN_COUNT) return false;
  return (
    rows.some(hasTempoInName) || rows.some(hasStrayValue) || getFraction(rows, hasListMarker) >= 0.5
  );
}

/** True for "Item, Price" above numbers: the table has a header, and it is not about songs. */
function hasUnknownHeader([firstRow, ...otherRows]: readonly CsvRow[]): boolean {
  const text = firstRow!.cells.join(' ');
  const isTitleRow = getFilledCells(firstRow!).length === 1;
  return (
    !isTitleRow &&
    !/\d/.test(text) &&
    !TEMPO_IN_WORDS.test(text) &&
    labelsNumericColumn(firstRow!, otherRows)
  );
}

export function isHeaderlessTable(
  allRows: readonly CsvRow[],
  delimiter: string,
  origin: TextOrigin,
): boolean {
  const rows = getBodyRows(allRows);
  const splitRows = rows.filter((row) => row.cells.length > 1);
  const minRowCount = allRows.length === 1 && origin !== 'file' ? 1 : 2;
  if (splitRows.length < Math.max(minRowCount, rows.length * 0.6)) return false;
  if (origin !== 'list' && hasUnknownHeader(splitRows)) return false;

  const columnValues = getColumnValues(
    splitRows,
    getMode(splitRows.map((row) => row.cells.length))!,
  );
  const kinds = columnValues.map(getColumnKind);
  const hasValueColumn = kinds.some((kind) => kind !== 'text' && kind !== 'empty');
  if (origin === 'spreadsheet') return hasValueColumn || !isMostlyProse(rows);
  if (isTypedList(rows, kinds)) return false;

  // The list reader handles "Salt, Sand, Sea, 140" without splitting the name.
  const hasTypedCommas = delimiter === ',' && splitRows[0]!.rawCells[1]!.startsWith(' ');
  const isUnambiguous = delimiter === '\t' || (delimiter !== ',' && rows.length > 1);
  if (origin === 'list') return isUnambiguous || (hasValueColumn && !hasTypedCommas);
  const hasMusicColumn =
    kinds.some((kind) => kind === 'tempo' || kind === 'signature') ||
    columnValues.some((values) => getFraction(values, isPlausibleTempo) > 0.5);
  return hasMusicColumn && kinds.includes('text') && !hasTypedCommas && !isMostlyProse(rows);
}
