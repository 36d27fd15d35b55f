import { clampToRange } from '../clamp';
import { getMedian } from '../median';
import { VISUAL_DELAY_RANGE_MS, VISUAL_DELAY_STEP_MS } from './settings';

/** Slow enough that a tap 500 ms after one beat is not mistaken for an early tap on the next. */
export const CALIBRATION_BPM = 80;
export const CALIBRATION_TAP_COUNT = 16;

const BEAT_DURATION_MS = 60_000 / CALIBRATION_BPM;
const WARM_UP_TAP_COUNT = 4;
const MAX_EARLY_TAP_MS = 125;
const MAX_MEDIAN_DEVIATION_MS = 40;

/**
 * Returns the visual delay that matches the taps, or `null` if they are too uneven.
 * Each of `beatOffsetsMs` is a tap's time minus that of the nearest beat.
 */
export function estimateVisualDelayMs(beatOffsetsMs: readonly number[]): number | null {
  const delaysMs = beatOffsetsMs
    .slice(WARM_UP_TAP_COUNT)
    .map((offsetMs) => (offsetMs < -MAX_EARLY_TAP_MS ? offsetMs + BEAT_DURATION_MS : offsetMs));
  const medianDelayMs = getMedian(delaysMs);
  const deviationMs = getMedian(delaysMs.map((delayMs) => Math.abs(delayMs - medianDelayMs)));
  if (deviationMs > MAX_MEDIAN_DEVIATION_MS) return null;

  const roundedDelayMs = Math.round(medianDelayMs / VISUAL_DELAY_STEP_MS) * VISUAL_DELAY_STEP_MS;
  return clampToRange(roundedDelayMs, VISUAL_DELAY_RANGE_MS);
}
