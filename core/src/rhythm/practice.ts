import { clampBpm } from './tempo';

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

export const STEP_BPM_RANGE = { min: 1, max: 50 } as const;
export const TRAINER_BARS_RANGE = { min: 1, max: 64 } as const;
export const TIMER_MINUTES_RANGE = { min: 1, max: 180 } as const;

export const DEFAULT_GAP_TRAINER: GapTrainer = { audibleBars: 3, silentBars: 1, hidesFlash: false };
export const DEFAULT_TIMER_SECONDS = 5 * 60;

const START_TEMPO_RATIO = 0.75;

/** The default trainer works up to the song's own tempo. */
export function createSpeedTrainer(songBpm: number): SpeedTrainer {
  return {
    startBpm: clampBpm(songBpm * START_TEMPO_RATIO),
    targetBpm: songBpm,
    stepBpm: 5,
    barsPerStep: 4,
  };
}
