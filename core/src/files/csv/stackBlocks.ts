import { getHeaderTopic } from '../table/headers';
import { isSetHeading } from '../table/headings';
import { getFilledCells, type CsvRow } from './parseRows';

const MAX_BLOCK_COUNT = 6;

/** Returns the period with which `headers` repeat, as in "Song, BPM, , Song, BPM", or 0. */
function findBlockWidth(headers: readonly string[]): number {
  const topics = headers.map(getHeaderTopic);
  const index = topics.findIndex((topic) => /^(title|bpm|tempo)$/.test(topic ?? ''));
  const width = index < 0 ? 0 : topics.indexOf(topics[index], index + 1) - index;
  const isRepeated =
    width > 1 &&
    headers.slice(width).filter(Boolean).length >= headers.slice(0, width).filter(Boolean).length &&
    topics.every(
      (topic, position) => headers[position] === '' || topic === topics[position % width],
    );
  return isRepeated && headers.length <= width * MAX_BLOCK_COUNT ? width : 0;
}

/** Returns the distance between the set headings of `cells`, as in "Set 1, , Set 2", or 0. */
function findSetWidth(cells: readonly string[]): number {
  const headings = cells.filter(Boolean);
  const hasSets =
    headings.length > 1 && headings.length <= MAX_BLOCK_COUNT && headings.every(isSetHeading);
  return hasSets ? cells.indexOf(headings[1]!, 1) : 0;
}

function sliceRow(row: CsvRow, start: number, width: number): CsvRow {
  const end = start + width;
  return { ...row, cells: row.cells.slice(start, end), rawCells: row.rawCells.slice(start, end) };
}

/** Cuts `rows` into blocks of columns, of the width that `findWidth` finds in the first row. */
function splitBlocks(
  rows: readonly CsvRow[],
  findWidth: (cells: readonly string[]) => number,
): (readonly CsvRow[])[] {
  const firstCells = rows[0]?.cells ?? [];
  const offset = firstCells.findIndex(Boolean);
  const width = findWidth(firstCells.slice(offset));
  if (width === 0) return [rows];
  return Array.from({ length: Math.ceil((firstCells.length - offset) / width) }, (_, index) =>
    rows
      .map((row) => sliceRow(row, offset + index * width, width))
      .filter((row) => getFilledCells(row).length > 0),
  );
}

/** Stacks sets that stand side by side under repeated headers. `rows` starts at the header. */
export function stackHeaderBlocks(rows: readonly CsvRow[]): CsvRow[] {
  return splitBlocks(rows, findBlockWidth).flatMap((block, index) =>
    index === 0 ? block : block.slice(1),
  );
}

/** Stacks sets that stand side by side under a row of set headings, which `rows` starts with. */
export function stackSetBlocks(rows: readonly CsvRow[]): CsvRow[] {
  return splitBlocks(rows, findSetWidth).flat();
}
