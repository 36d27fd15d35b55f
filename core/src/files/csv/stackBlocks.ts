import { getHeaderTopic } from '../table/headers';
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

/** Puts sets that a sheet shows side by side under one another. `rows` starts at the header. */
export function stackBlocks(rows: readonly CsvRow[]): readonly CsvRow[] {
  const [header, ...bodyRows] = rows;
  const offset = header?.cells.findIndex(Boolean) ?? 0;
  const width = findBlockWidth(header?.cells.slice(offset) ?? []);
  if (!header || width === 0) return rows;

  const sliceRow = (row: CsvRow, blockIndex: number): CsvRow => {
    const start = offset + blockIndex * width;
    const cells = row.cells.slice(start, start + width);
    return { ...row, cells, rawCells: row.rawCells.slice(start, start + width) };
  };
  const blockCount = Math.ceil((header.cells.length - offset) / width);
  const stackedRows = Array.from({ length: blockCount }, (_, blockIndex) =>
    bodyRows.map((row) => sliceRow(row, blockIndex)),
  ).flat();
  return [sliceRow(header, 0), ...stackedRows.filter((row) => getFilledCells(row).length > 0)];
}
