import { expect, test } from 'vitest';

import { getNames, getNotices, getSongs, readLines } from '../../../test/files/readers';

test('the choice between two names on a line is listed as a guess', () => {
  const result = readLines('Kite - The Owls', 'Amber - Drifters');
  expect(getNotices(result, 'guessedColumn')).toEqual([
    { kind: 'guessedColumn', original: 'Kite…', field: 'name' },
  ]);
});

test('a header that starts with the artist makes the second field the name', () => {
  const songs = getSongs(readLines('Artist - Song - BPM', 'The Owls - Kite - 96'));
  expect(songs).toMatchObject([{ name: 'Kite', bpm: 96, notes: 'The Owls' }]);
});

test('a first field that repeats is the artist', () => {
  const result = readLines('The Owls - Kite', 'The Owls - Amber', 'The Owls - Jig', 'Far Shore');
  expect(getNames(result)).toEqual(['Kite', 'Amber', 'Jig', 'Far Shore']);
});

test('a song that is played twice is not an artist', () => {
  const result = readLines('Kite - acoustic', 'Amber - slow', 'Kite - reprise');
  expect(getNames(result)).toEqual(['Kite', 'Amber', 'Kite']);
});

test('"Medley" is not an artist', () => {
  const result = readLines('Medley - soul', 'Medley - disco', 'Medley - ska', 'Kite - The Owls');
  expect(getNames(result)).toEqual(['Medley', 'Medley', 'Medley', 'Kite']);
});
