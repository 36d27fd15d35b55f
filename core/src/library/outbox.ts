// The records that a device still has to send.
import isEqual from 'fast-deep-equal';

import type { SetlistRecord, Song } from '../setlist/records';
import { getAllSongs, type SetlistDocument } from './document';

export type SyncRecord = SetlistRecord | Song;

/** The records of one setlist in a request or reply. */
export interface RecordGroup {
  record?: SetlistRecord;
  songs: Song[];
}

export function isSong(record: SyncRecord): record is Song {
  return 'setlistId' in record;
}

export function hasUnsentRecords(document: SetlistDocument): boolean {
  return document.isRecordUnsent || document.unsentSongIds.size > 0;
}

/** The setlist's record comes first, so that it reaches the server no later than its songs. */
export function listUnsentRecords(document: SetlistDocument): SyncRecord[] {
  if (!hasUnsentRecords(document)) return [];
  const songs = getAllSongs(document).filter((song) => document.unsentSongIds.has(song.id));
  // A live song makes a deleted setlist visible, and the server may have erased its name by now.
  const needsName = document.record.deleted && songs.some((song) => !song.deleted);
  return document.isRecordUnsent || needsName ? [document.record, ...songs] : songs;
}

export function markAllUnsent(document: SetlistDocument): SetlistDocument {
  const unsentSongIds = new Set(getAllSongs(document).map((song) => song.id));
  return { ...document, isRecordUnsent: true, unsentSongIds };
}

/** Assigns an ownerless document to `ownerId`. An owner never changes afterwards. */
export function adoptDocument(document: SetlistDocument, ownerId: string | null): SetlistDocument {
  if (document.ownerId !== null || ownerId === null) return document;
  return { ...markAllUnsent(document), ownerId };
}

/** Clears the mark of each record in `sent` that has not changed since it was sent. */
export function acknowledgeRecords(document: SetlistDocument, sent: RecordGroup): SetlistDocument {
  const sentSongs = new Map(sent.songs.map((song) => [song.id, song]));
  const unsentSongs = getAllSongs(document).filter(
    (song) => document.unsentSongIds.has(song.id) && !isEqual(song, sentSongs.get(song.id)),
  );
  return {
    ...document,
    isRecordUnsent: document.isRecordUnsent && !isEqual(document.record, sent.record),
    unsentSongIds: new Set(unsentSongs.map((song) => song.id)),
  };
}
