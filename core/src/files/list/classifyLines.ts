import { getHeaderTopic, hasTitleWord, isKnownHeader } from '../table/headers';
import { isSetHeading, isTitleText, isTotalLabel } from '../table/headings';
import { hasGapAfter, isSetApart } from '../table/lineGaps';
import { isMessage, isSenderName } from '../table/messages';
import { isPlausibleTempo } from '../table/tempoCell';
import {
  EDGE_LINE_COUNT,
  getListStyle,
  getPosition,
  hasSongForm,
  type ListStyle,
  type ParsedLine,
} from './listStyle';

/** A `header` names the fields, as in "Song - BPM". A `detail` belongs to the song above it. */
type LineRole = 'title' | 'header' | 'song' | 'detail' | 'skipped';

const WEB_ADDRESS = /^(https?:\/\/|www\.|spotify:)\S+$/i;
const MAX_SET_MINUTES = 60;

/** The number in "Set 1 (45)" is not a tempo. */
function hasTempo({ song }: ParsedLine): boolean {
  return song.tempo !== '' && !(Number(song.tempo) <= MAX_SET_MINUTES && isSetHeading(song.name));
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

/** "DINNER" above a paragraph of songs. Shorter words in capitals are often titles, as "SOS" is. */
function isCapitalizedHeading(
  lines: readonly ParsedLine[],
  index: number,
  listStyle: ListStyle,
): boolean {
  const [line, nextLine] = [lines[index]!, lines[index + 1]];
  if (!nextLine || line.marker !== null || !/^[A-ZÀ-Ý ]{5,}$/.test(line.text)) return false;
  const startsParagraph = hasGapAfter(lines, index - 1) && !hasGapAfter(lines, index);
  const precedesSong = hasSongForm(nextLine) && !isDetail(nextLine, line, listStyle);
  return startsParagraph && precedesSong && /[a-z]/.test(nextLine.song.name);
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

function isTitle(lines: readonly ParsedLine[], index: number, listStyle: ListStyle): boolean {
  const [line, nextLine] = [lines[index]!, lines[index + 1]];
  if (!nextLine || line.marker === 'number' || line.isSplit || line.song.tempo !== '') return false;
  if (isSetHeading(line.text) || isKnownHeader(line.text)) return false;
  if (line.style === null && isMessage(line.text, 'outside')) return false;
  if (index === 0 && isSetApart(lines, 0) && listStyle.hasTemposAfterFirstLine) return true;
  const precedesFirstSet =
    isSetHeading(nextLine.text) && /\b(1(?!\d)|i\b|one|first|pr[ie]m)/i.test(nextLine.text);
  const layoutSignals = [
    isSetApart(lines, index),
    line.marker === null ? listStyle.isMarked : nextLine.marker === 'number',
    listStyle.isNumberedFromOne,
  ];
  return isHeading(line, listStyle) || precedesFirstSet || isTitleText(line.text, layoutSignals);
}

export function classifyLines(lines: readonly ParsedLine[]): LineRole[] {
  const listStyle = getListStyle(lines);
  let songLine: ParsedLine | undefined;
  let hasTitle = false;
  // Encores are often added without the numbers and tempos that the other songs have.
  let isUnderSetHeading = false;

  function isMessageAt(index: number): boolean {
    if (lines[index]!.marker === 'number') return false;
    const position = getPosition(lines, index, listStyle);
    const isAddedSong = position === 'outside' && isUnderSetHeading;
    return isMessage(lines[index]!.text, isAddedSong ? 'edge' : position);
  }

  function isSenderLine(line: ParsedLine, index: number): boolean {
    if (!songLine || index < lines.length - EDGE_LINE_COUNT || hasSongForm(line)) return false;
    const isLastText = lines.slice(index + 1).every(({ text }) => isMessage(text, 'outside'));
    return isLastText && isMessageAt(index - 1) && isSenderName(line.text, lines[index - 1]!.text);
  }

  function classifyLine(line: ParsedLine, index: number): LineRole {
    if (line.style === 'strikethrough' || WEB_ADDRESS.test(line.text)) return 'skipped';
    if (!songLine && isHeader(line)) return 'header';
    if (!songLine && isTitle(lines, index, listStyle)) return hasTitle ? 'skipped' : 'title';
    if (!hasTempo(line) && isHeading(line, listStyle)) return 'skipped';
    if (songLine && isDetail(line, songLine, listStyle)) return 'detail';
    if (line.song.name === '' || isCapitalizedHeading(lines, index, listStyle)) return 'skipped';
    return isMessageAt(index) || isSenderLine(line, index) ? 'skipped' : 'song';
  }

  return lines.map((line, index) => {
    if (hasSongForm(line) || hasGapAfter(lines, index - 1)) isUnderSetHeading = false;
    const role = classifyLine(line, index);
    if (role === 'song') songLine = line;
    hasTitle ||= role === 'title';
    isUnderSetHeading ||= role === 'skipped' && isSetHeading(line.text);
    return role;
  });
}
