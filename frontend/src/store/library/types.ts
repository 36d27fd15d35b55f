import type { Setlist, SetlistContent, Song, Timestamp } from '@steady-set/core/setlist/records';
import type { SongContent } from '@steady-set/core/setlist/song';
import type { StoreApi } from 'zustand';

export type EditError = 'tooManySongs' | 'setlistTooLarge' | 'libraryFull' | 'notFound';

/** A refused edit changes nothing. */
export type EditResult<Value = undefined> =
  { ok: true; value: Value } | { ok: false; error: EditError };

export type DeletedItem = {
  id: string;
  name: string;
  deletedAt: Timestamp;
  remainingDays: number;
} & (
  { kind: 'song'; setlistId: string; setlistName: string } | { kind: 'setlist'; songCount: number }
);

export interface ReplacedVersion {
  song: Song;
  replacedAt: Timestamp;
}

/** Edits apply to this state at once and are then written to storage in order. */
export interface LibraryState {
  /** Unchanged setlists and songs keep their identity between states. */
  setlists: readonly Setlist[];
  activeSetlistId: string | null;
  /** The active setlist's current song; `null` when that setlist is empty or absent. */
  activeSongId: string | null;
  /** `external` when `setlists` last changed through sync or another browser tab. */
  changeOrigin: 'user' | 'external';

  load: () => Promise<void>;
  /** Returns to the song that was last active in that setlist. */
  activateSetlist: (setlistId: string | null) => void;
  activateSong: (setlistId: string, songId: string) => void;

  /** Adds all of `contents` or none, and returns the new ids. */
  addSetlists: (contents: readonly SetlistContent[]) => EditResult<string[]>;
  renameSetlist: (setlistId: string, name: string) => void;
  deleteSetlist: (setlistId: string) => void;

  /** Inserts at `index`, by default at the end, and returns the new ids. */
  addSongs: (
    setlistId: string,
    songs: readonly SongContent[],
    index?: number,
  ) => EditResult<string[]>;
  /** Pass only the changed fields, so that a concurrent change to other fields is kept. */
  updateSong: (setlistId: string, songId: string, patch: Partial<SongContent>) => EditResult;
  moveSong: (setlistId: string, songId: string, toIndex: number) => void;
  deleteSong: (setlistId: string, songId: string) => void;

  /** Items deleted in the last 30 days, newest first. */
  listDeletedItems: () => DeletedItem[];
  restoreDeletedItem: (item: DeletedItem) => EditResult;
  /** Versions of a song that sync replaced in the last 30 days, newest first. */
  listReplacedVersions: (setlistId: string, songId: string) => Promise<ReplacedVersion[]>;
}

export type LibraryStore = StoreApi<LibraryState>;
