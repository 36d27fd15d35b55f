import type { PracticeOptions } from '@steady-set/core/rhythm/practice';
import type { Song } from '@steady-set/core/setlist/records';
import type { SongContent } from '@steady-set/core/setlist/song';
import type { SongCalls } from '@steady-set/core/stage/songQueue';
import type { StoreApi } from 'zustand';

import type { EditResult } from '../library/types';

export type CallTiming = 'now' | 'next';

export interface StageState {
  /** What Stage plays: `loadedSong` with temporary changes, or the free metronome. */
  workingSong: SongContent;
  /** The saved song on Stage: the active song or a called one. */
  loadedSong: Song | null;
  /** The song that Next loads; `null` at the end of the set. */
  nextSong: Song | null;
  /** The song that Back loads. */
  previousSong: Song | null;
  hasPreviousSong: boolean;
  calls: SongCalls;
  isLoadedSongCalled: boolean;
  isNextSongCalled: boolean;
  /** The one-based position of the active song in its setlist; 0 when there is none. */
  songNumber: number;
  songCount: number;
  hasPlayedLoadedSong: boolean;
  practice: PracticeOptions;

  load: () => Promise<void>;
  /** A temporary change; it is audible at once while playing. */
  changeWorkingSong: (patch: Partial<SongContent>) => void;
  /** Writes the temporary changes to `loadedSong`. */
  saveToSong: () => EditResult;
  /**
   * Appends the working song to the active setlist. With none active, it goes to the setlist named
   * `fallbackSetlistName`, which is created if needed.
   */
  saveAsNewSong: (name: string, fallbackSetlistName: string) => EditResult<string[]>;
  nudgeBpm: (delta: number) => void;
  /** `timestampMs` is the time of the touch or key event. */
  tapTempo: (timestampMs: number) => void;
  togglePlayback: () => void;
  /** Makes a song active, stops playback and drops temporary changes, unless it is playing. */
  selectSong: (song: Song) => void;
  /** While a segue song plays, the next song starts on the bar line instead. */
  goToNextSong: () => void;
  /** Queues `nextSong` for the next bar line, in place of any song queued earlier. */
  queueSegue: () => void;
  /** While a segue is queued, cancels it instead. */
  goToPreviousSong: () => void;
  /** For pedals and the tap in Focus: exits the vamp that is playing, or else acts as Next. */
  exitVampOrGoToNextSong: () => void;
  /** Stops if playing; otherwise loads the next song and plays it. */
  stopOrAdvance: () => void;
  /**
   * Loads `song` out of order, stopped. The set then continues after the active song, or with it
   * if a `now` call displaced it before it was played.
   */
  callSong: (song: Song, timing: CallTiming) => void;
  cancelNextCall: () => void;
  setPractice: (practice: PracticeOptions) => void;
}

export type StageStore = StoreApi<StageState>;
