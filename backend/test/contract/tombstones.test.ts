import { DEFAULT_SONG_CONTENT } from '@steady-set/core/setlist/song';
import { beforeEach, expect, test } from 'vitest';

import { DAY_MS } from '../../src/accounts/rules';
import { createSetlist, createSong, createTimestamp, signIn } from '../support/requests';
import { describeBackends } from './backends';

const DELETION = { deleted: true, updatedAt: createTimestamp(5) };

describeBackends((server) => {
  let session;
  beforeEach(async () => {
    session = await signIn(server);
  });

  async function runCleanupAfter(dayCount) {
    server.clock.advance(dayCount * DAY_MS);
    await server.backend.deleteExpiredData();
  }

  test("a tombstone keeps its content for 30 days by the server's clock", async () => {
    await session.sync({ songs: [createSong(DELETION)] });

    await runCleanupAfter(29);

    expect((await session.sync()).songs).toMatchObject([{ name: 'Opener' }]);
  });

  test('after 30 days a tombstone has its id and deletion time but no content', async () => {
    await session.sync({ songs: [createSong({ ...DELETION, notes: 'Private', bpm: 77 })] });

    await runCleanupAfter(30);

    expect((await session.sync()).songs).toMatchObject([
      { id: 'song-1', ...DELETION, ...DEFAULT_SONG_CONTENT },
    ]);
  });

  test('a device that was away for 40 days does not bring a deleted song back', async () => {
    await session.sync({ songs: [createSong(DELETION)] });
    await runCleanupAfter(40);

    const reply = await session.sync({ songs: [createSong()] });

    expect(reply.songs).toMatchObject([{ deleted: true, name: '' }]);
  });

  test('uploading a tombstone again does not extend its 30 days', async () => {
    await session.sync({ songs: [createSong(DELETION)] });
    await runCleanupAfter(30);
    await session.sync({ songs: [createSong(DELETION)] });

    await runCleanupAfter(0);

    expect((await session.sync()).songs).toMatchObject([{ name: '' }]);
  });

  test('a restored song is not erased', async () => {
    await session.sync({ songs: [createSong(DELETION)] });
    await session.sync({ songs: [createSong({ updatedAt: createTimestamp(6) })] });

    await runCleanupAfter(40);

    expect((await session.sync()).songs).toMatchObject([{ deleted: false, name: 'Opener' }]);
  });

  test('a deleted setlist keeps its name while it has a live song', async () => {
    await session.sync({ setlists: [createSetlist(DELETION)], songs: [createSong()] });

    await runCleanupAfter(40);

    expect((await session.sync()).setlists).toMatchObject([{ name: 'Friday' }]);
  });

  test('a deleted setlist without a live song loses its name after 30 days', async () => {
    await session.sync({ setlists: [createSetlist(DELETION)], songs: [createSong(DELETION)] });

    await runCleanupAfter(30);

    expect((await session.sync()).setlists).toEqual([createSetlist({ ...DELETION, name: '' })]);
  });
});
