// The metadata of chord charts: ChordPro's "{tempo: 96}" and OnSong's "Tempo: 96".
import { foldText } from '../../text/sanitize';
import { MAX_PARSED_TEXT_LENGTH } from '../limits';

export type TagKind =
  'title' | 'artist' | 'key' | 'tempo' | 'time' | 'comment' | 'newSong' | 'other';

export interface ChartTag {
  kind: TagKind;
  /** The tag's name as it was written. */
  label: string;
  value: string;
}

const TAG_NAMES: Record<TagKind, RegExp> = {
  title: /^(t|title|titolo|titulo|titre)$/,
  artist: /^(a|st|su|subtitle|artist[ae]?|author|autore?|auteur)$/,
  key: /^(k|key|capo|tonalita|tonalidad|tonalite|tono)$/,
  tempo: /^(tempo|bpm|metronome)$/,
  time: /^(time|time signature|metro|compas|mesure)$/,
  comment: /^(c|ci|cb|comment(_\w+)?)$/,
  newSong: /^(ns|new_song)$/,
  other:
    /^(album|book|ccli|composer|copyright|duration|flow|keywords|midi|number|original key|topic|year)$/,
};
const TAG_KINDS = Object.keys(TAG_NAMES) as TagKind[];

const DIRECTIVE = /\{\s*(?:meta[:\s]\s*)?([a-z_]+)(?:[:\s]([^{}]*))?\}/gi;
const LABELLED_VALUE = /^([^:[{]{3,20}):\s*(\S.*)$/;
/** Separates the tags of "Key: G, Tempo: 72" or "Key - G | Tempo - 72". */
const TAG_SEPARATOR = /(?<!original|[\s,;|])[\s,;|]+(?=(?:key|capo|tempo|bpm|time)(?::| - ))/i;

function findTagKind(label: string): TagKind | undefined {
  const name = foldText(label).trim();
  return TAG_KINDS.find((kind) => TAG_NAMES[kind].test(name));
}

function parseLabelledValue(text: string): ChartTag[] {
  const [, label, value = ''] = LABELLED_VALUE.exec(text) ?? [];
  const kind = label && findTagKind(label);
  // A lyric such as "Time: the great healer" has no number.
  const isLyric = kind === 'time' && !/\d/.test(value);
  return kind && !isLyric ? [{ kind, label: label.trim(), value }] : [];
}

/** Returns the tags on a trimmed `line`; none for lyrics and chords. */
export function parseTags(line: string): ChartTag[] {
  if (line.length > MAX_PARSED_TEXT_LENGTH) return [];
  if (line.startsWith('{')) {
    return Array.from(line.matchAll(DIRECTIVE), ([, label = '', value = '']) => ({
      kind: findTagKind(label) ?? 'other',
      label,
      value: value.replace(/^\s*:/, '').trim(),
    }));
  }
  if (!/:| - /.test(line)) return [];
  const parts = line.split(TAG_SEPARATOR);
  const tags = parts.flatMap((part) => parseLabelledValue(part.replace(/^(\w+) - /, '$1: ')));
  return parts.length > 1 && tags.length === parts.length ? tags : parseLabelledValue(line);
}
