import Papa from 'papaparse';

import { removeMarkdownSpans } from '../table/markdown';

const MAX_COLUMN_COUNT = 200;

/** Text that a spreadsheet would run as a formula. The writer prefixes it with an apostrophe. */
export const FORMULA_START = /^'*[=+\-@\t\r]/;

export interface CsvRow {
  /** As a spreadsheet numbers it, counting empty rows. */
  lineNumber: number;
  /** Untrimmed, so that cells split at an unquoted delimiter can be joined again. */
  rawCells: string[];
  cells: string[];
  hasUnbalancedQuote: boolean;
}

export function cleanCell(rawCell: string): string {
  const isEscaped = rawCell.startsWith("'") && FORMULA_START.test(rawCell);
  return (isEscaped ? rawCell.slice(1) : rawCell).trim();
}

/** Also true for the rule under a Markdown table's header. */
function isBlankRow(cells: readonly string[]): boolean {
  return cells.every((cell) => cell === '' || /^:?[-=]{2,}:?$/.test(cell));
}

function createRow(allCells: string[], lineNumber: number, hasUnbalancedQuote = false): CsvRow {
  const rawCells = allCells.slice(0, MAX_COLUMN_COUNT);
  return { lineNumber, rawCells, cells: rawCells.map(cleanCell), hasUnbalancedQuote };
}

/** Confines an unbalanced quote to its own line; otherwise it would absorb the rows after it. */
function parseLineByLine(text: string, delimiter: string, maxRowCount: number): CsvRow[] {
  const rows: CsvRow[] = [];
  for (const [index, line] of text.split('\n').entries()) {
    if (rows.length === maxRowCount) break;
    const unquotedCells = line.split(delimiter);
    if (isBlankRow(unquotedCells.map((cell) => cell.replaceAll('"', '').trim()))) continue;
    const { data, errors } = Papa.parse<string[]>(line, { delimiter, newline: '\n' });
    const hasError = errors.length > 0;
    rows.push(createRow(hasError ? unquotedCells : (data[0] ?? []), index + 1, hasError));
  }
  return rows;
}

/** A sheet with formatted columns is exported with a million empty rows, which parse slowly. */
function trimEmptyRows(text: string, delimiter: string): string {
  let index = text.length - 1;
  while (text[index] === '\n' || text[index] === delimiter) index -= 1;
  const endIndex = text.indexOf('\n', index);
  return endIndex < 0 ? text : text.slice(0, endIndex);
}

/** Returns the first `maxRowCount` non-empty rows of `text`. */
export function parseRows(text: string, delimiter: string, maxRowCount: number): CsvRow[] {
  // A quote opens a field only directly after the delimiter, but people type a space there.
  const spaceBeforeQuote = new RegExp(`("[^"]*")|([${delimiter}]) +(?=")`, 'g');
  const plainText = delimiter === '|' ? removeMarkdownSpans(text) : text;
  const csvText = trimEmptyRows(plainText, delimiter).replace(spaceBeforeQuote, '$1$2');

  const rows: CsvRow[] = [];
  let lineNumber = 0;
  let hasQuoteError = false;
  Papa.parse<string[]>(csvText, {
    delimiter,
    newline: '\n',
    step: ({ data, errors }, parser) => {
      lineNumber += 1;
      hasQuoteError ||= errors.length > 0;
      const row = createRow(data, lineNumber);
      if (!isBlankRow(row.cells)) rows.push(row);
      if (hasQuoteError || rows.length === maxRowCount) parser.abort();
    },
  });
  return hasQuoteError ? parseLineByLine(csvText, delimiter, maxRowCount) : rows;
}

export function getFilledCells({ cells }: Pick<CsvRow, 'cells'>): string[] {
  return cells.filter(Boolean);
}
