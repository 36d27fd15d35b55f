import type { SongContent } from './song';

export const MAX_SETLIST_NAME_LENGTH = 60;
export const MAX_SONGS_PER_SETLIST = 1000;

/** UTC, in the format of `Date.prototype.toISOString`. */
export type Timestamp = string;

export interface Song extends SongContent {
  id: string;
  setlistId: string;
  position: number;
  /** Merged apart from `updatedAt`, so that a reorder cannot overwrite an edit. */
  positionUpdatedAt: Timestamp;
  updatedAt: Timestamp;
  deleted: boolean;
}

/** The part of a setlist that is synchronized. */
export interface SetlistRecord {
  id: string;
  name: string;
  updatedAt: Timestamp;
  deleted: boolean;
}

/** A setlist as screens show it: `songs` is ordered and holds no tombstones. */
export interface Setlist {
  id: string;
  name: string;
  songs: readonly Song[];
}

/** A setlist without ids, as in files. */
export interface SetlistContent {
  name: string;
  songs: readonly SongContent[];
}
