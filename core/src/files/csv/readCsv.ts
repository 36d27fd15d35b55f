import type { ImportNotice, SongTable, TableColumn, TableRow } from '../importResult';
import { MAX_PARSED_TEXT_LENGTH } from '../limits';
import { parseLine } from '../list/parseLine';
import { parseSongText } from '../list/parseSongText';
import { getFraction, getMode } from '../statistics';
import { hasTitleHint, isSetHeading, isTotalLabel } from '../table/headings';
import { getColumnKind, getColumnValues } from './cellKinds';
import { joinExtraCells, type ColumnShape } from './extraCells';
import { findHeaderRow } from './headerRow';
import { inferColumns } from './inferColumns';
import { getFilledCells, parseRows, type CsvRow } from './parseRows';

const MAX_TITLE_ROW_COUNT = 3;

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
  const hasOnlyTimes = otherCells.every((cell) => /^\d+(:\d\d| ?min)/i.test(cell));
  return hasOnlyTimes && (isSetHeading(firstCell) || firstCell.startsWith('# '));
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

/** Typed rows carry list markup, and a row without a delimiter may hold a tempo: "2. Kite (96)". */
function parseTypedRow(row: TableRow, columns: readonly TableColumn[]): TableRow {
  const nameIndex = columns.findIndex(({ role }) => role === 'name');
  const cell = row.cells[row.cells.length === 1 ? 0 : nameIndex] ?? '';
  if (nameIndex < 0 || cell.length > MAX_PARSED_TEXT_LENGTH) return row;
  const name = parseLine(cell, row.lineNumber).text || cell;
  if (row.cells.length > 1) {
    return { ...row, cells: row.cells.map((text, index) => (index === nameIndex ? name : text)) };
  }
  const song = parseSongText(name);
  const values: Record<string, string> = { bpm: song.tempo, signature: song.signature };
  const fitsColumns =
    song.details.length === 0 &&
    Object.keys(values).every(
      (role) => !values[role] || columns.some((column) => column.role === role),
    );
  const cellsByRole: Record<string, string> = fitsColumns
    ? { ...values, name: song.name }
    : { name };
  return { ...row, cells: columns.map(({ role }) => cellsByRole[role] ?? '') };
}

export function readCsv(text: string, delimiter: string): SongTable {
  const allRows = parseRows(text, delimiter);
  const headerIndex = findHeaderRow(allRows).index;
  const header = allRows[headerIndex];
  const preamble = allRows.slice(0, header ? headerIndex : countTitleRows(allRows));
  const titleRow = preamble.find((row) => !isSetHeading(row.cells.join(' ')));
  const title = titleRow ? getFilledCells(titleRow).join(' ').replace(/^#+ /, '') : '';

  const rows = allRows.filter((row) => row !== header && row !== titleRow);
  const songRows = rows.filter((row) => !preamble.includes(row) && !isHeadingRow(row, header));
  const columnCount = countColumns(header, songRows);
  const regularRows = songRows.filter(({ cells }) => cells.length <= columnCount);
  const columnValues = getColumnValues(regularRows, columnCount);
  const columns = inferColumns(header?.cells ?? [], columnValues);
  const shapes = columns.map(({ role }, index) => ({
    role,
    kind: getColumnKind(columnValues[index]!),
  }));

  const songRowSet = new Set(songRows);
  const tableRows = rows.map((row): TableRow => {
    const { lineNumber, cells } = row;
    if (!songRowSet.has(row)) return { lineNumber, cells, isSkipped: true, notices: [] };
    const fittedRow = fitRow(row, shapes, delimiter);
    return header ? fittedRow : parseTypedRow(fittedRow, columns);
  });
  const notices: ImportNotice[] = title ? [{ kind: 'guessedTitle', original: title }] : [];
  return { source: 'csv', title, columns, rows: tableRows, notices };
}
