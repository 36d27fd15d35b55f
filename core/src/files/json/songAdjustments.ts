import { numberField } from '../../setlist/fieldSchemas';
import { SONG_FIELD_NAMES, type SongContent } from '../../setlist/song';
import { countCodePoints, sanitizeSingleLineText } from '../../text/sanitize';
import type { ImportNotice } from '../importResult';

type Fields = Record<string, unknown>;

function compactText(text: string): string {
  return sanitizeSingleLineText(text, Infinity).replace(/\s/g, '').toLowerCase();
}

/** True when `value` is what `rawValue` says. A missing value or a different spelling counts. */
function isEquivalent(rawValue: unknown, value: unknown): boolean {
  if (rawValue === value || rawValue === undefined || rawValue === null) return true;
  if (typeof value === 'number') return numberField.safeParse(rawValue).data === value;
  if (typeof value === 'string') return compactText(String(rawValue)) === compactText(value);
  if (typeof value !== 'object' || value === null) return false;
  if (Array.isArray(value) && value.length !== (rawValue as unknown[]).length) return false;
  return Object.keys(value).every((key) =>
    isEquivalent((rawValue as Fields)[key], (value as Fields)[key]),
  );
}

/** Returns a notice if validation changed the meaning of `rawValue`, or else an empty array. */
export function describeAdjustment(
  field: keyof SongContent,
  rawValue: unknown,
  value: unknown,
): ImportNotice[] {
  if (isEquivalent(rawValue, value)) return [];
  if (typeof value === 'object') return [{ kind: 'adjustedValue', field }];
  if (field === 'name' || field === 'notes') {
    return [{ kind: 'truncatedText', field, result: String(countCodePoints(String(value))) }];
  }
  return [{ kind: 'clampedValue', field, original: String(rawValue), result: String(value) }];
}

export function listSongAdjustments(rawSong: Fields, song: SongContent): ImportNotice[] {
  return SONG_FIELD_NAMES.flatMap((field) =>
    describeAdjustment(field, rawSong[field], song[field]),
  );
}
