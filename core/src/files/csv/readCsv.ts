import type { ImportNotice, SongTable, TableRow } from '../importResult';
import { MAX_ROW_COUNT } from '../limits';
import { getFraction, getMode } from '../statistics';
import { isSetHeading, isTitleText, isTotalLabel } from '../table/headings';
import { isSetApart } from '../table/lineGaps';
import { isMessage } from '../table/messages';
import { getColumnKind, getColumnValues } from './cellKinds';
import { joinExtraCells, type ColumnShape } from './extraCells';
import { findHeaderRow, MAX_TITLE_ROW_COUNT } from './headerRow';
import { inferColumns } from './inferColumns';
import { getFilledCells, parseRows, type CsvRow } from './parseRows';
import { stackHeaderBlocks, stackSetBlocks } from './stackBlocks';

/** Counts the rows above a table without a header that are a title and not songs. */
function countTitleRows(rows: readonly CsvRow[]): number {
  const count = rows.findIndex((row) => getFilledCells(row).length > 1);
  if (count <= 0 || count > MAX_TITLE_ROW_COUNT) return 0;
  const fullRowFraction = getFraction(rows.slice(count), (row) => getFilledCells(row).length > 2);
  if (fullRowFraction === 1 || isSetApart(rows, count - 1)) return count;
  const hasFullRows = fullRowFraction > 0.8;
  const titleRowCount = hasFullRows ? count : 1;
  const text = rows.slice(0, titleRowCount).flatMap(getFilledCells).join(' ');
  return isTitleText(text, [hasFullRows]) ? titleRowCount : 0;
}

function countColumns(header: CsvRow | undefined, rows: readonly CsvRow[]): number {
  const cellCounts = rows.map((row) => row.cells.length).filter((count) => count > 1);
  const commonCount = getMode(cellCounts) ?? 1;
  if (!header) return commonCount;
  // When every row is wider than the header, the header lacks a label.
  const isUniform = rows.length > 2 && rows.every((row) => row.cells.length === commonCount);
  return Math.max(header.cells.length, isUniform ? commonCount : 0);
}

function isHeadingRow(row: CsvRow, header: CsvRow | undefined): boolean {
  const [firstCell = '', ...otherCells] = getFilledCells(row);
  const getText = (source: CsvRow): string => getFilledCells(source).join().toLowerCase();
  if (header && getText(row) === getText(header)) return true;
  if (isTotalLabel(firstCell)) return !otherCells.some((cell) => cell.includes('/'));
  const hasNoSongValues = otherCells.every(
    (cell) => header?.cells.includes(cell) || /^\d+(:\d\d| ?min)/i.test(cell),
  );
  return hasNoSongValues && (isSetHeading(firstCell) || firstCell.startsWith('# '));
}

/** Returns the greetings and remarks that were pasted above or below the cells of a table. */
function findMessageRows(rows: readonly CsvRow[]): Set<CsvRow> {
  const hasCells = rows.map(({ cells }) => cells.length > 1);
  if (!hasCells.includes(true)) return new Set();
  const outerRows = [
    ...rows.slice(0, hasCells.indexOf(true)),
    ...rows.slice(hasCells.lastIndexOf(true) + 1),
  ];
  return new Set(outerRows.filter(({ cells }) => isMessage(cells[0]!, 'outside')));
}

function fitRow(row: CsvRow, shapes: readonly ColumnShape[], delimiter: string): TableRow {
  const original = row.rawCells.join(delimiter);
  const isTooWide = row.cells.length > shapes.length;
  const cells = isTooWide ? joinExtraCells(row.rawCells, shapes, delimiter) : row.cells;
  const notices: ImportNotice[] = [];
  if (row.hasUnbalancedQuote) notices.push({ kind: 'unbalancedQuote', original });
  if (cells.some((cell, index) => cell !== row.cells[index])) {
    notices.push({ kind: 'extraCells', original });
  }
  return { lineNumber: row.lineNumber, cells, isSkipped: false, notices };
}

/** Separates the rows above the table, its header row and its body. */
function splitSections(rows: readonly CsvRow[]): {
  preamble: CsvRow[];
  header?: CsvRow;
  body: CsvRow[];
} {
  const headerIndex = findHeaderRow(rows).index;
  if (headerIndex < 0) {
    const titleRowCount = countTitleRows(rows);
    return {
      preamble: rows.slice(0, titleRowCount),
      body: stackSetBlocks(rows.slice(titleRowCount)),
    };
  }
  const [header, ...body] = stackHeaderBlocks(rows.slice(headerIndex));
  return { preamble: rows.slice(0, headerIndex), header, body };
}

/** Returns `null` when `text` has more than `MAX_ROW_COUNT` rows. */
export function readCsv(text: string, delimiter: string): SongTable | null {
  const allRows = parseRows(text, delimiter, MAX_ROW_COUNT + 1);
  if (allRows.length > MAX_ROW_COUNT) return null;
  const { preamble, header, body } = splitSections(allRows);
  const messageRows = findMessageRows(allRows);
  const titleRow = preamble.find(
    (row) => !messageRows.has(row) && !isSetHeading(row.cells.join(' ')),
  );
  const title = titleRow ? getFilledCells(titleRow).join(' ').replace(/^#+ /, '') : '';

  const songRows = body.filter((row) => !messageRows.has(row) && !isHeadingRow(row, header));
  const columnCount = countColumns(header, songRows);
  const regularRows = songRows.filter(({ cells }) => cells.length <= columnCount);
  const columnValues = getColumnValues(regularRows, columnCount);
  const columns = inferColumns(header?.cells ?? [], columnValues);
  const shapes = columns.map(({ role }, index) => ({
    role,
    kind: getColumnKind(columnValues[index]!),
  }));

  const songRowSet = new Set(songRows);
  // Without a header the title can be a song, so it stays as a row that the user can include.
  const skippedRows = header ? preamble.filter((row) => row !== titleRow) : preamble;
  const rows = [...skippedRows, ...body].map((row): TableRow => {
    if (songRowSet.has(row)) return fitRow(row, shapes, delimiter);
    return { lineNumber: row.lineNumber, cells: row.cells, isSkipped: true, notices: [] };
  });
  const notices: ImportNotice[] = title ? [{ kind: 'guessedTitle', original: title }] : [];
  return { source: 'csv', title, columns, rows, notices };
}
