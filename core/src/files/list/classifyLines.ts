import { MAX_SONG_NAME_LENGTH } from '../../setlist/song';
import { getFraction, getMode } from '../statistics';
import { getHeaderTopic, hasTitleWord, isKnownHeader } from '../table/headers';
import { hasTitleHint, isSetHeading, isTotalLabel } from '../table/headings';
import { isPlausibleTempo } from '../table/tempoCell';
import type { Line } from './parseLine';
import type { SongText } from './parseSongText';

export interface ParsedLine extends Line {
  song: SongText;
  /** The line held several songs, and this is one of them. */
  isSplit: boolean;
}

/** A `header` names the fields, as in "Song - BPM". A `detail` belongs to the song above it. */
type LineRole = 'title' | 'header' | 'song' | 'detail' | 'skipped';

interface ListStyle {
  isMarked: boolean;
  /** A style that most lines share marks songs, not headings. */
  songStyle: Line['style'];
  /** Names and tempos alternate, as when a table is copied from a web page. */
  hasTempoLines: boolean;
}

const WEB_ADDRESS = /^(https?:\/\/|www\.|spotify:)\S+$/i;
const MAIL_SIGNATURE = /^(sent from my|inviato da|enviado desde|envoy[eé] de(puis)? mon) /i;
const GIG_DETAIL =
  /^(venue|address|date|fee|dress code|locale|luogo|data|cach[eé]t?|lugar|fecha|lieu|adresse) ?: /i;
const MIN_MESSAGE_WORD_COUNT = 4;
const MAX_SET_MINUTES = 60;

/** The number in "Set 1 (45)" or "Fee: 250" is not a tempo. */
function hasTempo({ text, song }: ParsedLine): boolean {
  const isSetLength = isSetHeading(song.name) && Number(song.tempo) <= MAX_SET_MINUTES;
  return song.tempo !== '' && !isSetLength && !GIG_DETAIL.test(text);
}

function isHeader({ text, marker }: ParsedLine): boolean {
  return marker === null && hasTitleWord(text) && isKnownHeader(text);
}

function isHeading({ text, marker, style }: ParsedLine, listStyle: ListStyle): boolean {
  if (marker === 'number') return false;
  const isColumnHeaders = isKnownHeader(text) && /\W(bpm|tempo)\b/i.test(text);
  return (
    (style !== null && style !== listStyle.songStyle) ||
    isColumnHeaders ||
    isSetHeading(text) ||
    text.endsWith(':') ||
    isTotalLabel(text.split(':')[0]!)
  );
}

/** A greeting or a remark around the list, such as "See you all at seven!". */
function isMessage({ text, marker, song }: ParsedLine, listStyle: ListStyle): boolean {
  if (marker !== null) return false;
  const isSentence = /[.!?]$/.test(text) && text.split(' ').length >= MIN_MESSAGE_WORD_COUNT;
  const isTooLong = song.name.length > MAX_SONG_NAME_LENGTH;
  return (
    MAIL_SIGNATURE.test(text) ||
    GIG_DETAIL.test(text) ||
    (isSentence && (listStyle.isMarked || isTooLong))
  );
}

function isDetail(line: ParsedLine, songLine: ParsedLine, listStyle: ListStyle): boolean {
  const { text, marker, song } = line;
  if (marker === 'number') return false;
  const label = /^([^:]+): ?\S/.exec(text)?.[1] ?? '';
  const hasDetailLabel =
    isKnownHeader(label) && /^(notes|artist|detail)$/.test(getHeaderTopic(label)!);
  const isNested =
    line.indent >= songLine.indent + 2 && songLine.marker !== null && songLine.marker !== marker;
  return (
    song.name === '' ||
    (listStyle.hasTempoLines && isPlausibleTempo(text)) ||
    (song.tempo === '' && (hasDetailLabel || isNested || /^\([^()]*\)$/.test(text)))
  );
}

function hasGapAfter(lines: readonly ParsedLine[], index: number): boolean {
  return (lines[index + 1]?.lineNumber ?? 0) > lines[index]!.lineNumber + 1;
}

function isTitle(lines: readonly ParsedLine[], index: number, listStyle: ListStyle): boolean {
  const [line, nextLine] = [lines[index]!, lines[index + 1]];
  if (!nextLine || line.marker === 'number' || line.isSplit || line.song.tempo !== '') return false;
  if (isSetHeading(line.text) || isKnownHeader(line.text) || isMessage(line, listStyle))
    return false;
  const isSetApart =
    lines.length > index + 2 && hasGapAfter(lines, index) && !hasGapAfter(lines, index + 1);
  const precedesFirstSet =
    isSetHeading(nextLine.text) && /\b(1(?!\d)|i\b|one|first|pr[ie]m)/i.test(nextLine.text);
  const differsFromSongs = line.marker === null ? listStyle.isMarked : nextLine.marker === 'number';
  return (
    isHeading(line, listStyle) ||
    differsFromSongs ||
    precedesFirstSet ||
    isSetApart ||
    hasTitleHint(line.text)
  );
}

function getListStyle(allLines: readonly ParsedLine[]): ListStyle {
  const lines = allLines.filter(({ text }) => !isSetHeading(text));
  const commonStyle = getMode(lines.map(({ style }) => style)) ?? null;
  return {
    isMarked: lines.length > 2 && getFraction(lines, ({ marker }) => marker !== null) >= 0.5,
    songStyle: getFraction(lines, ({ style }) => style === commonStyle) > 0.7 ? commonStyle : null,
    hasTempoLines:
      lines.length > 3 && getFraction(lines, ({ text }) => isPlausibleTempo(text)) > 0.3,
  };
}

export function classifyLines(lines: readonly ParsedLine[]): LineRole[] {
  const listStyle = getListStyle(lines);
  let songLine: ParsedLine | undefined;
  let hasTitle = false;

  function classifyLine(line: ParsedLine, index: number): LineRole {
    if (line.style === 'strikethrough' || WEB_ADDRESS.test(line.text)) return 'skipped';
    if (!songLine && isHeader(line)) return 'header';
    if (!songLine && isTitle(lines, index, listStyle)) return hasTitle ? 'skipped' : 'title';
    if (!hasTempo(line) && isHeading(line, listStyle)) return 'skipped';
    if (songLine && isDetail(line, songLine, listStyle)) return 'detail';
    return line.song.name === '' || (!hasTempo(line) && isMessage(line, listStyle))
      ? 'skipped'
      : 'song';
  }

  return lines.map((line, index) => {
    const role = classifyLine(line, index);
    if (role === 'song') songLine = line;
    hasTitle ||= role === 'title';
    return role;
  });
}
