import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';

import { getNotices, getSongs, readFile, summarizeSongs } from '../../../test/files/readers';
import { createEmptyPattern } from '../../rhythm/pattern';
import { DEFAULT_SECTION } from '../../setlist/section';
import { createSongContent } from '../../setlist/song';
import { writeSetlistFile } from './setlistFile';

// Written by the first release. Never regenerate it: every later release must read it.
const RELEASED_FILE = readFileSync(
  new URL('../../../test/files/setlist-v1.json', import.meta.url),
  'utf8',
);
const EXPORTED_AT = '2027-03-01T20:00:00.000Z';

function readSongs(songs, name = 'Set') {
  return readFile(JSON.stringify({ format: 'setlist-v1', setlist: { name, songs } }), 'set.json');
}

test('a file from the first release keeps every value', () => {
  const result = readFile(RELEASED_FILE, 'set.json');
  expect({ name: result.name, songs: getSongs(result) }).toMatchObject(
    JSON.parse(RELEASED_FILE).setlist,
  );
});

test.each([
  ['a byte-order mark', `\uFEFF${RELEASED_FILE}`, 'set.json'],
  ['Windows line ends', RELEASED_FILE.replaceAll('\n', '\r\n'), 'set.json'],
  ['another extension', RELEASED_FILE, 'set.csv'],
  ['a code block around it', `\`\`\`json\n${RELEASED_FILE}\`\`\`\n`, 'set.txt'],
])('%s makes no difference', (_, text, fileName) => {
  expect(readFile(text, fileName)).toEqual(readFile(RELEASED_FILE, 'set.json'));
});

test('a number typed as text is read without a notice', () => {
  const result = readSongs([{ name: ' Kite ', bpm: '120', signature: '6 / 8' }]);
  expect(summarizeSongs(result)).toEqual([['Kite', 120, '6/8']]);
  expect(result.notices).toEqual([]);
});

test('values out of range are clamped and listed by song and field', () => {
  const result = readSongs([
    { name: 'Fast', bpm: 999, clickVolume: -1 },
    { name: 'Jig', bpm: 90, signature: '6/8', subdivision: 4 },
    { name: 'Blues', bpm: 60, signature: '12/8' },
  ]);
  const listed = result.notices.map((notice) => [
    notice.subject,
    notice.field,
    notice.original,
    notice.result,
  ]);
  expect(listed).toEqual([
    ['Fast', 'bpm', '999', '300'],
    ['Fast', 'clickVolume', '-1', '0'],
    ['Jig', 'subdivision', '4', '2'],
    ['Blues', 'signature', '12/8', '4/4'],
  ]);
});

test.each([
  ['pattern', { stepsPerBar: 32, kick: Array(32).fill(true) }],
  ['sections', [{ name: 'Coda', bars: 0 }]],
  ['accents', ['accent']],
])('an adjusted %s is listed', (field, value) => {
  const result = readSongs([{ name: 'Kite', bpm: 96, [field]: value }]);
  expect(result.notices).toEqual([{ kind: 'adjustedValue', subject: 'Kite', field }]);
});

test('a long name is shortened by whole code points and listed', () => {
  const result = readSongs([{ name: '🥁'.repeat(81), bpm: 96 }]);
  expect(getSongs(result)[0].name).toBe('🥁'.repeat(80));
  expect(getNotices(result, 'truncatedText')).toMatchObject([{ field: 'name', result: '80' }]);
});

test('missing fields take defaults and unknown fields are ignored', () => {
  const result = readSongs([{ name: 'Kite', bpm: 96, id: 'old', colour: 'red' }]);
  expect(getSongs(result)).toEqual([createSongContent({ name: 'Kite', bpm: 96 })]);
});

test('a song without a BPM has no tempo', () => {
  expect(summarizeSongs(readSongs([{ name: 'Kite' }]))).toEqual([['Kite', null, '4/4']]);
});

test('a song without a name takes its position as a name', () => {
  expect(readSongs([{ bpm: 96 }]).notices).toEqual([{ kind: 'missingName', subject: '#1' }]);
});

test.each([
  [{}, 'setlist.songs'],
  [['Kite'], 'setlist.songs[0]'],
  [[{ name: 'Kite' }, { name: 'Amber', bpm: 'fast' }], 'setlist.songs[1].bpm'],
])('songs %j are refused with the path of the wrong value', (songs, path) => {
  expect(readSongs(songs)).toEqual({ kind: 'failure', cause: 'invalidStructure', path });
});

test('an export holds no ids or timestamps of records', () => {
  const song = { ...createSongContent({ name: 'Kite' }), id: 'a', updatedAt: EXPORTED_AT };
  const file = JSON.parse(writeSetlistFile({ id: 'b', name: 'Set', songs: [song] }, EXPORTED_AT));
  expect(file).toEqual({
    format: 'setlist-v1',
    exportedAt: EXPORTED_AT,
    setlist: { name: 'Set', songs: [createSongContent({ name: 'Kite' })] },
  });
});

test('a setlist whose file could not be imported is not exported', () => {
  const sections = Array(32).fill({ ...DEFAULT_SECTION, pattern: createEmptyPattern('4/4') });
  const songs = Array(500).fill(createSongContent({ name: 'Suite', sections }));
  expect(writeSetlistFile({ name: 'Set', songs }, EXPORTED_AT)).toBeNull();
});
