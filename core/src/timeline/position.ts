import { removeSwing } from '../rhythm/swing';
import type { Position, SegmentTiming } from './types';

/** In bars. It absorbs floating-point error in a time that lies exactly on a beat or bar line. */
export const BAR_TOLERANCE = 1e-9;

/** Returns the fractional number of bars from the segment's first downbeat to `time`. */
export function getElapsedBars(timing: SegmentTiming, time: number): number {
  'worklet';
  return (time - timing.originTime) / timing.barSeconds;
}

/**
 * Returns the position at `time`, or `null` outside the timeline. A beat or step that starts within
 * `lookAheadSeconds` counts as started: pass half a frame to draw it on the nearest frame.
 */
export function getPosition(
  timings: readonly SegmentTiming[],
  time: number,
  lookAheadSeconds: number,
): Position | null {
  'worklet';
  const lookAheadTime = time + lookAheadSeconds;
  const timing = timings.find(
    ({ startTime, endTime }) => startTime <= lookAheadTime && lookAheadTime < endTime,
  );
  if (!timing) return null;

  const elapsedBars = getElapsedBars(timing, lookAheadTime) + BAR_TOLERANCE;
  const barPhase = elapsedBars % 1;
  const elapsedPulses = elapsedBars * timing.pulsesPerBar;
  const pulseSeconds = timing.barSeconds / timing.pulsesPerBar;
  return {
    beatIndex: Math.floor(barPhase * timing.beatsPerBar),
    stepIndex: Math.floor(removeSwing(barPhase * timing.stepsPerBar, timing.swing)),
    pulseIndex: timing.firstPulseIndex + Math.floor(elapsedPulses),
    pulsePhase: (elapsedPulses % 1) - lookAheadSeconds / pulseSeconds,
    pulseSeconds,
    isDownbeat: barPhase * timing.pulsesPerBar < 1,
    isCountIn: timing.isCountIn,
    isFlashHidden: timing.isFlashHidden,
    sectionIndex: timing.sectionIndex,
  };
}

/** Returns the signed distance from the nearest pulse to `position`. */
export function getPulseOffsetSeconds({ pulsePhase, pulseSeconds }: Position): number {
  return (pulsePhase - Math.round(pulsePhase)) * pulseSeconds;
}
