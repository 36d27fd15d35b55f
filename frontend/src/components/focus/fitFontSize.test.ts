import { expect, test } from 'vitest';

import { fitFontSize } from './fitFontSize';

const BOX = { width: 358, height: 160 };
const RANGE = { min: 22, max: 68 };

test('a short name gets the largest size', () => {
  expect(fitFontSize('Kite', BOX, RANGE)).toBe(68);
});

test('a long word shrinks until it fits on one line', () => {
  expect(fitFontSize('WONDERWALL', BOX, RANGE)).toBe(43);
});

test('a name that cannot fit gets the smallest size', () => {
  expect(fitFontSize('W'.repeat(80), BOX, RANGE)).toBe(22);
});
