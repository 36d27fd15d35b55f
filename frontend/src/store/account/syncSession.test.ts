import { BackendError } from '@steady-set/core/sync/backend';
import { MAX_RECORDS_PER_PAGE } from '@steady-set/core/sync/limits';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';

import { createMemoryBackend } from '../../../../dev/memoryBackend';
import { createNumberedSongs, FAKE_TIMEOUTS, flushPromises } from '../../../test/dataStores';
import { createFakeClock } from '../../../test/fakes/clock';
import { createSyncFixture, EMAIL, syncChanges } from '../../../test/syncFixture';

const FULL_DOWNLOAD = { since: null, setlists: [], songs: [] };

beforeEach(() => void vi.useFakeTimers(FAKE_TIMEOUTS));
afterEach(() => void vi.useRealTimers());

describe('cost', () => {
  test('one edit sends one record and rewrites one setlist on the other device', async () => {
    const { phone, tablet, backend, getRequests, id, songs } = await createSyncFixture();
    phone.addSetlist('Wedding', createNumberedSongs(40));
    await syncChanges(phone, tablet);
    backend.sync.mockClear();
    tablet.services.storage.writtenKeys.length = 0;

    phone.library.updateSong(id, songs[0].id, { bpm: 90 });
    await syncChanges(phone, tablet);
    expect(getRequests()).toMatchObject([
      { setlists: [], songs: [{ bpm: 90 }] },
      { setlists: [], songs: [] },
    ]);
    expect(new Set(tablet.services.storage.writtenKeys)).toEqual(
      new Set([`setlist:${id}`, 'account']),
    );
  });

  test('a full exchange that brings nothing new keeps the identity of the setlists', async () => {
    const { phone } = await createSyncFixture();
    const { setlists } = phone.library;
    await phone.account.syncNow();
    expect(phone.library.setlists).toBe(setlists);
  });

  test.each(['unauthorized', 'noConnection'])(
    'a full exchange that fails with %s writes nothing',
    async (code) => {
      const { phone, backend } = await createSyncFixture();
      phone.services.storage.writtenKeys.length = 0;
      backend.setFailure(code);
      await phone.account.syncNow();
      expect(phone.services.storage.writtenKeys).toEqual([]);
    },
  );
});

describe('paging', () => {
  test('an interrupted upload continues with the pages that were not acknowledged', async () => {
    const { phone, tablet, server, backend, getRequests } = await createSyncFixture();
    const setlist = phone.addSetlist('Wedding', createNumberedSongs(2 * MAX_RECORDS_PER_PAGE));
    backend.sync
      .mockImplementationOnce(server.sync)
      .mockRejectedValueOnce(new BackendError('noConnection'));
    await syncChanges(phone);
    backend.sync.mockClear();

    await phone.relaunch();
    await flushPromises();
    expect(getRequests().map((request) => request.songs.length)).toEqual([MAX_RECORDS_PER_PAGE, 1]);
    await syncChanges(tablet);
    expect(tablet.library.setlists[1]).toEqual(setlist);
  });

  test.each([0, 1, 2, 3, 4, 5])(
    'a download cut off after %i writes completes at the next launch',
    async (writeCount) => {
      const { phone, tablet } = await createSyncFixture({ pageSize: 2 });
      phone.addSetlist('Wedding', createNumberedSongs(5));
      tablet.services.storage.faults.remainingWriteCount = writeCount;
      await syncChanges(phone, tablet);
      const relaunched = await tablet.relaunch();
      await flushPromises();
      expect(relaunched.library.setlists).toEqual(phone.library.setlists);
    },
  );

  test('the cursor is not saved while storage is too full for the records', async () => {
    const { phone, tablet } = await createSyncFixture();
    phone.addSetlist('Wedding', createNumberedSongs(40));
    tablet.services.storage.faults.quota = 2000;
    await syncChanges(phone, tablet);
    const relaunched = await tablet.relaunch();
    await flushPromises();
    expect(relaunched.library.setlists).toEqual(phone.library.setlists);
  });
});

describe('limits', () => {
  test('a full account is reported and still receives changes', async () => {
    const { phone, tablet, backend, id } = await createSyncFixture();
    tablet.library.renameSetlist(id, 'Renamed');
    await syncChanges(tablet);
    phone.addSetlist('Wedding');
    backend.sync.mockRejectedValueOnce(new BackendError('accountFull'));
    await syncChanges(phone);
    expect(phone.account.syncError).toBe('accountFull');
    expect(Object.keys(phone.getSongNames())).toEqual(['Renamed', 'Wedding']);
  });

  test('a setlist that sync takes past every limit is stored and can be reduced', async () => {
    const { phone, server, id } = await createSyncFixture();
    const songs = Array.from({ length: 1000 }, (_, index) => ({
      id: `remote-${index}`,
      setlistId: id,
      name: 'Remote',
      notes: '鼓'.repeat(1000),
      updatedAt: '2027-03-01T00:00:00Z',
    }));
    await server.sync(server.signIn(EMAIL).token, { ...FULL_DOWNLOAD, songs });
    await syncChanges(phone);
    await phone.account.signOut();

    const relaunched = await phone.relaunch();
    expect(relaunched.library.setlists[0].songs).toHaveLength(1003);
    expect(relaunched.library.updateSong(id, 'remote-0', { notes: '' }).ok).toBe(true);
  });
});

describe('recovery', () => {
  /** Routes later syncs to a server that has the account but none of its records. */
  function restoreEmptyServer(backend, clock) {
    const restored = createMemoryBackend({ clock });
    const { token } = restored.signIn(EMAIL);
    backend.sync.mockImplementation((_token, request) => restored.sync(token, request));
    return async () => (await restored.sync(token, FULL_DOWNLOAD)).songs.map((song) => song.name);
  }

  test('Sync now uploads what a restored server lacks', async () => {
    const { phone, backend, clock } = await createSyncFixture();
    const getServerSongNames = restoreEmptyServer(backend, clock);
    await phone.account.syncNow();
    expect(await getServerSongNames()).toEqual(['A', 'B', 'C']);
  });

  test('a cursor that moves backwards starts a full exchange', async () => {
    const { phone, backend } = await createSyncFixture();
    const getServerSongNames = restoreEmptyServer(backend, createFakeClock(0));
    await syncChanges(phone);
    await vi.runAllTimersAsync();
    expect(await getServerSongNames()).toEqual(['A', 'B', 'C']);
  });

  test('a corrupt setlist is downloaded again at launch and its key stays untouched', async () => {
    const { phone, id } = await createSyncFixture();
    phone.services.storage.items.set(`setlist:${id}`, 'corrupt');
    const recovered = await phone.relaunch();
    await flushPromises();
    await recovered.account.signOut();

    const relaunched = await recovered.relaunch();
    expect(relaunched.getSongNames()).toEqual({ Gig: ['A', 'B', 'C'] });
    expect(relaunched.services.storage.items.get(`setlist:${id}`)).toBe('corrupt');
  });

  test('a partial record from another client keeps the fields that it omits', async () => {
    const { phone, server, id, songs } = await createSyncFixture();
    const update = {
      id: songs[1].id,
      setlistId: id,
      bpm: 90,
      updatedAt: '2028-01-01T01:00:00+01:00',
    };
    await server.sync(server.signIn(EMAIL).token, { ...FULL_DOWNLOAD, songs: [update] });
    await syncChanges(phone);
    expect(phone.library.setlists[0].songs[1]).toMatchObject({ name: 'B', bpm: 90 });
  });
});
