import { expect, test } from 'vitest';

import { createKeyDebouncer } from './keyDebouncer';

/** `events` is a list of `[type, timestampMs, code]`. */
function countAcceptedPresses(events, action = 'nextSong') {
  const isDeliberatePress = createKeyDebouncer();
  return events.filter(([type, timestampMs, code = 'PageDown']) =>
    isDeliberatePress({ code, type, timestampMs }, action),
  ).length;
}

function createPresses(timestampsMs) {
  return timestampsMs.flatMap((timestampMs) => [
    ['press', timestampMs],
    ['release', timestampMs + 5],
  ]);
}

test('a held key counts once', () => {
  const repeats = [500, 1000, 1500].map((timestampMs) => ['repeat', timestampMs]);
  expect(countAcceptedPresses([['press', 0], ...repeats])).toBe(1);
});

test('a switch that bounces as it closes counts once', () => {
  expect(countAcceptedPresses(createPresses([0, 12, 30, 180]))).toBe(1);
});

test('a switch that bounces as it opens after a long hold counts once', () => {
  expect(countAcceptedPresses([['press', 0], ['release', 2000], ...createPresses([2015])])).toBe(1);
});

test('a pedal that repeats as press and release pairs counts once', () => {
  expect(countAcceptedPresses(createPresses([0, 200, 400, 600, 800]))).toBe(1);
});

test('deliberate presses all count', () => {
  expect(countAcceptedPresses(createPresses([0, 300, 600]))).toBe(3);
});

test('uneven taps around 300 BPM all count', () => {
  expect(countAcceptedPresses(createPresses([0, 200, 370, 600]), 'tapTempo')).toBe(4);
});

test('one key does not block another', () => {
  expect(
    countAcceptedPresses([
      ['press', 0, 'PageDown'],
      ['press', 10, 'Space'],
    ]),
  ).toBe(2);
});
