import type { ChannelRouting } from '@steady-set/core/settings/settings';
import type { PlaybackRequest, Timeline } from '@steady-set/core/timeline/types';

export type { PlaybackRequest };

export type EngineEvent =
  /** The timeline reached its end: auto-stop, last section or practice timer. */
  | { type: 'ended' }
  /** The request passed to `queueSegue` reached its downbeat. */
  | { type: 'segueStarted' }
  /** The audio output could not start, or stopped running. */
  | { type: 'failed' }
  | { type: 'timelineChanged'; timeline: Timeline }
  /** The audio time being heard is `performance.now() / 1000 + offsetSeconds`. */
  | { type: 'clockChanged'; offsetSeconds: number }
  /** Emitted from the audio thread about every 50 ms while playing; timers may be paused. */
  | { type: 'heartbeat' };

export interface AudioEngine {
  /** Renders the first bar of `request` in advance, so that `start` has no rendering to do. */
  prepare(request: PlaybackRequest): void;
  /** Starts at once if the output is running; otherwise resumes it after `sessionActivation`. */
  start(request: PlaybackRequest, sessionActivation: Promise<void>): void;
  /** Applies an edit while playing and keeps the position in the bar. */
  update(request: PlaybackRequest): void;
  /** Plays beat 1 now: of the current bar or, in its last quarter, of the next. */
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
