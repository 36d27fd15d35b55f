import { getFraction, getMode } from '../statistics';
import { isSetHeading } from '../table/headings';
import { getColumnKind, getColumnValues } from './cellKinds';
import { findHeaderRow } from './headerRow';
import { parseRows, type CsvRow } from './parseRows';

/** In order of precedence: a comma is the most likely to be part of a name or a decimal. */
const DELIMITERS = ['\t', ';', '|', ','];
const SAMPLE_LENGTH = 20_000;
const SAMPLE_ROW_COUNT = 50;
const MAX_TITLE_ROW_COUNT = 3;
const MIN_SENTENCE_WORD_COUNT = 6;
const MAX_CELL_WORD_COUNT = 12;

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

/** Drops headings, and the title rows above the first row with several cells. */
function getBodyRows(rows: readonly CsvRow[]): CsvRow[] {
  const firstIndex = rows.findIndex((row) => row.cells.length > 1);
  return rows
    .slice(firstIndex > 0 && firstIndex <= MAX_TITLE_ROW_COUNT ? firstIndex : 0)
    .filter((row) => row.cells.length > 1 || !isSetHeading(row.cells[0]!));
}

function isHeaderlessTable(allRows: CsvRow[], delimiter: string, origin: TextOrigin): boolean {
  const rows = getBodyRows(allRows);
  const splitRows = rows.filter((row) => row.cells.length > 1);
  const minRowCount = allRows.length === 1 && origin !== 'file' ? 1 : 2;
  if (splitRows.length < Math.max(minRowCount, rows.length * 0.6)) return false;

  const columnCount = getMode(splitRows.map((row) => row.cells.length)) ?? 0;
  const kinds = getColumnValues(splitRows, columnCount).map(getColumnKind);
  const hasValueColumn = kinds.some((kind) => kind !== 'text' && kind !== 'empty');
  const isMostlyProse = getFraction(rows, isProse) >= 0.5;
  switch (origin) {
    case 'spreadsheet':
      return hasValueColumn || !isMostlyProse;
    case 'file':
      return hasValueColumn && kinds.includes('text') && !isMostlyProse;
    case 'list':
      // The list reader handles "Stay, Go, Stay, 140" without splitting the name.
      return delimiter !== ',' || (hasValueColumn && !splitRows[0]!.rawCells[1]!.startsWith(' '));
  }
}

/** Returns the delimiter of `text`, or `null` when it is not a table. */
export function detectDelimiter(
  text: string,
  origin: TextOrigin,
): { delimiter: string; hasHeader: boolean } | null {
  const sample = text.trimStart().slice(0, SAMPLE_LENGTH);
  const candidates = DELIMITERS.map((delimiter) => {
    const rows = parseRows(sample, delimiter).slice(0, SAMPLE_ROW_COUNT);
    const header = findHeaderRow(rows);
    const isSingleColumn = rows[header.index]?.cells.length === 1;
    return { delimiter, rows, isSingleColumn, score: isSingleColumn ? 0 : header.score };
  });
  const bestScore = Math.max(...candidates.map(({ score }) => score));
  const match =
    candidates.find(({ score }) => score > 0 && score === bestScore) ??
    candidates.find(({ rows, delimiter }) => isHeaderlessTable(rows, delimiter, origin)) ??
    candidates.find(({ isSingleColumn }) => isSingleColumn && origin === 'spreadsheet');
  return match ? { delimiter: match.delimiter, hasHeader: match.score > 1 } : null;
}
