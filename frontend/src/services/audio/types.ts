import type { PracticeOptions } from '@steady-set/core/rhythm/practice';
import type { SongContent } from '@steady-set/core/setlist/song';

export interface PlaybackRequest {
  song: SongContent;
  practice: PracticeOptions;
}

export const CHANNEL_ROUTINGS = ['mixed', 'clickLeft', 'clickRight'] as const;
export type ChannelRouting = (typeof CHANNEL_ROUTINGS)[number];

export type EngineEvent =
  /** The timeline reached its end: auto-stop, last section or practice timer. */
  | { type: 'ended' }
  /** The request passed to `queueSegue` reached its downbeat. */
  | { type: 'segueStarted' }
  /** The audio output could not start, or stopped running. */
  | { type: 'failed' }
  /** Emitted from the audio thread at least every 100 ms while playing; timers may be paused. */
  | { type: 'heartbeat' };

export interface AudioEngine {
  /** Renders the first bar of `request` in advance, so that `start` has no rendering to do. */
  prepare(request: PlaybackRequest): void;
  start(request: PlaybackRequest): void;
  /** Applies an edit while playing and keeps the position in the bar. */
  update(request: PlaybackRequest): void;
  /** Restarts the current bar on beat 1. */
  restartBar(): void;
  /** Starts `request` on the next bar line; `null` cancels a queued segue. */
  queueSegue(request: PlaybackRequest | null): void;
  /** Leaves the current vamp on the next bar line. */
  exitVamp(): void;
  stop(): void;
  setMuted(isMuted: boolean): void;
  setChannelRouting(routing: ChannelRouting): void;
  subscribe(listener: (event: EngineEvent) => void): () => void;
}
