// The real storage, library and account stores on fakes, without the interface.
import { createSongContent } from '@steady-set/core/setlist/song';

import { createChunkedStorage } from '../src/services/storage/chunkedStorage';
import { createAccountStore } from '../src/store/account/accountStore';
import { createLibraryStore } from '../src/store/library/libraryStore';
import { createStorageStore } from '../src/store/storage/storageStore';
import { createFakeDeviceServices } from './fakes/device';
import { createFakeServices } from './fakes/services';
import { createFakeStorage } from './fakes/storage';

export const DAY_MS = 24 * 60 * 60 * 1000;

/** Pass to `vi.useFakeTimers`: `flushPromises` needs the real `setImmediate`. */
export const FAKE_TIMEOUTS = { toFake: ['setTimeout', 'clearTimeout'] };

/** The fakes do all their work in microtasks, so one macrotask lets all of it finish. */
export function flushPromises() {
  return new Promise((resolve) => setImmediate(resolve));
}

export function createSongs(...names) {
  return names.map((name) => createSongContent({ name }));
}

export function createNumberedSongs(songCount, fields = {}) {
  return Array.from({ length: songCount }, (_, index) =>
    createSongContent({ name: `Song ${index + 1}`, ...fields }),
  );
}

/** `storage`, `library` and `account` always give the current state of their store. */
export async function launchDevice(overrides = {}) {
  const services = createFakeServices(overrides);
  const storage = createStorageStore({ storage: createChunkedStorage(services.storage) });
  const library = createLibraryStore(services, { storage });
  const account = createAccountStore(services, { storage, library });
  await library.getState().load();
  await account.getState().load();

  return {
    services,
    get storage() {
      return storage.getState();
    },
    get library() {
      return library.getState();
    },
    get account() {
      return account.getState();
    },
    /** Returns the new setlist. */
    addSetlist(name, songs = []) {
      const [id] = library.getState().addSetlists([{ name, songs }]).value;
      return library.getState().setlists.find((setlist) => setlist.id === id);
    },
    /** Returns the song names of each setlist, keyed by setlist name. */
    getSongNames() {
      const { setlists } = library.getState();
      return Object.fromEntries(
        setlists.map(({ name, songs }) => [name, songs.map((song) => song.name)]),
      );
    },
    /** Launches again from a copy of the stored items, which this instance cannot change. */
    async relaunch(nextOverrides = {}) {
      await flushPromises();
      return launchDevice({
        ...services,
        storage: createFakeStorage(new Map(services.storage.items)),
        device: createFakeDeviceServices(),
        ...nextOverrides,
      });
    },
    openTab: () => launchDevice({ ...services, storage: services.storage.openTab() }),
  };
}
