import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { eraseSongContent, mergeSetlist, mergeSong } from './merge';

const [EARLY, MIDDLE, LATE] = [1, 2, 3].map((day) => `2027-01-0${day}T00:00:00.000Z`);

function createSong(fields) {
  return mergeSong(undefined, {
    id: 'song',
    setlistId: 'setlist',
    position: 0,
    positionUpdatedAt: EARLY,
    name: 'Opener',
    updatedAt: EARLY,
    ...fields,
  });
}

// Few distinct values, so that ties are frequent.
const timestampArbitrary = fc.constantFrom(EARLY, MIDDLE);
const VERSION_ARBITRARIES = {
  name: fc.constantFrom('', 'A', 'B'),
  deleted: fc.boolean(),
  updatedAt: timestampArbitrary,
};
const setlistArbitrary = fc
  .record(VERSION_ARBITRARIES)
  .map((fields) => ({ id: 'setlist', ...fields }));
const songArbitrary = fc
  .record({
    ...VERSION_ARBITRARIES,
    signature: fc.constantFrom('4/4', '6/8'),
    tempoNotSet: fc.boolean(),
    position: fc.nat(2),
    positionUpdatedAt: timestampArbitrary,
  })
  .map(createSong);

const untiedSongArbitrary = songArbitrary.map((song) => ({
  ...song,
  positionUpdatedAt: [MIDDLE, LATE, EARLY][song.position],
}));

describe.each([
  ['mergeSong', mergeSong, songArbitrary, untiedSongArbitrary],
  ['mergeSetlist', mergeSetlist, setlistArbitrary, setlistArbitrary],
])('%s', (_name, mergeRecords, recordArbitrary, untiedArbitrary) => {
  const assertProperty = (predicate, arbitrary = recordArbitrary) =>
    fc.assert(fc.property(arbitrary, arbitrary, arbitrary, predicate), { seed: 1, numRuns: 500 });

  test('is commutative', () => {
    assertProperty((first, second) => {
      expect(mergeRecords(first, second)).toEqual(mergeRecords(second, first));
    });
  });

  test('is associative unless two positions share a timestamp', () => {
    assertProperty((first, second, third) => {
      expect(mergeRecords(mergeRecords(first, second), third)).toEqual(
        mergeRecords(first, mergeRecords(second, third)),
      );
    }, untiedArbitrary);
  });

  test('brings three devices to the same record through a server', () => {
    assertProperty((...records) => {
      const serverRecord = records.reduce((stored, record) => mergeRecords(stored, record));

      for (const record of records)
        expect(mergeRecords(record, serverRecord)).toEqual(serverRecord);
    });
  });

  test('returns the stored record itself for an equal copy', () => {
    assertProperty((record) => {
      expect(mergeRecords(record, structuredClone(record))).toBe(record);
    });
  });
});

test('an edit and a later reorder both survive', () => {
  const edited = createSong({ bpm: 90, updatedAt: MIDDLE });
  const reordered = createSong({ position: 4, positionUpdatedAt: LATE });

  expect(mergeSong(edited, reordered)).toMatchObject({ bpm: 90, position: 4 });
});

test('a later reorder does not undo a deletion', () => {
  const tombstone = createSong({ deleted: true, updatedAt: MIDDLE });
  const reordered = createSong({ position: 4, positionUpdatedAt: LATE });

  expect(mergeSong(tombstone, reordered).deleted).toBe(true);
});

test('on equal timestamps an edit beats a deletion', () => {
  expect(mergeSong(createSong({ deleted: true }), createSong()).deleted).toBe(false);
});

test('a tombstone that one device erased early keeps its content elsewhere', () => {
  const tombstone = createSong({ deleted: true, bpm: 100 });

  expect(mergeSong(tombstone, eraseSongContent(tombstone))).toBe(tombstone);
});

describe('a partial update', () => {
  const stored = createSong({ position: 3, notes: 'Brushes', subdivision: 4 });
  const update = { id: 'song', setlistId: 'setlist', updatedAt: LATE };

  test('keeps the fields that it omits', () => {
    expect(mergeSong(stored, { ...update, bpm: 90 })).toEqual({
      ...stored,
      bpm: 90,
      updatedAt: LATE,
    });
  });

  test.each([
    [120, true],
    [90, false],
  ])('with bpm %d leaves tempoNotSet %s', (bpm, expected) => {
    const song = createSong({ bpm: 120, tempoNotSet: true });

    expect(mergeSong(song, { ...update, bpm }).tempoNotSet).toBe(expected);
  });

  test('dates its position from updatedAt', () => {
    expect(mergeSong(stored, { ...update, position: 1 })).toMatchObject({
      position: 1,
      positionUpdatedAt: LATE,
    });
  });

  test('adapts the stored fields to a new signature', () => {
    expect(mergeSong(stored, { ...update, signature: '7/8' })).toMatchObject({
      subdivision: 2,
      pattern: { stepsPerBar: 14 },
    });
  });

  test('cannot move the song to another setlist', () => {
    expect(mergeSong(stored, { ...update, setlistId: 'other' }).setlistId).toBe('setlist');
  });
});
