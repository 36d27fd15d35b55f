import { expect, test } from 'vitest';

import { estimateVisualDelayMs } from './calibration';

const BEAT_DURATION_MS = 750;
const TAP_ERRORS_MS = [0, 0, 0, 0, -22, 14, 0, -9, 25, 1, -15, 8, -1, 19, -4, 0];

function getBeatOffsets(delayMs, errorsMs = TAP_ERRORS_MS) {
  return errorsMs
    .map((errorMs) => delayMs + errorMs)
    .map((timeMs) => timeMs - Math.round(timeMs / BEAT_DURATION_MS) * BEAT_DURATION_MS);
}

test.each([0, 40, 180, 375, 500])('finds a delay of %i ms', (delayMs) => {
  expect(estimateVisualDelayMs(getBeatOffsets(delayMs))).toBe(delayMs);
});

test('ignores the warm-up taps', () => {
  const errorsMs = [200, 150, 120, 90, ...TAP_ERRORS_MS.slice(4)];
  expect(estimateVisualDelayMs(getBeatOffsets(180, errorsMs))).toBe(180);
});

test('ignores a stray tap', () => {
  const errorsMs = [...TAP_ERRORS_MS.slice(0, -1), 310];
  expect(estimateVisualDelayMs(getBeatOffsets(180, errorsMs))).toBe(180);
});

test.each([
  [-40, 0],
  [560, 500],
])('clamps a delay of %i ms to %i ms', (delayMs, expectedMs) => {
  expect(estimateVisualDelayMs(getBeatOffsets(delayMs))).toBe(expectedMs);
});

test('rejects taps that do not follow the click', () => {
  const driftingErrorsMs = TAP_ERRORS_MS.map((_, index) => index * 70);
  expect(estimateVisualDelayMs(getBeatOffsets(0, driftingErrorsMs))).toBeNull();
});
