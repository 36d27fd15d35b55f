import { MAX_LIBRARY_SONG_COUNT, MAX_SETLIST_COUNT } from '@steady-set/core/library/limits';
import { MAX_SONGS_PER_SETLIST } from '@steady-set/core/setlist/records';
import { expect, test } from 'vitest';

import { createNumberedSongs, createSongs, launchDevice } from '../../../test/dataStores';

const LONG_NOTES = '鼓'.repeat(2000);
/** Safari allows 5 MB and can count two bytes for each character. */
const SMALLEST_BROWSER_QUOTA = 2_500_000;

const repeatSetlist = (setlistCount, songs) => Array(setlistCount).fill({ name: 'Gig', songs });

test('songs past the limit of a setlist are refused together', async () => {
  const device = await launchDevice();
  const { id } = device.addSetlist('Gig', createNumberedSongs(MAX_SONGS_PER_SETLIST - 1));
  expect(device.library.addSongs(id, createSongs('A', 'B')).error).toBe('tooManySongs');
  expect(device.library.addSongs(id, createSongs('A')).ok).toBe(true);
});

test('a setlist past 1 MB of UTF-8 is refused together with the setlists beside it', async () => {
  const device = await launchDevice();
  const result = device.library.addSetlists([
    { name: 'Small', songs: [] },
    { name: 'Large', songs: createNumberedSongs(180, { notes: LONG_NOTES }) },
  ]);
  await device.storage.flushWrites();
  expect(result.error).toBe('setlistTooLarge');
  expect(device.services.storage.writtenKeys).toEqual([]);
});

test.each([
  ['setlists', MAX_SETLIST_COUNT, []],
  ['songs', MAX_LIBRARY_SONG_COUNT / 1000, createNumberedSongs(1000)],
  ['bytes', 20, createNumberedSongs(168, { notes: LONG_NOTES })],
])(
  'a library at its limit of %s accepts a setlist only after a deletion',
  async (_unit, setlistCount, songs) => {
    const device = await launchDevice();
    const [firstId] = device.library.addSetlists(repeatSetlist(setlistCount, songs)).value;
    expect(device.library.addSetlists(repeatSetlist(1, songs)).error).toBe('libraryFull');
    device.library.deleteSetlist(firstId);
    expect(device.library.addSetlists(repeatSetlist(1, songs)).ok).toBe(true);
  },
);

test('100 setlists of 40 songs with patterns and notes fit the smallest browser quota', async () => {
  const device = await launchDevice();
  device.services.storage.faults.quota = SMALLEST_BROWSER_QUOTA;
  const steps = Array(16).fill(true);
  const pattern = { stepsPerBar: 16, kick: steps, snare: steps, hihat: steps };
  const songs = createNumberedSongs(40, { bpm: 133, pattern, notes: 'x'.repeat(200) });
  expect(device.library.addSetlists(repeatSetlist(100, songs)).ok).toBe(true);
  expect(await device.storage.flushWrites()).toBe(true);
});
