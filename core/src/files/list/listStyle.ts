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
  /** Every line but the first has a tempo. */
  hasTemposAfterFirstLine: boolean;
  /** From the first line with a marker or a tempo to the last. Empty in a list of plain names. */
  songBlock: ReadonlySet<ParsedLine>;
  /** A style that most lines share marks songs, not headings. */
  songStyle: Line['style'];
  /** Names and tempos alternate, as when a table is copied from a web page. */
  hasTempoLines: boolean;
}

/** A greeting or a sign-off takes at most this many lines at each end of a list. */
export const EDGE_LINE_COUNT = 3;

/** Includes a bare number after a name, but not the last digits of a phone number. */
function mayHaveTempo({ song, text }: ParsedLine): boolean {
  const lastWord = text.slice(text.lastIndexOf(' ') + 1);
  return song.tempo !== '' || (isPlausibleTempo(lastWord) && /[^\d +.]/.test(text));
}

export function hasSongForm(line: ParsedLine): boolean {
  return line.marker !== null || mayHaveTempo(line);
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
  const hasMarker = ({ marker }: ParsedLine): boolean => marker !== null;
  const isMarked = lines.length > 2 && getFraction(lines, hasMarker) >= 0.5;
  const numberings = lines.flatMap(({ numbering }) => numbering ?? []);
  const isNumbered = isMarked && numberings.length >= lines.length / 2;
  // An emoji before a greeting is parsed as a bullet, so scattered markers do not count.
  const hasMarkedBlock = findBlock(lines, hasMarker).length > 0;
  return {
    isMarked,
    isNumberedFromOne: isNumbered && /^\D*0?1(?!\d)|^[a①]/.test(numberings[0]!),
    hasTemposAfterFirstLine: lines.every((line, index) => mayHaveTempo(line) === index > 0),
    songBlock: new Set(findBlock(lines, hasMarkedBlock ? hasSongForm : mayHaveTempo)),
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
  const endsWithComma = (offset: number): boolean => !!lines[index + offset]?.text.endsWith(',');
  const isInCommaList = endsWithComma(0) && (endsWithComma(-1) || endsWithComma(1));
  if (mayHaveTempo(line) || isInCommaList) return 'inside';
  if (isMarked && line.marker === null) return 'outside';
  if (songBlock.size > 0) return songBlock.has(line) ? 'inside' : 'outside';
  const isLast = index === lines.length - 1;
  if (index === 0 && isSetApart(lines, 0)) return 'outside';
  if (isLast && hasGapAfter(lines, index - 1) && !hasGapAfter(lines, index - 2)) return 'outside';
  return index < EDGE_LINE_COUNT || index >= lines.length - EDGE_LINE_COUNT ? 'edge' : 'inside';
}
