export interface SpeedTrainer {
  startBpm: number;
  targetBpm: number;
  /** Positive; the direction follows from `startBpm` and `targetBpm`. */
  stepBpm: number;
  barsPerStep: number;
}

export interface GapTrainer {
  audibleBars: number;
  silentBars: number;
  hidesFlash: boolean;
}

/** Temporary modifiers of playback. They are never stored in a song. */
export interface PracticeOptions {
  speedTrainer: SpeedTrainer | null;
  gapTrainer: GapTrainer | null;
  /** Playback stops at the first bar line at or after this duration. */
  timerSeconds: number | null;
}

export const PRACTICE_OFF: PracticeOptions = {
  speedTrainer: null,
  gapTrainer: null,
  timerSeconds: null,
};
