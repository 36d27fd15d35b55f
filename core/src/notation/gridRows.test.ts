import { describe, expect, it } from 'vitest';

import { getGridRows } from './gridRows';

describe('getGridRows', () => {
  it.each([
    ['keeps a bar on one row where it fits', '4/4', [], 16, [16]],
    ['wraps 4/4 by beats', '4/4', [], 9, [8, 8]],
    ['makes rows even', '4/4', [], 15, [8, 8]],
    ['wraps 6/8 by its groups', '6/8', [], 8, [6, 6]],
    ['wraps 7/8 as 2+2+3 by default', '7/8', [], 8, [8, 6]],
    ['follows a 7/8 grouping', '7/8', [3, 2, 2], 8, [6, 8]],
    ['follows a 5/4 grouping', '5/4', [2, 3], 16, [8, 12]],
    ['starts a row after a group that had to wrap', '5/4', [3, 2], 8, [8, 4, 8]],
    ['never splits a beat', '2/4', [], 3, [4, 4]],
  ])('%s', (_, signature, grouping, maxColumnCount, expectedStepCounts) => {
    const rows = getGridRows({ signature, grouping }, maxColumnCount);
    expect(rows.map((row) => row.stepCount)).toEqual(expectedStepCounts);
  });
});
