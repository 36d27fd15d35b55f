import { expect, test } from 'vitest';

import { NO_CALLS, resolveSongQueue } from './songQueue';

function createSongs(songCount) {
  return Array.from({ length: songCount }, (_, index) => ({
    id: `song-${index}`,
    setlistId: 'set',
  }));
}

function createLibrary(songs, activeSongId) {
  return { setlists: [{ id: 'set', name: 'Set', songs }], activeSetlistId: 'set', activeSongId };
}

test('an empty setlist has no current, next or previous song', () => {
  expect(resolveSongQueue(createLibrary([], null), NO_CALLS)).toMatchObject({
    currentSong: null,
    nextSong: null,
    previousSong: null,
    songNumber: 0,
  });
});

test('a call to a deleted song is ignored', () => {
  const songs = createSongs(2);
  const reference = { setlistId: 'set', id: 'deleted' };
  const calls = { current: reference, next: reference, returnsToActiveSong: true };
  expect(resolveSongQueue(createLibrary(songs, 'song-0'), calls)).toMatchObject({
    currentSong: songs[0],
    nextSong: songs[1],
  });
});

test('moving through a setlist reads as few songs at 1,000 songs as at 40', () => {
  function countReads(songCount) {
    let readCount = 0;
    const songs = new Proxy(createSongs(songCount), {
      get(target, key) {
        readCount += 1;
        return target[key];
      },
    });
    resolveSongQueue(createLibrary(songs, 'song-0'), NO_CALLS);
    readCount = 0;
    resolveSongQueue(createLibrary(songs, `song-${songCount - 2}`), NO_CALLS);
    return readCount;
  }
  expect(countReads(1000)).toBe(countReads(40));
});
