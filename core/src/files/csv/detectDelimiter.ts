import { getHeaderTopic, isKnownHeader, type HeaderTopic } from '../table/headers';
import { findHeaderRow } from './headerRow';
import { isHeaderlessTable, isMostlyProse, type TextOrigin } from './isHeaderlessTable';
import { getFilledCells, parseRows, type CsvRow } from './parseRows';

/** In order of precedence: a comma is the most likely to be part of a name or a decimal. */
const DELIMITERS = ['\t', ';', '|', ','];
const SAMPLE_LENGTH = 20_000;
const SAMPLE_ROW_COUNT = 50;
const MUSIC_TOPICS = new Set<HeaderTopic | undefined>([
  'title',
  'track',
  'bpm',
  'tempo',
  'signature',
  'artist',
  'detail',
]);

interface DelimiterMatch {
  delimiter: string;
  hasHeader: boolean;
}

/** False for a table of something else, such as "Name, Email, Phone". */
function describesSongs(headers: readonly string[], origin: TextOrigin): boolean {
  if (origin === 'list' || (origin === 'spreadsheet' && headers.every(isKnownHeader))) return true;
  return headers.some((header) => MUSIC_TOPICS.has(getHeaderTopic(header)));
}

function parseSample(text: string, delimiter: string): CsvRow[] {
  return parseRows(text.replace(/^\n+/, '').slice(0, SAMPLE_LENGTH), delimiter, SAMPLE_ROW_COUNT);
}

/** True for a sheet with one column of short texts, which is saved without any delimiter. */
export function isSingleColumn(text: string): boolean {
  const rows = parseSample(text, ',');
  const hasOneCell = ({ cells }: CsvRow): boolean =>
    cells.length === 1 && !/[;|\t]/.test(cells[0]!);
  return rows.length > 1 && rows.every(hasOneCell) && !isMostlyProse(rows);
}

/** Returns `null` when `text` is not a table of songs. */
export function detectDelimiter(text: string, origin: TextOrigin): DelimiterMatch | null {
  const candidates = DELIMITERS.map((delimiter) => {
    const rows = parseSample(text, delimiter);
    const { index, score } = findHeaderRow(rows);
    return { delimiter, rows, score, header: rows[index] };
  });

  const bestScore = Math.max(...candidates.map(({ score }) => score));
  const { delimiter, header } = candidates.find(({ score }) => score === bestScore)!;
  if (header && header.cells.length > 1) {
    return describesSongs(getFilledCells(header), origin) ? { delimiter, hasHeader: true } : null;
  }
  if (header && origin === 'spreadsheet') return { delimiter, hasHeader: true };

  const match = candidates.find((candidate) =>
    isHeaderlessTable(candidate.rows, candidate.delimiter, origin),
  );
  return match ? { delimiter: match.delimiter, hasHeader: false } : null;
}
