import type { CapacityError } from '@steady-set/core/library/capacity';
import type { DeletedItem } from '@steady-set/core/library/deletedItems';
import type {
  DocumentMap,
  ReplacedVersion,
  SetlistDocument,
} from '@steady-set/core/library/document';
import type { Setlist, SetlistContent } from '@steady-set/core/setlist/records';
import type { SongContent } from '@steady-set/core/setlist/song';
import type { StoreApi } from 'zustand';

export type { DeletedItem, ReplacedVersion };

type EditError = CapacityError | 'notFound';

/** A refused edit changes nothing. */
export type EditResult<Value = undefined> =
  { ok: true; value: Value } | { ok: false; error: EditError };

/** Edits apply to this state at once and are then written to storage in order. */
export interface LibraryState {
  /** Sorted by name. Unchanged setlists and songs keep their identity between states. */
  setlists: readonly Setlist[];
  activeSetlistId: string | null;
  /** The active setlist's current song; `null` when that setlist is empty or absent. */
  activeSongId: string | null;
  /** `external` when `setlists` last changed through sync or another browser tab. */
  changeOrigin: 'user' | 'external';
  /** The stored form of `setlists`, with tombstones and unsent marks. Screens do not need it. */
  documents: DocumentMap;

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
  /** Erases every deleted item now, which frees its storage. */
  eraseDeletedItems: () => void;
  /** Versions of a song that sync replaced in the last 30 days, newest first. */
  listReplacedVersions: (setlistId: string, songId: string) => ReplacedVersion[];

  /** Sets the account that adopts every ownerless setlist, now and until it is set to `null`. */
  setOwner: (ownerId: string | null) => void;
  /** True until an adoption is saved. After a relaunch, another account could adopt the setlist. */
  isStoredWithoutOwner: (setlistId: string) => boolean;
  /** Stores documents that sync has changed. No limit applies to them. */
  putSyncedDocuments: (documents: readonly SetlistDocument[]) => void;
}

export type LibraryStore = StoreApi<LibraryState>;
