import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';

import { createSongs, DAY_MS, FAKE_TIMEOUTS, flushPromises } from '../../../test/dataStores';
import { createSyncFixture, syncChanges } from '../../../test/syncFixture';

beforeEach(() => void vi.useFakeTimers(FAKE_TIMEOUTS));
afterEach(() => void vi.useRealTimers());

async function expectAfterSync({ phone, tablet }, expectedSongNames) {
  await syncChanges(phone, tablet, phone, tablet, phone);
  expect(phone.getSongNames()).toEqual(expectedSongNames);
  expect(tablet.getSongNames()).toEqual(expectedSongNames);
}

describe('edits', () => {
  test('a later reorder keeps an edit from another device', async () => {
    const { phone, tablet, clock, id, songs } = await createSyncFixture();
    phone.library.updateSong(id, songs[0].id, { name: 'A2' });
    clock.advance(1000);
    tablet.library.moveSong(id, songs[2].id, 0);
    await expectAfterSync({ phone, tablet }, { Gig: ['C', 'A2', 'B'] });
  });

  test('a later deletion and addition keep a reorder from another device', async () => {
    const { phone, tablet, clock, id, songs } = await createSyncFixture();
    phone.library.moveSong(id, songs[2].id, 0);
    clock.advance(1000);
    tablet.library.deleteSong(id, songs[0].id);
    tablet.library.addSongs(id, createSongs('D'));
    await expectAfterSync({ phone, tablet }, { Gig: ['C', 'B', 'D'] });
  });

  test('an edit and a reorder win although the clock is a year behind', async () => {
    const { phone, tablet, clock, id, songs } = await createSyncFixture();
    clock.advance(-365 * DAY_MS);
    tablet.library.updateSong(id, songs[0].id, { name: 'A2' });
    tablet.library.moveSong(id, songs[2].id, 0);
    await expectAfterSync({ phone, tablet }, { Gig: ['C', 'A2', 'B'] });
  });

  test('an edit made during a sync is sent by the next one', async () => {
    const { phone, tablet, id, songs, holdNextReply } = await createSyncFixture();
    phone.library.updateSong(id, songs[0].id, { name: 'A2' });
    const deliverReply = holdNextReply();
    await syncChanges(phone);
    phone.library.updateSong(id, songs[0].id, { name: 'A3' });
    await deliverReply();
    await vi.advanceTimersByTimeAsync(10_000);
    await syncChanges(tablet);
    expect(tablet.getSongNames()).toEqual({ Gig: ['A3', 'B', 'C'] });
  });

  test('clearing optional fields syncs like setting them', async () => {
    const { phone, tablet, id, songs } = await createSyncFixture();
    for (const patch of [
      { segue: true, countInBars: 2, sections: [{ name: 'Verse', bars: 4 }] },
      { segue: false, countInBars: 0, sections: [] },
    ]) {
      phone.library.updateSong(id, songs[0].id, patch);
      await syncChanges(phone, tablet);
      expect(tablet.library.setlists[0].songs[0]).toMatchObject(patch);
    }
  });
});

describe('active song', () => {
  test('each device keeps its own through a reorder', async () => {
    const { phone, tablet, id, songs } = await createSyncFixture();
    phone.library.activateSong(id, songs[1].id);
    tablet.library.activateSong(id, songs[2].id);
    tablet.library.moveSong(id, songs[1].id, 0);
    await syncChanges(tablet, phone, tablet);
    expect(phone.library.activeSongId).toBe(songs[1].id);
    expect(tablet.library.activeSongId).toBe(songs[2].id);
  });

  test('its deletion on another device selects the following song', async () => {
    const { phone, tablet, id, songs } = await createSyncFixture();
    phone.library.activateSong(id, songs[1].id);
    tablet.library.deleteSong(id, songs[1].id);
    await syncChanges(tablet, phone);
    expect(phone.library).toMatchObject({ activeSongId: songs[2].id, changeOrigin: 'external' });
  });
});

describe('replaced versions', () => {
  async function createConflict() {
    const fixture = await createSyncFixture();
    const { phone, tablet, clock, id, songs } = fixture;
    phone.library.updateSong(id, songs[0].id, { name: 'Earlier' });
    clock.advance(1000);
    tablet.library.updateSong(id, songs[0].id, { name: 'Later' });
    await expectAfterSync(fixture, { Gig: ['Later', 'B', 'C'] });
    return fixture;
  }

  test('the earlier edit stays on its device until the 30th day', async () => {
    const { phone, clock, id, songs } = await createConflict();
    clock.advance(29.5 * DAY_MS);
    const { library } = await phone.relaunch();
    expect(library.listReplacedVersions(id, songs[0].id)).toMatchObject([
      { song: { name: 'Earlier' } },
    ]);
  });

  test('the earlier edit leaves storage after 30 days', async () => {
    const { phone, clock, id } = await createConflict();
    clock.advance(31 * DAY_MS);
    const { services } = await phone.relaunch();
    await flushPromises();
    expect(services.storage.items.get(`setlist:${id}`)).not.toContain('Earlier');
  });

  test('a reorder replaces no version', async () => {
    const { phone, tablet, id, songs } = await createSyncFixture();
    tablet.library.moveSong(id, songs[0].id, 2);
    await syncChanges(tablet, phone);
    expect(phone.library.listReplacedVersions(id, songs[0].id)).toEqual([]);
  });
});

describe('deletions', () => {
  test('a deleted setlist can be restored on another device', async () => {
    const { phone, tablet, id } = await createSyncFixture();
    phone.library.deleteSetlist(id);
    await expectAfterSync({ phone, tablet }, {});
    tablet.library.restoreDeletedItem(tablet.library.listDeletedItems()[0]);
    await expectAfterSync({ phone, tablet }, { Gig: ['A', 'B', 'C'] });
  });

  test('a deleted setlist returns with a song that another device added', async () => {
    const { phone, tablet, clock, id } = await createSyncFixture();
    tablet.library.addSongs(id, createSongs('D'));
    clock.advance(1000);
    phone.library.deleteSetlist(id);
    await expectAfterSync({ phone, tablet }, { Gig: ['D'] });
  });

  test('a device that was away for 40 days does not bring back a deleted song', async () => {
    const { phone, tablet, server, clock, id, songs } = await createSyncFixture();
    phone.library.deleteSong(id, songs[0].id);
    await syncChanges(phone);
    clock.advance(40 * DAY_MS);
    await server.deleteExpiredData();
    await tablet.account.syncNow();
    await expectAfterSync({ phone, tablet }, { Gig: ['B', 'C'] });
  });

  test('a setlist that returns after the server erased its name gets the name back', async () => {
    const { phone, tablet, server, clock, id } = await createSyncFixture();
    phone.library.deleteSetlist(id);
    await syncChanges(phone);
    clock.advance(40 * DAY_MS);
    await server.deleteExpiredData();
    tablet.library.addSongs(id, createSongs('D'));
    await expectAfterSync({ phone: await phone.relaunch(), tablet }, { Gig: ['D'] });
  });

  test('a setlist that returns after this device erased its name gets the name back', async () => {
    const { phone, tablet, clock, id } = await createSyncFixture();
    phone.library.deleteSetlist(id);
    tablet.library.addSongs(id, createSongs('D'));
    await syncChanges(phone, tablet);
    clock.advance(40 * DAY_MS);
    await expectAfterSync({ phone: await phone.relaunch(), tablet }, { Gig: ['D'] });
  });

  test('a song that is sent after the server erased its setlist brings the name with it', async () => {
    const { phone, tablet, server, clock, id, holdNextReply } = await createSyncFixture();
    phone.library.deleteSetlist(id);
    await syncChanges(phone);
    const deliverDeletion = holdNextReply();
    await syncChanges(tablet);
    tablet.library.addSongs(id, createSongs('D'));
    await deliverDeletion();
    clock.advance(40 * DAY_MS);
    await server.deleteExpiredData();
    await expectAfterSync({ phone: await phone.relaunch(), tablet }, { Gig: ['D'] });
  });

  test('erasing deleted items erases them on other devices', async () => {
    const { phone, tablet, id } = await createSyncFixture();
    phone.library.deleteSetlist(id);
    await syncChanges(phone, tablet);
    phone.library.eraseDeletedItems();
    await syncChanges(phone, tablet);
    expect(tablet.library.listDeletedItems()).toEqual([]);
  });
});
