import fc from 'fast-check';
import { expect, test } from 'vitest';

import { getSongs, readFile, summarizeSong } from '../../test/files/readers';
import { createFieldArbitraries, setlistArbitrary } from '../../test/files/setlistArbitraries';
import { createSongContent, SONG_FIELD_NAMES } from '../setlist/song';
import { writeCsv } from './csv/writeCsv';
import { writeBackupFile } from './json/backupFile';
import { writeSetlistFile } from './json/setlistFile';
import { writeSharedText } from './list/sharedText';
import { readListText } from './readImport';

const PROPERTY_OPTIONS = { seed: 6, numRuns: 300 };
const EXPORTED_AT = '2027-03-01T20:00:00.000Z';

function summarizeListedSong(song) {
  return [...summarizeSong(song), song.tempoUnit, song.segue];
}

test('the generated songs cover every song field', () => {
  expect(Object.keys(createFieldArbitraries('4/4'))).toEqual(SONG_FIELD_NAMES);
});

test('a setlist file imports as an identical setlist, with no notices', () => {
  const property = fc.property(setlistArbitrary, (setlist) => {
    const result = readFile(writeSetlistFile(setlist, EXPORTED_AT), 'set.json');
    expect({ name: result.name, songs: getSongs(result) }).toEqual(setlist);
    expect(result.notices).toEqual([]);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('a backup reads as identical setlists', () => {
  const property = fc.property(fc.array(setlistArbitrary, { maxLength: 2 }), (setlists) => {
    expect(readFile(writeBackupFile(setlists, EXPORTED_AT), 'all.json').setlists).toEqual(setlists);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test.each(['en', 'it'])('a CSV export in %s imports with the same songs', (language) => {
  const property = fc.property(setlistArbitrary, (setlist) => {
    const result = readFile(writeCsv(setlist, { language, getHeader: (field) => field }));
    expect(getSongs(result).map(summarizeListedSong)).toEqual(
      setlist.songs.map(summarizeListedSong),
    );
    expect(getSongs(result).map(({ notes }) => notes.trim())).toEqual(
      setlist.songs.map(({ notes }) => notes.trim()),
    );
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test.each([
  ['pasted', readListText],
  ['saved as a file', (text) => readFile(text, 'set.txt')],
])('shared text imports with the same songs when %s', (_, readText) => {
  const property = fc.property(setlistArbitrary, (setlist) => {
    const result = readText(writeSharedText(setlist));
    expect(getSongs(result).map(summarizeListedSong)).toEqual(
      setlist.songs.map(summarizeListedSong),
    );
    expect(result.name).toBe(setlist.name);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('CSV notes that are only a tab do not come back as their escape character', () => {
  const songs = [createSongContent({ name: 'Kite', notes: '\t' })];
  const text = writeCsv({ name: 'Set', songs }, { language: 'en', getHeader: (field) => field });
  expect(getSongs(readFile(text))[0].notes).toBe('');
});

test('shared text imports when its title looks like JSON', () => {
  const text = writeSharedText({ name: '["Live"]', songs: [createSongContent({ name: 'Kite' })] });
  expect(readListText(text).name).toBe('["Live"]');
});
