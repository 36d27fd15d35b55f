import { z } from 'zod';

import type { Setlist, Song } from '../setlist/records';

const songReferenceSchema = z.object({ setlistId: z.string(), id: z.string() });
type SongReference = z.infer<typeof songReferenceSchema>;

export const songCallsSchema = z.object({
  /** The called song that is loaded in place of the active song. */
  current: songReferenceSchema.nullable(),
  /** The called song that Next loads. */
  next: songReferenceSchema.nullable(),
  /** True when `current` displaced the active song before it was played. */
  returnsToActiveSong: z.boolean(),
});

/** Songs played out of order. They change neither the saved order nor the active song. */
export type SongCalls = z.infer<typeof songCallsSchema>;

export const NO_CALLS: SongCalls = { current: null, next: null, returnsToActiveSong: false };

interface LibrarySelection {
  setlists: readonly Setlist[];
  activeSetlistId: string | null;
  activeSongId: string | null;
}

export interface SongQueue {
  currentSong: Song | null;
  nextSong: Song | null;
  previousSong: Song | null;
  isCurrentSongCalled: boolean;
  isNextSongCalled: boolean;
  /** The one-based position of the active song; 0 when there is none. */
  songNumber: number;
  songCount: number;
}

// Lists are immutable, so each is indexed once and a later lookup takes constant time.
const indexCache = new WeakMap<object, Map<string | null, number>>();

function findIndexById(items: readonly { id: string }[], id: string | null): number {
  let indexById = indexCache.get(items);
  if (!indexById) {
    indexById = new Map(items.map((item, index) => [item.id, index]));
    indexCache.set(items, indexById);
  }
  return indexById.get(id) ?? -1;
}

function getSongs(setlists: readonly Setlist[], setlistId: string | null): readonly Song[] {
  return setlists[findIndexById(setlists, setlistId)]?.songs ?? [];
}

export function findSong(
  setlists: readonly Setlist[],
  reference: SongReference | null,
): Song | null {
  if (!reference) return null;
  const songs = getSongs(setlists, reference.setlistId);
  return songs[findIndexById(songs, reference.id)] ?? null;
}

/** A call whose song has been deleted is ignored. */
export function resolveSongQueue(library: LibrarySelection, calls: SongCalls): SongQueue {
  const songs = getSongs(library.setlists, library.activeSetlistId);
  const activeIndex = findIndexById(songs, library.activeSongId);
  const calledSong = findSong(library.setlists, calls.current);
  const nextCalledSong = findSong(library.setlists, calls.next);
  const nextIndex = calledSong && calls.returnsToActiveSong ? activeIndex : activeIndex + 1;
  const previousIndex = calledSong ? activeIndex : activeIndex - 1;
  return {
    currentSong: calledSong ?? songs[activeIndex] ?? null,
    nextSong: nextCalledSong ?? songs[nextIndex] ?? null,
    previousSong: songs[previousIndex] ?? null,
    isCurrentSongCalled: calledSong !== null,
    isNextSongCalled: nextCalledSong !== null,
    songNumber: activeIndex + 1,
    songCount: songs.length,
  };
}
