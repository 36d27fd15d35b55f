import type { ImportNotice, SongTable, TableRow } from '../importResult';
import { MAX_ROW_COUNT } from '../limits';
import { getFraction, getMode } from '../statistics';
import { hasTitleHint, isSetHeading, isTotalLabel } from '../table/headings';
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
  const bodyRows = rows.slice(count);
  const hasGapAfter = (index: number): boolean =>
    (rows[index + 1]?.lineNumber ?? 0) > rows[index]!.lineNumber + 1;
  if (hasGapAfter(count - 1) && !hasGapAfter(count)) return count;
  if (getFraction(bodyRows, (row) => getFilledCells(row).length > 2) > 0.8) return count;
  const { cells } = rows[0]!;
  return cells.length === 1 || hasTitleHint(cells.join(' ')) ? 1 : 0;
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
  const titleRow = preamble.find((row) => !isSetHeading(row.cells.join(' ')));
  const title = titleRow ? getFilledCells(titleRow).join(' ').replace(/^#+ /, '') : '';

  const songRows = body.filter((row) => !isHeadingRow(row, header));
  const columnCount = countColumns(header, songRows);
  const regularRows = songRows.filter(({ cells }) => cells.length <= columnCount);
  const columnValues = getColumnValues(regularRows, columnCount);
  const columns = inferColumns(header?.cells ?? [], columnValues);
  const shapes = columns.map(({ role }, index) => ({
    role,
    kind: getColumnKind(columnValues[index]!),
  }));

  const songRowSet = new Set(songRows);
  const rows = [...preamble.filter((row) => row !== titleRow), ...body].map((row): TableRow => {
    if (songRowSet.has(row)) return fitRow(row, shapes, delimiter);
    return { lineNumber: row.lineNumber, cells: row.cells, isSkipped: true, notices: [] };
  });
  const notices: ImportNotice[] = title ? [{ kind: 'guessedTitle', original: title }] : [];
  return { source: 'csv', title, columns, rows, notices };
}
