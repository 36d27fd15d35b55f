// What the lines of a list have in common, against which each line is classified.
import { getFraction, getMode } from '../statistics';
import { isSetHeading } from '../table/headings';
import { hasGapAfter, isSetApart } from '../table/lineGaps';
import type { LinePosition } from '../table/messages';
import { isPlausibleTempo } from '../table/tempoCell';
import type { Line } from './parseLine';
import type { SongText } from './parseSongText';

export interface ParsedLine extends Line {
  song: SongText;
  /** The line held several songs, and this is one of them. */
  isSplit: boolean;
}

export interface ListStyle {
  isMarked: boolean;
  isNumberedFromOne: boolean;
  /** From the first line with a marker or a tempo to the last. Empty in a list of plain names. */
  songBlock: ReadonlySet<ParsedLine>;
  /** A style that most lines share marks songs, not headings. */
  songStyle: Line['style'];
  /** Names and tempos alternate, as when a table is copied from a web page. */
  hasTempoLines: boolean;
}

/** A greeting or a sign-off takes at most this many lines at each end of a list. */
export const EDGE_LINE_COUNT = 3;

/** A list marker or a tempo, which can still be a bare number at the end of the name. */
export function hasSongForm({ marker, song, text }: ParsedLine): boolean {
  return marker !== null || song.tempo !== '' || isPlausibleTempo(text.split(' ').at(-1)!);
}

/** Returns the lines from the first to the last that satisfies `predicate`, if most of them do. */
function findBlock(
  lines: readonly ParsedLine[],
  predicate: (line: ParsedLine) => boolean,
): ParsedLine[] {
  const matches = lines.map(predicate);
  const block = lines.slice(matches.indexOf(true), matches.lastIndexOf(true) + 1);
  const matchCount = matches.filter(Boolean).length;
  return matchCount >= Math.max(2, block.length / 2, lines.length / 4) ? block : [];
}

export function getListStyle(allLines: readonly ParsedLine[]): ListStyle {
  const lines = allLines.filter(({ text, marker }) => marker === 'number' || !isSetHeading(text));
  const commonStyle = getMode(lines.map(({ style }) => style)) ?? null;
  const firstNumbering = findBlock(lines, ({ marker }) => marker === 'number')[0]?.numbering;
  return {
    isMarked: findBlock(lines, ({ marker }) => marker !== null).length > 0,
    isNumberedFromOne: /^\D*0?1(?!\d)|^[a①]/.test(firstNumbering ?? ''),
    songBlock: new Set(findBlock(lines, hasSongForm)),
    songStyle: getFraction(lines, ({ style }) => style === commonStyle) > 0.7 ? commonStyle : null,
    hasTempoLines:
      lines.length > 3 && getFraction(lines, ({ text }) => isPlausibleTempo(text)) > 0.3,
  };
}

export function getPosition(
  lines: readonly ParsedLine[],
  index: number,
  { isMarked, songBlock }: ListStyle,
): LinePosition {
  const line = lines[index]!;
  if (line.song.tempo !== '') return 'inside';
  if (isMarked && line.marker === null) return 'outside';
  if (songBlock.size > 0) return songBlock.has(line) ? 'inside' : 'outside';
  const isLast = index === lines.length - 1;
  if (index === 0 && isSetApart(lines, 0)) return 'outside';
  if (isLast && hasGapAfter(lines, index - 1) && !hasGapAfter(lines, index - 2)) return 'outside';
  return index < EDGE_LINE_COUNT || index >= lines.length - EDGE_LINE_COUNT ? 'edge' : 'inside';
}
