import { isEncoreHeading, isSetHeading } from '../table/headings';
import { parseSongText } from './parseSongText';

/** The position after an arrow that leads to another title, not to a tempo as in "96 -> 120". */
const AFTER_INNER_ARROW = /(?<=(?:\s>|[-=]>|[→⇒➔➜⟶]|➡\uFE0F?))\s+(?=\S)(?!\d{2,3}\b)(?![^(]*\))/;
const COMMA_BEFORE_TITLE = /[,;]\s+(?!\d{1,3}\b)(?![^(]*\))/;
const MIN_COMMA_SEPARATED_SONG_COUNT = 4;

function splitAtArrows(text: string): string[] {
  const parts = text.split(AFTER_INNER_ARROW);
  if (parts.length === 1) return parts;
  // In "Kite - verse -> chorus" the arrow is part of a remark.
  const hasRemark = parseSongText(parts[0]!).details.length > 0;
  // In "Kite -> segue" no title follows the arrow.
  const hasNextTitle = parseSongText(`-> ${parts.at(-1)}`).name !== '';
  return hasRemark || !hasNextTitle ? [text] : parts;
}

/**
 * Returns the text of each song on a line: "Kite > Tide", "Encore: Kite", "Set 1: Kite, Tide", or
 * a whole list separated by commas when `isOnlyLine`. A label is returned too, as a heading.
 */
export function splitSongs(text: string, isOnlyLine: boolean): string[] {
  const [, label = '', content = text] = /^([^:,]+):\s+(\D.*)$/.exec(text) ?? [];
  const isSet = label !== '' && isSetHeading(label);
  if (!isSet && !isOnlyLine) return splitAtArrows(text);
  const parts = content.split(COMMA_BEFORE_TITLE).flatMap(splitAtArrows);
  const hasSongs = isSet
    ? parts.length > 1 || isEncoreHeading(label) || parseSongText(content).tempo !== ''
    : parts.length >= MIN_COMMA_SEPARATED_SONG_COUNT;
  if (!hasSongs) return isSet ? [text] : splitAtArrows(text);
  return label === '' ? parts : [`${label}:`, ...parts];
}
