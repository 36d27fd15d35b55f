import fc from 'fast-check';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { createSongs, FAKE_TIMEOUTS, flushPromises, launchDevice } from '../../../test/dataStores';

const INITIAL_NAMES = ['A', 'B', 'C'];

const editsArbitrary = fc.array(
  fc.record({
    kind: fc.constantFrom('add', 'update', 'move', 'delete', 'restore', 'activate'),
    index: fc.nat(20),
    toIndex: fc.nat(6),
    clockChangeMs: fc.integer({ min: -5000, max: 5000 }),
  }),
  { minLength: 5, maxLength: 30, size: 'max' },
);

beforeEach(() => void vi.useFakeTimers(FAKE_TIMEOUTS));
afterEach(() => void vi.useRealTimers());

async function launchWithSetlists() {
  const device = await launchDevice();
  device.library.activateSetlist(device.addSetlist('Gig', createSongs(...INITIAL_NAMES)).id);
  device.addSetlist('Wedding', createSongs('D'));
  await flushPromises();
  return device;
}

/** Returns the name of the song that the edit concerned, or `undefined` if there was none. */
function applyEdit({ library, services }, { kind, index, toIndex, clockChangeMs }) {
  services.clock.advance(clockChangeMs);
  const { id, songs } = library.setlists[0];
  if (kind === 'add') {
    const name = services.createId();
    library.addSongs(id, createSongs(name), toIndex);
    return name;
  }
  if (kind === 'restore') {
    const [item] = library.listDeletedItems();
    if (item) library.restoreDeletedItem(item);
    return item?.name;
  }
  const song = songs[index % songs.length];
  if (song && kind === 'update') library.updateSong(id, song.id, { notes: 'x'.repeat(index * 10) });
  if (song && kind === 'move') library.moveSong(id, song.id, toIndex);
  if (song && kind === 'delete') library.deleteSong(id, song.id);
  if (song && kind === 'activate') library.activateSong(id, song.id);
  return song?.name;
}

/** The expected behaviour on a plain list. A restored song may return at any index. */
function updateModel(model, { kind, toIndex }, name, actualNames) {
  const { names } = model;
  const index = names.indexOf(name);
  if (kind === 'move' || kind === 'delete') names.splice(index, 1);
  if (kind === 'move' || kind === 'add') names.splice(toIndex, 0, name);
  if (kind === 'restore') names.splice(actualNames.indexOf(name), 0, name);
  if (kind === 'activate') model.activeName = name;
  if (kind === 'delete' && model.activeName === name)
    model.activeName = names[index] ?? names.at(-1);
  model.activeName ??= names[0];
}

function assertProperty(...parameters) {
  return fc.assert(fc.asyncProperty(...parameters), { seed: 1, numRuns: 150 });
}

test('after any edits, the order, positions and active song match the model', () =>
  assertProperty(editsArbitrary, async (edits) => {
    const device = await launchWithSetlists();
    const model = { names: [...INITIAL_NAMES], activeName: 'A' };
    for (const edit of edits) {
      const name = applyEdit(device, edit);
      if (name) updateModel(model, edit, name, device.getSongNames().Gig);
      const { songs } = device.library.setlists[0];
      expect(songs.map((song) => [song.position, song.name])).toEqual([...model.names.entries()]);
      expect(songs.find(({ id }) => id === device.library.activeSongId)?.name).toBe(
        model.activeName,
      );
    }
  }));

test('any edits survive a relaunch', () =>
  assertProperty(editsArbitrary, async (edits) => {
    const device = await launchWithSetlists();
    for (const edit of edits) applyEdit(device, edit);
    const { setlists, activeSongId } = device.library;
    expect((await device.relaunch()).library).toMatchObject({ setlists, activeSongId });
  }));

const FAULTS = [
  ['failing', fc.constant({ failsWrites: true })],
  ['full', fc.record({ quota: fc.integer({ min: 1000, max: 2500 }) })],
  ['cut off at any write', fc.record({ remainingWriteCount: fc.nat(20) })],
];

test.each(FAULTS)(
  'with storage %s, a relaunch has every edit that was not reported as unsaved',
  (_name, faultsArbitrary) =>
    assertProperty(editsArbitrary, faultsArbitrary, async (edits, faults) => {
      const device = await launchWithSetlists();
      Object.assign(device.services.storage.faults, faults);
      let acceptableStates = [device.library.setlists];
      for (const edit of edits) {
        applyEdit(device, edit);
        await flushPromises();
        if (!device.storage.hasFailedWrite) acceptableStates = [];
        acceptableStates.push(device.library.setlists);
      }
      expect(acceptableStates).toContainEqual((await device.relaunch()).library.setlists);
    }),
);

test.each(FAULTS)(
  'with storage %s, a retry after recovery saves every edit',
  (_name, faultsArbitrary) =>
    assertProperty(editsArbitrary, faultsArbitrary, async (edits, faults) => {
      const device = await launchWithSetlists();
      const noFaults = { ...device.services.storage.faults };
      Object.assign(device.services.storage.faults, faults);
      for (const edit of edits) {
        applyEdit(device, edit);
        await flushPromises();
      }
      Object.assign(device.services.storage.faults, noFaults);
      device.storage.retryWrites();
      expect((await device.relaunch()).library.setlists).toEqual(device.library.setlists);
    }),
);

test('a setlist truncated anywhere is reported and kept, while any edits to another are saved', () =>
  assertProperty(editsArbitrary, fc.nat(), async (edits, cutIndex) => {
    const original = await launchWithSetlists();
    const key = `setlist:${original.library.setlists[1].id}`;
    const text = original.services.storage.items.get(key);
    const corruptText = text.slice(0, cutIndex % text.length);
    original.services.storage.items.set(key, corruptText);

    const device = await original.relaunch();
    for (const edit of edits) applyEdit(device, edit);
    const relaunched = await device.relaunch();
    expect(relaunched.library.setlists).toEqual([device.library.setlists[0]]);
    expect(relaunched.storage.unreadableKeys).toEqual([key]);
    expect(relaunched.services.storage.items.get(key)).toBe(corruptText);
  }));
