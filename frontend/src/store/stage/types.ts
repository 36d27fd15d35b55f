import type { PracticeOptions } from '@steady-set/core/rhythm/practice';
import type { Song } from '@steady-set/core/setlist/records';
import type { SongContent } from '@steady-set/core/setlist/song';
import type { StoreApi } from 'zustand';

import type { EditResult } from '../library/types';

export interface StageState {
  /** What Stage plays: `loadedSong` with temporary changes, or the free metronome. */
  workingSong: SongContent;
  /** The saved song on Stage: the active song or a called one. */
  loadedSong: Song | null;
  /** The song that Next loads; `null` at the end of the set. */
  nextSong: Song | null;
  hasPreviousSong: boolean;
  practice: PracticeOptions;

  load: () => Promise<void>;
  /** A temporary change; it is audible at once while playing. */
  changeWorkingSong: (patch: Partial<SongContent>) => void;
  /** Writes the temporary changes to `loadedSong`. */
  saveToSong: () => EditResult;
  nudgeBpm: (delta: number) => void;
  /** `timestampMs` is the time of the touch or key event. */
  tapTempo: (timestampMs: number) => void;
  togglePlayback: () => void;
  /** Makes a song active, stops playback and drops temporary changes. */
  selectSong: (song: Song) => void;
  goToNextSong: () => void;
  goToPreviousSong: () => void;
  /** Stops if playing; otherwise loads the next song and plays it. */
  stopOrAdvance: () => void;
  /** Plays `song` out of order. The set then continues from the active song. */
  callSong: (song: Song, timing: 'now' | 'next') => void;
  setPractice: (practice: PracticeOptions) => void;
}

export type StageStore = StoreApi<StageState>;
