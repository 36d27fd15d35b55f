import { expect, test } from 'vitest';

import { getDropIndex, getShiftDirection } from './rowLayout';

const PLAIN_ROWS = { rowHeight: 50, expandedIndex: -1, expandedHeight: 50 };

test.each([
  [-500, 0],
  [74, 1],
  [76, 2],
  [124, 2],
  [126, 3],
  [300, 6],
  [5000, 9],
])('the third of ten rows dropped at offset %i gets index %i', (offset, expectedIndex) => {
  expect(getDropIndex(PLAIN_ROWS, { rowCount: 10, fromIndex: 2, offset })).toBe(expectedIndex);
});

test.each([
  { fromIndex: 0, offset: 149, expectedIndex: 0 },
  { fromIndex: 0, offset: 151, expectedIndex: 1 },
  { fromIndex: 2, offset: 201, expectedIndex: 2 },
  { fromIndex: 2, offset: 199, expectedIndex: 1 },
])('a row passes an expanded row at its center: %o', ({ expectedIndex, ...drop }) => {
  const metrics = { rowHeight: 50, expandedIndex: 1, expandedHeight: 300 };
  expect(getDropIndex(metrics, { rowCount: 4, ...drop })).toBe(expectedIndex);
});

test.each([
  [1, 3, [0, 0, -1, -1, 0]],
  [3, 1, [0, 1, 1, 0, 0]],
])('a drag from %i to %i shifts only the rows in between', (fromIndex, toIndex, expected) => {
  expect(expected.map((_, index) => getShiftDirection(index, fromIndex, toIndex))).toEqual(
    expected,
  );
});
