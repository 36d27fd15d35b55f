import { expect, test } from 'vitest';

import {
  getNames,
  getNotices,
  getSongs,
  readFile,
  summarizeSongs,
} from '../../../test/files/readers';
import { combineImports } from '../combineImports';

const CHORDPRO = `{title: Paper Kite}
{artist: The Owls}
{key: A}
{tempo: 112}
{time: 3/4}
[A]Up we [E]go, up we go
{new_song}
{t: Far Shore}
{tempo: 76 - slow to 60 in the coda}`;

const ONSONG = `Amber
Drifters
Key: Em
Tempo: 132
Time: 6/8

Verse 1:
[Em]Slow light, [C]low light
Time: the one we lost`;

test.each([
  ['as typed', CHORDPRO, 'book.cho'],
  ['with Windows line ends', CHORDPRO.replaceAll('\n', '\r\n'), 'book.cho'],
  ['with blank lines', CHORDPRO.replaceAll('\n', '\n\n'), 'book.cho'],
  [
    'with upper-case directives',
    CHORDPRO.replace(/\{\w+/g, (name) => name.toUpperCase()),
    'book.cho',
  ],
  ['with meta directives', CHORDPRO.replaceAll('{tempo:', '{meta: tempo'), 'book.cho'],
  ['without new_song', CHORDPRO.replace('{new_song}', ''), 'book.cho'],
  ['with a line above it', `Our songbook\n${CHORDPRO}`, 'book.txt'],
])('ChordPro reads %s', (_, text, fileName) => {
  expect(summarizeSongs(readFile(text, fileName))).toEqual([
    ['Paper Kite', 112, '3/4'],
    ['Far Shore', 76, '4/4'],
  ]);
});

test('the notes hold the artist, the key and tempo remarks, but no lyrics', () => {
  expect(getSongs(readFile(CHORDPRO, 'book.cho')).map(({ notes }) => notes)).toEqual([
    'The Owls · Key: A',
    '76 - slow to 60 in the coda',
  ]);
});

test.each(['Amber.onsong', 'Amber.txt'])('an OnSong header is read from %s', (fileName) => {
  expect(getSongs(readFile(ONSONG, fileName))).toMatchObject([
    { name: 'Amber', bpm: 132, signature: '6/8', notes: 'Drifters · Key: Em' },
  ]);
});

test('a tempo in a comment is listed as a guess', () => {
  const result = readFile('{title: Kite}\n{c: Shuffle, 96 bpm}', 'kite.cho');
  expect(getNotices(result, 'guessedTempo')).toMatchObject([{ subject: 'Kite', result: '96' }]);
});

test('a chart without a title is named after its file', () => {
  expect(getNames(readFile('{tempo: 96}\n[G]La la', 'Paper_Kite.cho'))).toEqual(['Paper Kite']);
});

test('several charts become one setlist, and an unreadable file is listed', () => {
  const texts = { 'book.cho': CHORDPRO, 'cover.png': '\u0000', 'Amber.onsong': ONSONG };
  const files = Object.entries(texts).map(([fileName, text]) => ({
    fileName,
    result: readFile(text, fileName),
  }));
  const [{ result }, ...otherFiles] = combineImports(files);
  expect(getNames(result)).toEqual(['Paper Kite', 'Far Shore', 'Amber']);
  expect(getNotices(result, 'skippedFile')).toMatchObject([{ subject: 'cover.png' }]);
  expect(otherFiles).toEqual([]);
});

test.each([
  'Amber\nKey: G  Tempo: 72  Time: 3/4\n[G]Slow [C]light',
  'Amber\nKey - G | Tempo - 72 | Time - 3/4\n[G]Slow [C]light',
  '{title: Amber}\n{subtitle: 3/4, 72 bpm}',
])('the tempo and the signature are read from one line of %j', (text) => {
  expect(summarizeSongs(readFile(text, 'amber.txt'))).toEqual([['Amber', 72, '3/4']]);
});
