// The app and the server both merge with these functions. For complete records they are
// commutative and idempotent, and associative unless two positions share a `positionUpdatedAt`.
// In that case the order of syncs picks the position, and every device still gets the same one.
import stringifyCanonically from 'fast-json-stable-stringify';

import type { SetlistRecord, Song, Timestamp } from '../setlist/records';
import {
  applySongPatch,
  DEFAULT_SONG_CONTENT,
  pickSongContent,
  type SongContent,
} from '../setlist/song';
import { MIN_TIMESTAMP } from './timestamp';

/** An omitted field is left unchanged, or gets its default in a new record. */
export type SetlistUpdate = Pick<SetlistRecord, 'id' | 'updatedAt'> & Partial<SetlistRecord>;

/** As `SetlistUpdate`. Without `positionUpdatedAt`, `position` dates from `updatedAt`. */
export type SongUpdate = Pick<Song, 'id' | 'setlistId' | 'updatedAt'> &
  Partial<Pick<Song, 'position' | 'deleted'> & SongContent> & {
    positionUpdatedAt?: Timestamp | null;
  };

type Version = Pick<SetlistRecord, 'name' | 'updatedAt' | 'deleted'>;

/** On equal timestamps, live beats deleted, named beats erased, then canonical content decides. */
function isLaterVersion<Item extends Version>(
  candidate: Item,
  stored: Item,
  getContent: (record: Item) => unknown,
): boolean {
  if (candidate.updatedAt !== stored.updatedAt) return candidate.updatedAt > stored.updatedAt;
  if (candidate.deleted !== stored.deleted) return stored.deleted;
  if ((candidate.name === '') !== (stored.name === '')) return stored.name === '';
  return stringifyCanonically(getContent(candidate)) > stringifyCanonically(getContent(stored));
}

function isLaterPlacement(candidate: Song, stored: Song): boolean {
  if (candidate.positionUpdatedAt !== stored.positionUpdatedAt)
    return candidate.positionUpdatedAt > stored.positionUpdatedAt;
  // A client that knows only `updatedAt` moves a song and returns `positionUpdatedAt` unchanged.
  if (candidate.updatedAt !== stored.updatedAt) return candidate.updatedAt > stored.updatedAt;
  return candidate.position > stored.position;
}

function createDefaultSong(id: string, setlistId: string): Song {
  return {
    id,
    setlistId,
    position: 0,
    positionUpdatedAt: MIN_TIMESTAMP,
    updatedAt: MIN_TIMESTAMP,
    deleted: false,
    ...DEFAULT_SONG_CONTENT,
  };
}

function completeSong(stored: Song | undefined, update: SongUpdate): Song {
  const { id, setlistId, position, positionUpdatedAt, updatedAt, deleted, ...patch } = update;
  // A stored song keeps its `setlistId`; moving a song creates a new id.
  const song = stored ?? createDefaultSong(id, setlistId);
  // An update that repeats the stored `bpm` does not set the tempo.
  const tempoNotSet = song.tempoNotSet && (patch.bpm ?? song.bpm) === song.bpm;
  return {
    ...applySongPatch(song, { tempoNotSet, ...patch }),
    position: position ?? song.position,
    positionUpdatedAt: position === undefined ? MIN_TIMESTAMP : (positionUpdatedAt ?? updatedAt),
    updatedAt,
    deleted: deleted ?? song.deleted,
  };
}

/** Returns `stored` itself if `update` changes nothing. Timestamps must be normalized. */
export function mergeSong(stored: Song | undefined, update: SongUpdate): Song {
  const candidate = completeSong(stored, update);
  if (!stored) return candidate;

  const version = isLaterVersion(candidate, stored, pickSongContent) ? candidate : stored;
  const placement = isLaterPlacement(candidate, stored) ? candidate : stored;
  if (version === placement) return version;
  const { position, positionUpdatedAt } = placement;
  return { ...version, position, positionUpdatedAt };
}

/** Returns `stored` itself if `update` changes nothing. Timestamps must be normalized. */
export function mergeSetlist(
  stored: SetlistRecord | undefined,
  update: SetlistUpdate,
): SetlistRecord {
  const candidate = {
    id: update.id,
    name: update.name ?? stored?.name ?? '',
    updatedAt: update.updatedAt,
    deleted: update.deleted ?? stored?.deleted ?? false,
  };
  return !stored || isLaterVersion(candidate, stored, ({ name }) => name) ? candidate : stored;
}

/** Removes the user's content from a tombstone and keeps its ids and timestamps. */
export function eraseSongContent(tombstone: Song): Song {
  return { ...tombstone, ...DEFAULT_SONG_CONTENT };
}
