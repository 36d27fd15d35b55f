// The user's edits. Each returns `document` itself when it changes nothing. Values are cleaned
// with the server's schemas, so that a record comes back from a sync exactly as it was sent.
import isEqual from 'fast-deep-equal';

import { clampToRange } from '../clamp';
import { MAX_SETLIST_NAME_LENGTH, type Song, type Timestamp } from '../setlist/records';
import {
  applySongPatch,
  createSongContent,
  songPatchSchema,
  type SongContent,
} from '../setlist/song';
import { createNextTimestamp, MIN_TIMESTAMP } from '../sync/timestamp';
import { sanitizeSingleLineText } from '../text/sanitize';
import { copyWithPosition } from './contentCodec';
import { getAllSongs, putUnsentRecord, putUnsentSongs, type SetlistDocument } from './document';

interface NewSong {
  id: string;
  content: SongContent;
}

function getLatestTimestamp(timestamps: readonly Timestamp[]): Timestamp {
  return timestamps.reduce((latest, next) => (next > latest ? next : latest), MIN_TIMESTAMP);
}

function sanitizePatch(patch: Partial<SongContent>): Partial<SongContent> {
  const definedEntries = Object.entries(patch).filter(([, value]) => value !== undefined);
  return songPatchSchema.parse(Object.fromEntries(definedEntries));
}

/** All songs share one `positionUpdatedAt`, so two concurrent reorders never interleave. */
function reorderSongs(
  document: SetlistDocument,
  order: readonly Song[],
  now: number,
): SetlistDocument {
  const previous = getLatestTimestamp(order.map((song) => song.positionUpdatedAt));
  const positionUpdatedAt = createNextTimestamp(now, previous);
  const songs = order.map((song, position) =>
    copyWithPosition(song, { position, positionUpdatedAt }),
  );
  return putUnsentSongs(document, songs);
}

function insertAt(songs: readonly Song[], index: number, inserted: readonly Song[]): Song[] {
  return [...songs.slice(0, index), ...inserted, ...songs.slice(index)];
}

/** A record without a name is left alone: a new timestamp would overwrite the real name. */
export function undeleteRecord(document: SetlistDocument, now: number): SetlistDocument {
  if (!document.record.deleted || document.record.name === '') return document;
  const updatedAt = createNextTimestamp(now, document.record.updatedAt);
  return putUnsentRecord(document, { deleted: false, updatedAt });
}

export function renameSetlist(
  document: SetlistDocument,
  text: string,
  now: number,
): SetlistDocument {
  const { record } = document;
  const name = sanitizeSingleLineText(text, MAX_SETLIST_NAME_LENGTH) || record.name;
  if (name === record.name && !record.deleted) return document;
  const updatedAt = createNextTimestamp(now, record.updatedAt);
  return putUnsentRecord(document, { name, deleted: false, updatedAt });
}

/**
 * The record's timestamp is later than those of earlier tombstones and not later than those of
 * the songs deleted here. Restoring the setlist tells the two groups apart by that.
 */
export function deleteSetlist(document: SetlistDocument, now: number): SetlistDocument {
  const earlierRecords = [document.record, ...document.tombstones];
  const previous = getLatestTimestamp(earlierRecords.map((record) => record.updatedAt));
  const updatedAt = createNextTimestamp(now, previous);
  const tombstones = document.songs.map((song) => setDeleted(song, true, Date.parse(updatedAt)));
  return putUnsentRecord(putUnsentSongs(document, tombstones), { deleted: true, updatedAt });
}

export function setDeleted(song: Song, deleted: boolean, now: number): Song {
  return { ...song, deleted, updatedAt: createNextTimestamp(now, song.updatedAt) };
}

/** Appending changes no other song, so it cannot overwrite a reorder from another device. */
export function addSongs(
  document: SetlistDocument,
  newSongs: readonly NewSong[],
  now: number,
  index: number = document.songs.length,
): SetlistDocument {
  const lastPosition = getAllSongs(document).reduce(
    (max, song) => Math.max(max, song.position),
    -1,
  );
  const timestamp = createNextTimestamp(now);
  const songs = newSongs.map(({ id, content }, offset) => ({
    ...createSongContent(sanitizePatch(content)),
    id,
    setlistId: document.record.id,
    position: lastPosition + 1 + offset,
    positionUpdatedAt: timestamp,
    updatedAt: timestamp,
    deleted: false,
  }));
  return index >= document.songs.length || songs.length === 0
    ? putUnsentSongs(document, songs)
    : reorderSongs(document, insertAt(document.songs, Math.max(0, index), songs), now);
}

export function updateSong(
  document: SetlistDocument,
  song: Song,
  patch: Partial<SongContent>,
  now: number,
): SetlistDocument {
  const patchedSong = applySongPatch(song, sanitizePatch(patch));
  if (isEqual(patchedSong, song)) return document;
  const updatedAt = createNextTimestamp(now, song.updatedAt);
  return putUnsentSongs(document, [{ ...patchedSong, updatedAt }]);
}

export function moveSong(
  document: SetlistDocument,
  song: Song,
  toIndex: number,
  now: number,
): SetlistDocument {
  const index = clampToRange(toIndex, { min: 0, max: document.songs.length - 1 });
  if (document.songs[index] === song) return document;
  const otherSongs = document.songs.filter((other) => other !== song);
  return reorderSongs(document, insertAt(otherSongs, index, [song]), now);
}

/** Leaves a gap in the positions: closing it could overwrite a reorder from another device. */
export function deleteSong(document: SetlistDocument, song: Song, now: number): SetlistDocument {
  const edited = putUnsentSongs(document, [setDeleted(song, true, now)]);
  // A deleted setlist that only this song kept visible must not disappear with it.
  return edited.songs.length === 0 ? undeleteRecord(edited, now) : edited;
}
