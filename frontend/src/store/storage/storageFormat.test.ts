// The fixture is what released apps have stored. Never change it: add one for each new format.
import { expect, test } from 'vitest';

import { launchDevice } from '../../../test/dataStores';
import { createFakeAccountServices } from '../../../test/fakes/account';
import { createFakeStorage } from '../../../test/fakes/storage';
import storedValues from '../../../test/fixtures/storageFormat1.json';

function launchOnFixture(overrides) {
  const entries = Object.entries(storedValues).map(([key, value]) => [
    key,
    typeof value === 'string' ? value : JSON.stringify(value),
  ]);
  return launchDevice({ storage: createFakeStorage(new Map(entries)), ...overrides });
}

function createPattern(kick, snare, hihat) {
  const parseSteps = (text) => [...text].map((step) => step === 'x');
  return {
    stepsPerBar: kick.length,
    kick: parseSteps(kick),
    snare: parseSteps(snare),
    hihat: parseSteps(hihat),
  };
}

test('format 1 opens without a write or an unreadable key', async () => {
  const device = await launchOnFixture();
  await device.storage.flushWrites();
  expect(device.getSongNames()).toEqual({
    'Venerdì 🥁': ['Plain', 'Jig'],
    Wedding: ['One', 'Two'],
  });
  expect(device.storage.unreadableKeys).toEqual([]);
  expect(device.services.storage.writtenKeys).toEqual([]);
});

test('fields that format 1 omits keep the defaults of format 1', async () => {
  const { library } = await launchOnFixture();
  const emptySteps = '.'.repeat(16);
  expect(library.setlists[0].songs[0]).toMatchObject({
    bpm: 120,
    signature: '4/4',
    subdivision: 1,
    clickSound: 1,
    pattern: createPattern(emptySteps, emptySteps, emptySteps),
    drumBars: 0,
    clickVolume: 1,
    drumVolume: 0.8,
    notes: '',
    tempoNotSet: false,
    tempoUnit: 'beat',
    segue: false,
    countInBars: 0,
    clickBars: 0,
    clickEnding: 'stop',
    accents: [],
    grouping: [],
    swing: 50,
    swingUnit: 'eighth',
    sections: [],
    stopAfterSections: false,
  });
});

test('every song field of format 1 is read', async () => {
  const { library } = await launchOnFixture();
  const storedContent = storedValues['setlist:friday'].songs[1].at(-1);
  expect(library.setlists[0].songs[1]).toMatchObject({
    ...storedContent,
    positionUpdatedAt: '2027-02-21T10:00:00.000Z',
    updatedAt: '2027-02-22T10:00:00.000Z',
    pattern: createPattern('x...........', '......x.....', 'x.x.x.x.x.x.'),
    sections: [
      { name: '', bars: 8, bpm: null, signature: null, pattern: null, drums: true, vamp: false },
      { ...storedContent.sections[1], pattern: createPattern('.......x', '........', '........') },
    ],
  });
});

test('the selection of format 1 is read', async () => {
  const device = await launchOnFixture();
  expect(device.library).toMatchObject({ activeSetlistId: 'friday', activeSongId: 'full' });
  device.library.activateSetlist('chunked');
  expect(device.library.activeSongId).toBe('two');
});

test('the tombstones, replaced versions and unsent marks of format 1 are read', async () => {
  const { library } = await launchOnFixture();
  expect(library.listDeletedItems()).toMatchObject([{ kind: 'song', name: 'Removed' }]);
  expect(library.listReplacedVersions('friday', 'plain')).toMatchObject([{ song: { bpm: 99 } }]);
  expect(library.documents.get('friday').unsentSongIds).toEqual(new Set(['full']));
});

test('the account record of format 1 is read', async () => {
  const account = createFakeAccountServices();
  await account.credentials.save({
    token: 'token',
    userId: 'user-1',
    email: 'drummer@example.com',
  });
  const device = await launchOnFixture({ account });
  expect(device.account.account.lastSyncAt).toBe('2027-02-26T10:00:01.000Z');
});
