import isEqual from 'fast-deep-equal';

import { encodeSongContent } from '../library/contentCodec';
import { MAX_SETLIST_BYTES } from '../library/limits';
import { getStoredByteCount } from '../library/songSize';
import {
  MAX_SETLIST_NAME_LENGTH,
  MAX_SONGS_PER_SETLIST,
  type SetlistContent,
} from '../setlist/records';
import type { SongContent } from '../setlist/song';
import { truncateCodePoints } from '../text/sanitize';
import type { Backup } from './importResult';

export interface RestoreItem {
  /** `changed`: the device has other songs under this name, so `setlist` has a dated name. */
  status: 'new' | 'changed' | 'present';
  setlist: SetlistContent;
}

function appendToName(name: string, suffix: string): string {
  return truncateCodePoints(name, MAX_SETLIST_NAME_LENGTH - suffix.length).trimEnd() + suffix;
}

/** Sync can grow a setlist past the limits on additions. Such a setlist is restored in parts. */
function splitToFit({ name, songs }: SetlistContent): SetlistContent[] {
  const parts: SongContent[][] = [[]];
  let byteCount = 0;
  for (const song of songs) {
    const songByteCount = getStoredByteCount(song);
    byteCount += songByteCount;
    if (parts.at(-1)!.length === MAX_SONGS_PER_SETLIST || byteCount > MAX_SETLIST_BYTES) {
      parts.push([]);
      byteCount = songByteCount;
    }
    parts.at(-1)!.push(song);
  }
  return parts.map((part, index) => ({
    name: index === 0 ? name : appendToName(name, ` (${index + 1})`),
    songs: part,
  }));
}

/** Decides what a restore adds. It overwrites nothing, and repeating it adds nothing more. */
export function planRestore(backup: Backup, library: readonly SetlistContent[]): RestoreItem[] {
  const getDatedName = (name: string): string =>
    appendToName(name, ` (${backup.exportedAt.split('T')[0]})`);
  const isPresent = ({ name, songs }: SetlistContent): boolean => {
    const names = [name, getDatedName(name)];
    return library.some(
      (existing) =>
        names.includes(existing.name) &&
        isEqual(existing.songs.map(encodeSongContent), songs.map(encodeSongContent)),
    );
  };

  return backup.setlists
    .flatMap((setlist) => (isPresent(setlist) ? setlist : splitToFit(setlist)))
    .map((setlist): RestoreItem => {
      if (isPresent(setlist)) return { status: 'present', setlist };
      if (!library.some(({ name }) => name === setlist.name)) return { status: 'new', setlist };
      return { status: 'changed', setlist: { ...setlist, name: getDatedName(setlist.name) } };
    });
}
