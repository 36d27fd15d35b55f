import { expect, test } from 'vitest';

import { createTapRecorder } from './tapTempo';

function getLastBpm(timestampsMs) {
  return timestampsMs.map(createTapRecorder()).at(-1);
}

test.each([
  ['one tap gives no tempo', [1000], null],
  ['four taps 500 ms apart give 120', [0, 500, 1000, 1500], 120],
  ['the mean interval is rounded to a whole BPM', [0, 480, 990], 121],
  ['the fourth interval from the end counts', [0, 1000, 1500, 2000, 2500], 96],
  ['the fifth interval from the end does not count', [0, 1000, 1500, 2000, 2500, 3000], 120],
  ['a gap of exactly 2 s continues the sequence', [0, 2000], 30],
  ['a gap over 2 s gives no tempo', [0, 500, 2501], null],
  ['taps before a reset do not count', [0, 500, 3000, 4000], 60],
  ['a timestamp that goes backwards resets the sequence', [5000, 5500, 100], null],
  ['a result above the range is clamped', [0, 100], 300],
  ['two taps at the same instant give a finite tempo', [100, 100], 300],
])('%s', (_name, timestampsMs, expectedBpm) => {
  expect(getLastBpm(timestampsMs)).toBe(expectedBpm);
});
