import { expect, it } from 'vitest';

import { createAudioClock } from './audioClock';

const TRUE_OFFSET_SECONDS = -100;

/** Samples an audio clock that advances in steps, and returns the offsets after the first second. */
function sampleSteppedClock(stepSeconds) {
  let elapsedSeconds = 0;
  const clock = createAudioClock({
    getContext: () => ({ currentTime: Math.floor(elapsedSeconds / stepSeconds) * stepSeconds }),
    getFrameClockSeconds: () => elapsedSeconds - TRUE_OFFSET_SECONDS,
    getHeardOffsetSeconds: (renderOffsetSeconds) => renderOffsetSeconds,
  });
  const offsets = Array.from({ length: 100 }, () => {
    elapsedSeconds += 0.0513;
    return clock.measureOffsetSeconds();
  });
  return { clock, offsets: offsets.slice(20) };
}

it('removes the steps of the audio clock from the offset', () => {
  const { offsets } = sampleSteppedClock(0.02);

  const errors = offsets.map((offset) => Math.abs(offset - TRUE_OFFSET_SECONDS));
  expect(Math.max(...errors)).toBeLessThan(0.002);
});

it('lengthens the lead when the device buffer is large', () => {
  expect(sampleSteppedClock(0.04).clock.getLeadSeconds()).toBeGreaterThan(0.07);
});
