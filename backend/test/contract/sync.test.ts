import { DEFAULT_SECTION } from '@steady-set/core/setlist/section';
import { createSongContent, DEFAULT_SONG_CONTENT } from '@steady-set/core/setlist/song';
import { beforeEach, expect, test } from 'vitest';

import { DAY_MS } from '../../src/accounts/rules';
import {
  createSetlist,
  createSong,
  createSongs,
  createTimestamp,
  signIn,
} from '../support/requests';
import { describeBackends } from './backends';

describeBackends((server) => {
  let session;
  beforeEach(async () => {
    session = await signIn(server);
  });

  /** Uploads each version in a request of its own and returns the stored song. */
  async function uploadVersions(...songs) {
    for (const song of songs) await session.sync({ songs: [song] });
    return (await session.sync()).songs[0];
  }

  async function downloadPages(since = null) {
    const page = await session.sync({ since });
    return page.hasMore ? [page, ...(await downloadPages(page.since))] : [page];
  }

  test('every field of a setlist and a song is returned as it was sent', async () => {
    const content = createSongContent({
      name: 'Perché 🥁',
      signature: '7/8',
      grouping: [2, 2, 3],
      clickVolume: 0.35,
      notes: `Line one\n"Two"; drop table records; \\`,
      sections: [{ ...DEFAULT_SECTION, name: 'Verse', bpm: 90 }],
    });
    const song = createSong({ ...content, positionUpdatedAt: createTimestamp(2) });

    const reply = await session.sync({ setlists: [createSetlist()], songs: [song] });

    expect(reply).toEqual({
      since: expect.any(String),
      hasMore: false,
      setlists: [createSetlist()],
      songs: [song],
    });
  });

  test('missing fields take defaults on insert', async () => {
    const song = await uploadVersions(createSong());

    expect(song).toMatchObject({ ...DEFAULT_SONG_CONTENT, name: 'Opener' });
  });

  test('missing fields keep their stored values on update', async () => {
    const song = await uploadVersions(
      createSong({ notes: 'Brushes' }),
      createSong({ bpm: 90, updatedAt: createTimestamp(2) }),
    );

    expect(song).toMatchObject({ notes: 'Brushes', bpm: 90 });
  });

  test('an older edit that arrives last loses', async () => {
    const song = await uploadVersions(
      createSong({ bpm: 90, updatedAt: createTimestamp(2) }),
      createSong({ bpm: 140, updatedAt: createTimestamp(1) }),
    );

    expect(song.bpm).toBe(90);
  });

  test('a later reorder keeps an earlier edit', async () => {
    const song = await uploadVersions(
      createSong({ bpm: 90, updatedAt: createTimestamp(2), positionUpdatedAt: createTimestamp(1) }),
      createSong({ bpm: 140, position: 5, positionUpdatedAt: createTimestamp(3) }),
    );

    expect(song).toMatchObject({ bpm: 90, position: 5 });
  });

  test('a received song that is returned with a new position and updatedAt moves', async () => {
    const receivedSong = await uploadVersions(createSong({ position: 2 }));

    const song = await uploadVersions({
      ...receivedSong,
      position: 0,
      updatedAt: createTimestamp(2),
    });

    expect(song.position).toBe(0);
  });

  test('optional fields are cleared by false, an empty list and null', async () => {
    const song = await uploadVersions(
      createSong({ segue: true, sections: [{ name: 'Verse' }], countInBars: 2 }),
      createSong({ segue: false, sections: [], countInBars: null, updatedAt: createTimestamp(2) }),
    );

    expect(song).toMatchObject({ segue: false, sections: [], countInBars: 0 });
  });

  test('an update needs no setlistId', async () => {
    const tombstone = { id: 'song-1', deleted: true, updatedAt: createTimestamp(2) };

    const song = await uploadVersions(createSong(), tombstone);

    expect(song).toMatchObject({ setlistId: 'setlist-1', deleted: true });
  });

  test.each([
    ['setlistId', { id: 'song-2', updatedAt: createTimestamp(1) }],
    ['updatedAt', createSong({ id: 'song-2', updatedAt: 'yesterday' })],
  ])('a new song without a usable %s refuses the whole request', async (fieldName, song) => {
    await expect(session.sync({ songs: [createSong(), song] })).rejects.toMatchObject({
      code: 'invalidRequest',
      message: expect.stringContaining(fieldName),
    });
    expect((await session.sync()).songs).toEqual([]);
  });

  test('the same id twice in one request is merged', async () => {
    const songs = [
      createSong({ bpm: 90 }),
      createSong({ bpm: 140, updatedAt: createTimestamp(2) }),
    ];

    expect((await session.sync({ songs })).songs).toMatchObject([{ bpm: 140 }]);
  });

  test('unstorable text and out-of-range numbers are corrected', async () => {
    const song = await uploadVersions(
      createSong({ name: 'A\u0000B\ud800', bpm: 1e9, position: 1e18 }),
    );

    expect(song).toMatchObject({ name: 'AB', bpm: 300, position: 2 ** 31 - 1 });
  });

  test.each([
    ['0000-01-01T00:00:00Z', '1970-01-01T00:00:00.000Z'],
    ['+010000-01-01T00:00:00Z', '9000-01-01T00:00:00.000Z'],
  ])('the timestamp %s is stored as %s', async (updatedAt, expected) => {
    await session.sync({ since: updatedAt, songs: [createSong({ updatedAt })] });

    expect((await session.sync()).songs).toMatchObject([{ updatedAt: expected }]);
  });

  test('a reply holds only the changes after since', async () => {
    const { since } = await session.sync({ songs: [createSong()] });
    await session.sync({ songs: [createSong({ id: 'song-2' })] });

    expect((await session.sync({ since })).songs).toMatchObject([{ id: 'song-2' }]);
  });

  test('a repeated upload is not a change', async () => {
    const records = { setlists: [createSetlist()], songs: [createSong()] };
    const { since } = await session.sync(records);

    const reply = await session.sync({ ...records, since });

    expect(reply).toEqual({ since, hasMore: false, setlists: [], songs: [] });
  });

  test("a change is delivered after the server's clock moves back", async () => {
    const { since } = await session.sync({ songs: [createSong()] });
    server.clock.advance(-DAY_MS);
    await session.sync({ songs: [createSong({ id: 'song-2' })] });

    expect((await session.sync({ since })).songs).toMatchObject([{ id: 'song-2' }]);
  });

  test('pages deliver each record once', async () => {
    const songs = createSongs(600);
    await session.sync({ songs });

    const pages = await downloadPages();

    expect(pages).toHaveLength(6);
    expect(pages.flatMap((page) => page.songs)).toMatchObject(songs);
  });

  test('large songs make shorter pages', async () => {
    await session.sync({ songs: createSongs(200, { notes: 'x'.repeat(2000) }) });

    const pageLengths = (await downloadPages()).map((page) => JSON.stringify(page).length);

    expect(Math.max(...pageLengths)).toBeLessThan(256 * 1024);
  });

  test('an edit made between two pages is delivered', async () => {
    const firstPage = await session.sync({ songs: createSongs(150) });
    await session.sync({ songs: [createSong({ bpm: 77, updatedAt: createTimestamp(2) })] });

    const [secondPage] = await downloadPages(firstPage.since);

    expect(secondPage.songs.at(-1)).toMatchObject({ id: 'song-1', bpm: 77 });
  });

  test('a request with more than 12,000 records is refused whole', async () => {
    const request = { setlists: [createSetlist()], songs: createSongs(12_000) };

    await expect(session.sync(request)).rejects.toMatchObject({ code: 'requestTooLarge' });
    expect(await session.sync()).toMatchObject({ setlists: [], songs: [] });
  });
});
