import { expect, test } from 'vitest';

import { getNames, getSongs, readLines } from '../../../test/files/readers';

const NAMES = ['Kite', 'Amber', 'Jig'];

test.each([' F#m', ' in G', ' SOL', ' 3:45', ' 3min45', ' (1994)', '.mp3', ' by The Owls'])(
  '%j after every name moves to the notes',
  (suffix) => {
    const songs = getSongs(readLines(...NAMES.map((name) => name + suffix)));
    expect(songs).toMatchObject(NAMES.map((name) => ({ name, notes: suffix.trim() })));
  },
);

test('a suffix that only some names have stays in the name', () => {
  const names = ['Plan B', 'Canon in D', 'Bajo el Sol', 'Down by the Weir', ...NAMES];
  expect(getNames(readLines(...names))).toEqual(names);
});
