import { describe, expect, test } from 'vitest';

import { createSongs, flushPromises, launchDevice } from '../../../test/dataStores';
import { createFakeStorage } from '../../../test/fakes/storage';

async function launchWithSetlist() {
  const device = await launchDevice();
  const { id, songs } = device.addSetlist('Gig', createSongs('A', 'B'));
  await flushPromises();
  return { device, id, songs };
}

describe('two tabs', () => {
  test('an edit in one tab appears in the other, which writes nothing back', async () => {
    const { device, id, songs } = await launchWithSetlist();
    const otherTab = await device.openTab();
    device.library.updateSong(id, songs[0].id, { name: 'A2' });
    await flushPromises();
    expect(otherTab.getSongNames()).toEqual({ Gig: ['A2', 'B'] });
    expect(otherTab.library.changeOrigin).toBe('external');
    expect(otherTab.services.storage.writtenKeys).toEqual([]);
  });

  test('simultaneous edits to one setlist are both kept', async () => {
    const { device, id, songs } = await launchWithSetlist();
    const otherTab = await device.openTab();
    device.library.updateSong(id, songs[0].id, { name: 'A2' });
    otherTab.library.moveSong(id, songs[1].id, 0);
    for (const instance of [await device.relaunch(), device, otherTab])
      expect(instance.getSongNames()).toEqual({ Gig: ['B', 'A2'] });
  });

  test('a tab that missed storage events does not overwrite the other', async () => {
    const { device, id, songs } = await launchWithSetlist();
    const suspendedTab = await device.relaunch({
      storage: createFakeStorage(device.services.storage.items),
    });
    device.library.deleteSong(id, songs[0].id);
    await flushPromises();
    suspendedTab.library.addSongs(id, createSongs('C'));
    expect((await device.relaunch()).getSongNames()).toEqual({ Gig: ['B', 'C'] });
  });

  test('the other tab does not bring back erased items', async () => {
    const { device, id, songs } = await launchWithSetlist();
    device.library.deleteSong(id, songs[0].id);
    await device.openTab();
    device.library.eraseDeletedItems();
    expect((await device.relaunch()).library.listDeletedItems()).toEqual([]);
  });

  test('a newer format from another tab is not overwritten, and the edit is still saved', async () => {
    const { device, id } = await launchWithSetlist();
    device.services.storage.items.set(`setlist:${id}`, '{"version":2}');
    device.library.addSongs(id, createSongs('C'));
    const relaunched = await device.relaunch();
    expect(relaunched.services.storage.items.get(`setlist:${id}`)).toBe('{"version":2}');
    expect(relaunched.getSongNames()).toEqual({ Gig: ['A', 'B', 'C'] });
  });
});

describe('temporary read errors', () => {
  test('a launch that can read nothing reports it and loses nothing', async () => {
    const { device } = await launchWithSetlist();
    const storage = createFakeStorage(device.services.storage.items);
    storage.faults.failsReads = true;
    const failedLaunch = await device.relaunch({ storage });
    expect(failedLaunch.storage.unreadableKeys).toContain('setlist:');

    storage.faults.failsReads = false;
    failedLaunch.addSetlist('Wedding');
    expect((await failedLaunch.relaunch()).getSongNames()).toEqual({
      Gig: ['A', 'B'],
      Wedding: [],
    });
  });

  test('a fallback copy is merged into a key that is readable again', async () => {
    const { device, id, songs } = await launchWithSetlist();
    const copy = await device.relaunch();
    device.library.updateSong(id, songs[0].id, { name: 'A2' });
    copy.library.updateSong(id, songs[1].id, { name: 'B2' });
    await flushPromises();
    const key = `setlist:${id}`;
    device.services.storage.items.set(`${key}#`, copy.services.storage.items.get(key));

    const relaunched = await (await device.relaunch()).relaunch();
    expect(relaunched.getSongNames()).toEqual({ Gig: ['A2', 'B2'] });
    expect([...relaunched.services.storage.items.keys()]).toEqual([key]);
  });
});
