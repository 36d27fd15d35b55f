import { expect, test } from 'vitest';

import { foldText, sanitizeMultilineText, sanitizeSingleLineText } from './sanitize';

test('truncation counts code points and never splits one', () => {
  expect(sanitizeSingleLineText('a🥁🥁🥁', 3)).toBe('a🥁🥁');
});

test('NUL and lone surrogates are removed', () => {
  expect(sanitizeMultilineText('a\u0000b\uD83Ec', 10)).toBe('abc');
});

test('line ends in notes become LF', () => {
  expect(sanitizeMultilineText('a\r\nb\rc', 10)).toBe('a\nb\nc');
});

test('a name becomes one trimmed line', () => {
  expect(sanitizeSingleLineText(' Night\r\nShift\t', 80)).toBe('Night Shift');
});

test('folding removes case and diacritics', () => {
  expect(foldText('PERCHÉ Niño Ça')).toBe('perche nino ca');
});
