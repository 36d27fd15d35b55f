import { describe, expect, test } from 'vitest';

import { createSongs, DAY_MS, flushPromises, launchDevice } from '../../../test/dataStores';

async function launchWithSetlist() {
  const device = await launchDevice();
  const { id, songs } = device.addSetlist('Gig', createSongs('A', 'B', 'C'));
  device.library.activateSetlist(id);
  await flushPromises();
  device.services.storage.writtenKeys.length = 0;
  return { ...device.services, device, id, songs };
}

describe('edits', () => {
  test('a reorder is one write and survives a relaunch', async () => {
    const { device, id, songs, storage } = await launchWithSetlist();
    device.library.moveSong(id, songs[2].id, 0);
    expect((await device.relaunch()).getSongNames()).toEqual({ Gig: ['C', 'A', 'B'] });
    expect(storage.writtenKeys).toEqual([`setlist:${id}`]);
  });

  test('an edit that changes nothing writes nothing', async () => {
    const { device, id, songs, storage } = await launchWithSetlist();
    device.library.updateSong(id, songs[0].id, { name: 'A' });
    device.library.moveSong(id, songs[0].id, 0);
    device.library.renameSetlist(id, 'Gig');
    await flushPromises();
    expect(storage.writtenKeys).toEqual([]);
  });

  test('values are clamped and cleaned as the server does', async () => {
    const { device, id, songs } = await launchWithSetlist();
    device.library.updateSong(id, songs[0].id, { name: ' In\u0000tro\uD800 ', bpm: 350 });
    expect(device.library.setlists[0].songs[0]).toMatchObject({ name: 'Intro', bpm: 300 });
  });

  test('other setlists and songs keep their identity', async () => {
    const { device, id, songs } = await launchWithSetlist();
    const otherSetlist = device.addSetlist('Wedding', createSongs('D'));
    device.library.updateSong(id, songs[0].id, { bpm: 90 });
    expect(device.library.setlists[1]).toBe(otherSetlist);
    expect(device.library.setlists[0].songs[1]).toBe(songs[1]);
  });

  test('an edit of a deleted song is refused', async () => {
    const { device, id, songs } = await launchWithSetlist();
    device.library.deleteSong(id, songs[0].id);
    expect(device.library.updateSong(id, songs[0].id, { bpm: 90 }).error).toBe('notFound');
  });

  test('setlists are sorted by name, ignoring case and accents and comparing numbers', async () => {
    const device = await launchDevice();
    for (const name of ['Set 10', 'Zoo', 'set 2', 'Été']) device.addSetlist(name);
    expect(Object.keys(device.getSongNames())).toEqual(['Été', 'set 2', 'Set 10', 'Zoo']);
  });
});

describe('selection', () => {
  test('selecting a song writes only the selection', async () => {
    const { device, id, songs, storage } = await launchWithSetlist();
    device.library.activateSong(id, songs[1].id);
    await flushPromises();
    expect(storage.writtenKeys).toEqual(['selection']);
  });

  test('a setlist returns to its last active song, also after a relaunch', async () => {
    const { device, id, songs } = await launchWithSetlist();
    device.library.activateSong(id, songs[1].id);
    device.library.activateSetlist(device.addSetlist('Wedding').id);
    const relaunched = await device.relaunch();
    relaunched.library.activateSetlist(id);
    expect(relaunched.library.activeSongId).toBe(songs[1].id);
  });

  test('the following song is active after a crash between a deletion and its selection', async () => {
    const { device, id, songs, storage } = await launchWithSetlist();
    device.library.activateSong(id, songs[1].id);
    await flushPromises();
    const selectionText = storage.items.get('selection');
    device.library.deleteSong(id, songs[1].id);
    await flushPromises();
    storage.items.set('selection', selectionText);
    expect((await device.relaunch()).library.activeSongId).toBe(songs[2].id);
  });

  test('deleting the active setlist clears the selection', async () => {
    const { device, id } = await launchWithSetlist();
    device.library.deleteSetlist(id);
    expect(device.library).toMatchObject({ activeSetlistId: null, activeSongId: null });
  });
});

describe('deleted items', () => {
  test('a restored song returns to its position', async () => {
    const { device, id, songs } = await launchWithSetlist();
    device.library.deleteSong(id, songs[1].id);
    device.library.restoreDeletedItem(device.library.listDeletedItems()[0]);
    expect(device.getSongNames()).toEqual({ Gig: ['A', 'B', 'C'] });
  });

  test('a restored setlist does not bring back a song that was deleted earlier', async () => {
    const { device, id, songs } = await launchWithSetlist();
    device.library.deleteSong(id, songs[1].id);
    device.library.deleteSetlist(id);
    const items = device.library.listDeletedItems();
    expect(items).toMatchObject([{ name: 'Gig', songCount: 2 }, { name: 'B' }]);
    device.library.restoreDeletedItem(items[0]);
    expect(device.getSongNames()).toEqual({ Gig: ['A', 'C'] });
  });

  test('restoring a song also restores its deleted setlist', async () => {
    const { device, id, songs } = await launchWithSetlist();
    device.library.deleteSong(id, songs[1].id);
    device.library.deleteSetlist(id);
    device.library.restoreDeletedItem(device.library.listDeletedItems()[1]);
    expect(device.getSongNames()).toEqual({ Gig: ['A', 'B', 'C'] });
  });

  test('a setlist can be restored on the 30th day', async () => {
    const { device, id, clock } = await launchWithSetlist();
    device.library.deleteSetlist(id);
    clock.advance(29.5 * DAY_MS);
    const relaunched = await device.relaunch();
    const [item] = relaunched.library.listDeletedItems();
    relaunched.library.restoreDeletedItem(item);
    expect(item.remainingDays).toBe(1);
    expect(relaunched.getSongNames()).toEqual({ Gig: ['A', 'B', 'C'] });
  });

  test('after 30 days a launch removes a deleted setlist from storage', async () => {
    const { device, id, clock } = await launchWithSetlist();
    device.library.deleteSetlist(id);
    clock.advance(31 * DAY_MS);
    const relaunched = await device.relaunch();
    await flushPromises();
    expect(relaunched.library.listDeletedItems()).toEqual([]);
    expect(relaunched.services.storage.items.has(`setlist:${id}`)).toBe(false);
  });

  test('an erased item cannot be restored', async () => {
    const { device, id, songs } = await launchWithSetlist();
    device.library.deleteSong(id, songs[1].id);
    const [item] = device.library.listDeletedItems();
    device.library.eraseDeletedItems();
    expect(device.library.restoreDeletedItem(item).error).toBe('notFound');
    expect(device.getSongNames()).toEqual({ Gig: ['A', 'C'] });
  });
});
