import { expect, test } from 'vitest';

import { countFittingBadges } from './countFittingBadges';

// With its padding, each badge is 100 wide.
const LABEL_WIDTHS = [84, 84, 84];

test('badges that all fit need no room for a counter', () => {
  expect(countFittingBadges(LABEL_WIDTHS, 0, 300)).toBe(3);
});

test('the counter takes room from the visible badges', () => {
  expect(countFittingBadges(LABEL_WIDTHS, 0, 247)).toBe(1);
});

test('the last badges leave room to count the earlier ones', () => {
  expect(countFittingBadges(LABEL_WIDTHS, 1, 200)).toBe(1);
});

test('a badge that is wider than the row is still shown', () => {
  expect(countFittingBadges(LABEL_WIDTHS, 0, 50)).toBe(1);
});
