import type { BarStatus, Timeline } from '@steady-set/core/timeline/types';
import type { StoreApi } from 'zustand';

import type { PlaybackRequest } from '../../services/audio/types';
import type { AudioLossReason } from '../../services/device/types';

/** `preview` is an editor's draft or the calibration click. One source plays at a time. */
export type PlaybackSource = 'stage' | 'preview';

export type StopReason = AudioLossReason | 'audioUnavailable';

export interface PlaybackState {
  /** `null` while stopped. */
  source: PlaybackSource | null;
  isMuted: boolean;
  isSegueQueued: boolean;
  /** Why playback last stopped or failed without a user action. `play` clears it. */
  stopReason: StopReason | null;
  /** `null` while stopped and until the first beat is heard. */
  barStatus: BarStatus | null;
  /** `null` until the engine has started. Visuals read it through `usePlaybackPosition`. */
  timeline: Timeline | null;
  /** The audio time to draw is `performance.now() / 1000 + visualOffsetSeconds`. */
  visualOffsetSeconds: number | null;
  prepare: (request: PlaybackRequest) => void;
  play: (source: PlaybackSource, request: PlaybackRequest) => void;
  /** Does nothing unless `source` is playing. */
  update: (source: PlaybackSource, request: PlaybackRequest) => void;
  stop: () => void;
  /** `onStart` runs once `request` has reached its downbeat. */
  queueSegue: (request: PlaybackRequest, onStart: () => void) => void;
  cancelSegue: () => void;
  restartBar: () => void;
  exitVamp: () => void;
  toggleMute: () => void;
  clearStopReason: () => void;
  /**
   * Returns how long after the nearest beat a touch or key event happened, without the user's
   * visual delay; negative when it was early, `null` while no beat is playing.
   */
  getBeatOffsetMs: (timestampMs: number) => number | null;
}

export type PlaybackStore = StoreApi<PlaybackState>;
