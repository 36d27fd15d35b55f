import Papa from 'papaparse';
import { expect, test } from 'vitest';

import { createSongContent } from '../../setlist/song';
import { writeCsv } from './writeCsv';

function writeSong(song, language = 'en') {
  const setlist = { name: 'Set', songs: [createSongContent(song)] };
  return Papa.parse(writeCsv(setlist, { language, getHeader: (field) => field }), {
    header: true,
    skipEmptyLines: true,
  });
}

test.each(['=1+1', '+1', '-1', '@SUM(A1)', '=A1\n+B1'])('%j is written as text', (text) => {
  expect(writeSong({ name: text, notes: text }).data).toMatchObject([
    { name: `'${text}`, notes: `'${text}` },
  ]);
});

test('a tempo that is not set is an empty cell', () => {
  expect(writeSong({ name: 'Kite', tempoNotSet: true }).data[0].bpm).toBe('');
});

test.each([
  ['en', ','],
  ['fr', ';'],
])('in %s the delimiter is %j', (language, delimiter) => {
  expect(writeSong({ name: 'Kite' }, language).meta.delimiter).toBe(delimiter);
});
