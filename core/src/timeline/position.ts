import { removeSwing } from '../rhythm/swing';
import type { Position, SegmentTiming } from './types';

/** Absorbs floating-point error in a time that lies exactly on a beat or a bar line. */
export const TOLERANCE_SECONDS = 1e-8;

export function containsTime({ startTime, endTime }: SegmentTiming, time: number): boolean {
  'worklet';
  return startTime <= time + TOLERANCE_SECONDS && time + TOLERANCE_SECONDS < endTime;
}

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
  const timing = timings.find((candidate) => containsTime(candidate, lookAheadTime));
  if (!timing) return null;

  const elapsedBars = getElapsedBars(timing, lookAheadTime + TOLERANCE_SECONDS);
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
