import isEqual from 'fast-deep-equal';

import type { Song } from '../setlist/records';
import { mergeSetlist, mergeSong } from '../sync/merge';
import {
  getAllSongs,
  indexSongsById,
  markSongsUnsent,
  putSongs,
  type ReplacedVersion,
  type SetlistDocument,
} from './document';
import type { RecordGroup } from './outbox';

function mergeSongs(document: SetlistDocument, songs: readonly Song[]): SetlistDocument {
  const localSongs = indexSongsById(document);
  const changedSongs = songs.flatMap((song) => {
    const localSong = localSongs.get(song.id);
    if (!localSong) return [song];
    // Most records are echoes of this device's own, and equality is cheaper than a merge.
    const mergedSong = isEqual(localSong, song) ? localSong : mergeSong(localSong, song);
    return mergedSong === localSong ? [] : [mergedSong];
  });
  return putSongs(document, changedSongs);
}

/** Merges records and leaves the unsent marks. Returns `document` itself if nothing changes. */
export function mergeRecords(document: SetlistDocument, group: RecordGroup): SetlistDocument {
  const merged = mergeSongs(document, group.songs);
  const record = group.record ? mergeSetlist(document.record, group.record) : document.record;
  if (record === document.record) return merged;
  // A tombstone whose name was erased must not leave this device's live songs without one.
  const keepsName = record.name === '' && merged.songs.length > 0;
  return { ...merged, record: keepsName ? { ...record, name: document.record.name } : record };
}

/** Merges two copies from one device, such as those of two browser tabs. Nothing is lost. */
export function mergeDocuments(local: SetlistDocument, stored: SetlistDocument): SetlistDocument {
  const merged = mergeRecords(local, { record: stored.record, songs: getAllSongs(stored) });
  const getKey = ({ song }: ReplacedVersion): string => `${song.id} ${song.updatedAt}`;
  const versions = [...local.replacedVersions, ...stored.replacedVersions];
  return {
    ...markSongsUnsent(merged, stored.unsentSongIds),
    ownerId: stored.ownerId ?? local.ownerId,
    isRecordUnsent: local.isRecordUnsent || stored.isRecordUnsent,
    replacedVersions: [...new Map(versions.map((version) => [getKey(version), version])).values()],
  };
}

export function haveSameRecords(left: SetlistDocument, right: SetlistDocument): boolean {
  return isEqual(left.record, right.record) && isEqual(getAllSongs(left), getAllSongs(right));
}
