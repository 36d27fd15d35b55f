import { z } from 'zod';

import { findIndexById, findSetlist, findSong } from '../setlist/lookup';
import type { Setlist, Song } from '../setlist/records';

const songReferenceSchema = z.object({ setlistId: z.string(), id: z.string() });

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

/** A call whose song has been deleted is ignored. */
export function resolveSongQueue(library: LibrarySelection, calls: SongCalls): SongQueue {
  const songs = findSetlist(library.setlists, library.activeSetlistId)?.songs ?? [];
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
