import { METERS, type Signature } from './signature';

export const SWING_RANGE = { min: 50, max: 75 } as const;
export const SWING_UNITS = ['eighth', 'sixteenth'] as const;
type SwingUnit = (typeof SWING_UNITS)[number];

export interface SwingFields {
  signature: Signature;
  swing: number;
  swingUnit: SwingUnit;
}

export interface Swing {
  /** Grid steps in one pair of swung notes. */
  pairSteps: number;
  /** The fraction of a pair that its first note takes; 0.5 is straight. */
  ratio: number;
}

const PAIR_STEPS = { eighth: 4, sixteenth: 2 } as const;

/** Swing never moves a counted beat, so in x/8 it always applies to sixteenths. */
export function getSwingUnit({ signature, swingUnit }: SwingFields): SwingUnit {
  return METERS[signature].denominator === 8 ? 'sixteenth' : swingUnit;
}

export function getSwing(song: SwingFields): Swing {
  return { pairSteps: PAIR_STEPS[getSwingUnit(song)], ratio: song.swing / 100 };
}

/** Moves the point `fromRatio` of each pair to `toRatio`, and scales both sides linearly. */
function warpPair(steps: number, pairSteps: number, fromRatio: number, toRatio: number): number {
  'worklet';
  const pairIndex = Math.floor(steps / pairSteps);
  const phase = steps / pairSteps - pairIndex;
  const warpedPhase =
    phase < fromRatio
      ? (phase / fromRatio) * toRatio
      : toRatio + ((phase - fromRatio) / (1 - fromRatio)) * (1 - toRatio);
  return (pairIndex + warpedPhase) * pairSteps;
}

/** Converts a position on the grid to the time at which it sounds, both in steps. */
export function applySwing(gridSteps: number, swing: Swing): number {
  return warpPair(gridSteps, swing.pairSteps, 0.5, swing.ratio);
}

/** The inverse of `applySwing`. */
export function removeSwing(elapsedSteps: number, swing: Swing): number {
  'worklet';
  return warpPair(elapsedSteps, swing.pairSteps, swing.ratio, 0.5);
}
