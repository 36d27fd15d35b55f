import { expect, test } from 'vitest';

import { fitSegments } from './fitSegments';

const LABELS = ['Negra', 'Corchea', 'Tresillo', 'Semicorchea'];

test('segments are equal when the longest label allows it', () => {
  expect(fitSegments(LABELS, 560, 2)).toEqual({ layout: 'equal', maxFontScale: 1.3 });
});

test('a long label takes width from the others', () => {
  expect(fitSegments(LABELS, 400, 2)).toEqual({ layout: 'natural', maxFontScale: 1.3 });
});

test('large text is limited to keep one row', () => {
  expect(fitSegments(LABELS, 328, 2)).toEqual({ layout: 'natural', maxFontScale: 1.1 });
});

test('large text that cannot fit in one row gets two', () => {
  expect(fitSegments(LABELS, 280, 2)).toEqual({ layout: 'twoRows', maxFontScale: 1.3 });
});

test('text of the default size is not forced into two rows', () => {
  expect(fitSegments(LABELS, 270, 1).layout).toBe('natural');
});
