import { clampToRange } from '@steady-set/core/clamp';
import { getMedian } from '@steady-set/core/median';

import { HEARTBEAT_INTERVAL_MS, type AudioOutput } from './outputTypes';

const WINDOW_SAMPLE_COUNT = 1000 / HEARTBEAT_INTERVAL_MS;
const CLOCK_STEP_SECONDS_RANGE = { min: 0.011, max: 0.04 };
const LEAD_MARGIN_SECONDS = 0.006;

export interface AudioClock {
  /** Discards the samples, which are invalid once the context has been suspended. */
  reset(): void;
  /** Samples the clock. Returns the offset from the frame clock to the time being heard. */
  measureOffsetSeconds(): number;
  /** Returns how far ahead of `currentTime` a source must start in order to be on time. */
  getLeadSeconds(): number;
}

/**
 * `currentTime` advances in steps of one device buffer, so its offset from the frame clock is a
 * sawtooth. The maximum over a second is steady, and the median lies half a step below it.
 */
export function createAudioClock(output: AudioOutput): AudioClock {
  let offsets: number[] = [];
  let stepSeconds = CLOCK_STEP_SECONDS_RANGE.min;

  return {
    reset() {
      offsets = [];
    },
    measureOffsetSeconds() {
      const offset = output.getContext().currentTime - output.getFrameClockSeconds();
      offsets = [...offsets, offset].slice(-WINDOW_SAMPLE_COUNT);
      const medianOffset = getMedian(offsets);
      const maxOffset = Math.max(...offsets);
      stepSeconds = clampToRange(2 * (maxOffset - medianOffset), CLOCK_STEP_SECONDS_RANGE);
      return output.getHeardOffsetSeconds(maxOffset);
    },
    getLeadSeconds: () => 2 * stepSeconds + LEAD_MARGIN_SECONDS,
  };
}
