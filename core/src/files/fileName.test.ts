import { expect, test } from 'vitest';

import { createFileName } from './fileName';

test.each([
  ['Fête du port', 'Fête du port.csv'],
  ['AC/DC: night #2?', 'AC DC night 2.csv'],
  ['../../secrets', 'secrets.csv'],
  ['CON', '_CON.csv'],
  ['***', 'setlist.csv'],
])('the setlist %j is saved as %j', (name, fileName) => {
  expect(createFileName(name, 'csv')).toBe(fileName);
});

test('the longest name fits the 255-byte limit of file systems', () => {
  expect(Buffer.byteLength(createFileName('🥁'.repeat(60), 'setlist.json'))).toBeLessThanOrEqual(
    255,
  );
});
