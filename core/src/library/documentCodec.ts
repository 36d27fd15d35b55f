// Storage format 1. It is released: every later version of the app must still decode it.
import { z } from 'zod';

import type { Song, Timestamp } from '../setlist/records';
import { DEFAULT_SONG_CONTENT } from '../setlist/song';
import { assignStoredFields, encodeSongContent, type StoredFields } from './contentCodec';
import type { SetlistDocument } from './document';

const FORMAT_VERSION = 1;
const TIMESTAMP_TEXT = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}Z$/;

type StoredSong = [
  id: string,
  position: number,
  positionUpdatedAt: Timestamp,
  updatedAt: Timestamp,
  isUnsent: 0 | 1,
  content: StoredFields,
];

/** A plain guard, because it runs for every song at launch and a tuple schema is much slower. */
function isStoredSong(value: unknown): value is StoredSong {
  return (
    Array.isArray(value) &&
    typeof value[0] === 'string' &&
    Number.isInteger(value[1]) &&
    TIMESTAMP_TEXT.test(value[2]) &&
    TIMESTAMP_TEXT.test(value[3]) &&
    typeof value[5] === 'object' &&
    value[5] !== null
  );
}

const timestampSchema = z.string().regex(TIMESTAMP_TEXT);
const songsSchema = z.custom<StoredSong[]>(
  (value) => Array.isArray(value) && value.every(isStoredSong),
);

const storedDocumentSchema = z.object({
  version: z.literal(FORMAT_VERSION),
  id: z.string(),
  name: z.string(),
  updatedAt: timestampSchema,
  deleted: z.boolean(),
  isUnsent: z.boolean(),
  ownerId: z.string().nullable(),
  byteCount: z.number(),
  songs: songsSchema,
  tombstones: songsSchema,
  replacedVersions: z.array(z.tuple([timestampSchema, z.custom<StoredSong>(isStoredSong)])),
});

function encodeSong(song: Song, isUnsent: boolean): StoredSong {
  const { id, position, positionUpdatedAt, updatedAt } = song;
  return [id, position, positionUpdatedAt, updatedAt, isUnsent ? 1 : 0, encodeSongContent(song)];
}

/** Copying an object that has every property is much faster than adding properties to a copy. */
const SONG_TEMPLATE: Song = {
  id: '',
  setlistId: '',
  position: 0,
  positionUpdatedAt: '',
  updatedAt: '',
  deleted: false,
  ...DEFAULT_SONG_CONTENT,
};

function decodeSong(stored: StoredSong, setlistId: string, deleted: boolean): Song {
  const [id, position, positionUpdatedAt, updatedAt, , content] = stored;
  const song = { ...SONG_TEMPLATE, id, setlistId, position, positionUpdatedAt, updatedAt, deleted };
  return assignStoredFields(song, content);
}

export function encodeDocument(document: SetlistDocument): string {
  const encodeSongs = (songs: readonly Song[]): StoredSong[] =>
    songs.map((song) => encodeSong(song, document.unsentSongIds.has(song.id)));
  const stored: z.input<typeof storedDocumentSchema> = {
    version: FORMAT_VERSION,
    ...document.record,
    isUnsent: document.isRecordUnsent,
    ownerId: document.ownerId,
    byteCount: document.byteCount,
    songs: encodeSongs(document.songs),
    tombstones: encodeSongs(document.tombstones),
    replacedVersions: document.replacedVersions.map(({ replacedAt, song }) => [
      replacedAt,
      encodeSong(song, false),
    ]),
  };
  return JSON.stringify(stored);
}

/** Throws if `text` is corrupt or has a newer format. */
export function decodeDocument(text: string): SetlistDocument {
  const stored = storedDocumentSchema.parse(JSON.parse(text));
  const { id, name, updatedAt, deleted, songs, tombstones } = stored;
  const unsentSongs = [...songs, ...tombstones].filter((song) => song[4] === 1);
  return {
    record: { id, name, updatedAt, deleted },
    ownerId: stored.ownerId,
    songs: songs.map((song) => decodeSong(song, id, false)),
    tombstones: tombstones.map((song) => decodeSong(song, id, true)),
    byteCount: stored.byteCount,
    isRecordUnsent: stored.isUnsent,
    unsentSongIds: new Set(unsentSongs.map((song) => song[0])),
    replacedVersions: stored.replacedVersions.map(([replacedAt, song]) => ({
      replacedAt,
      song: decodeSong(song, id, false),
    })),
  };
}
