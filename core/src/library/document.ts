import type { SetlistRecord, Song, Timestamp } from '../setlist/records';
import { MIN_TIMESTAMP } from '../sync/timestamp';
import { getStoredByteCount } from './songSize';

export interface ReplacedVersion {
  song: Song;
  replacedAt: Timestamp;
}

/** Everything that a device knows about one setlist. It is immutable and is saved in one write. */
export interface SetlistDocument {
  record: SetlistRecord;
  /** The only account that the setlist may be uploaded to; `null` until the first sign-in. */
  ownerId: string | null;
  /** Live songs, sorted by position and then id. Positions can have gaps and ties. */
  songs: readonly Song[];
  tombstones: readonly Song[];
  /** The stored size of `songs`. */
  byteCount: number;
  isRecordUnsent: boolean;
  unsentSongIds: ReadonlySet<string>;
  /** Oldest first. */
  replacedVersions: readonly ReplacedVersion[];
}

/** Keyed by setlist id. */
export type DocumentMap = ReadonlyMap<string, SetlistDocument>;

/** The record is an erased tombstone that loses a merge against any other. */
export function createEmptyDocument(id: string, ownerId: string | null): SetlistDocument {
  return {
    record: { id, name: '', updatedAt: MIN_TIMESTAMP, deleted: true },
    ownerId,
    songs: [],
    tombstones: [],
    byteCount: 0,
    isRecordUnsent: false,
    unsentSongIds: new Set(),
    replacedVersions: [],
  };
}

/** Another device can add a song to a deleted setlist, which then shows again. */
export function isVisible({ record, songs }: SetlistDocument): boolean {
  return !record.deleted || songs.length > 0;
}

/** Compares by code unit, which unlike `localeCompare` gives the same order on every device. */
export function compareText(left: string, right: string): number {
  return left < right ? -1 : Number(left > right);
}

export function sortSongs(songs: readonly Song[]): Song[] {
  return [...songs].sort(
    (left, right) => left.position - right.position || compareText(left.id, right.id),
  );
}

export function getAllSongs({ songs, tombstones }: SetlistDocument): Song[] {
  return [...songs, ...tombstones];
}

export function indexSongsById(document: SetlistDocument): Map<string, Song> {
  return new Map(getAllSongs(document).map((song) => [song.id, song]));
}

/** Inserts or replaces `changedSongs` and leaves the unsent marks as they are. */
export function putSongs(
  document: SetlistDocument,
  changedSongs: readonly Song[],
): SetlistDocument {
  if (changedSongs.length === 0) return document;
  const songsById = indexSongsById(document);
  for (const song of changedSongs) songsById.set(song.id, song);
  const allSongs = sortSongs([...songsById.values()]);
  const songs = allSongs.filter((song) => !song.deleted);
  return {
    ...document,
    songs,
    tombstones: allSongs.filter((song) => song.deleted),
    byteCount: songs.reduce((total, song) => total + getStoredByteCount(song), 0),
  };
}

export function markSongsUnsent(
  document: SetlistDocument,
  songIds: Iterable<string>,
): SetlistDocument {
  const unsentSongIds = new Set([...document.unsentSongIds, ...songIds]);
  const isUnchanged = unsentSongIds.size === document.unsentSongIds.size;
  return isUnchanged ? document : { ...document, unsentSongIds };
}

export function putUnsentSongs(document: SetlistDocument, songs: readonly Song[]): SetlistDocument {
  const songIds = songs.map((song) => song.id);
  return markSongsUnsent(putSongs(document, songs), songIds);
}

export function putUnsentRecord(
  document: SetlistDocument,
  changes: Partial<SetlistRecord>,
): SetlistDocument {
  return { ...document, record: { ...document.record, ...changes }, isRecordUnsent: true };
}
