import type { GapTrainer, SpeedTrainer } from '../rhythm/practice';
import { clampBpm } from '../rhythm/tempo';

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
