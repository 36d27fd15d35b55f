// All the real stores on fakes, without the interface.
import { createSongContent } from '@steady-set/core/setlist/song';

import { createStores, loadStores } from '../src/store/createStores';
import { flushPromises } from './dataStores';
import { createFakeServices } from './fakes/services';
import { createFakeStorage } from './fakes/storage';

/** `stage`, `library` and `playback` always give the current state of their store. */
export async function launchStage(overrides = {}) {
  const services = createFakeServices(overrides);
  const stores = createStores(services);
  await loadStores(stores);

  const app = {
    services,
    engine: services.audioEngine,
    get stage() {
      return stores.stage.getState();
    },
    get library() {
      return stores.library.getState();
    },
    get playback() {
      return stores.playback.getState();
    },
    getSong: (name) =>
      app.library.setlists.flatMap(({ songs }) => songs).find((song) => song.name === name),
    updateSong(name, patch) {
      const { setlistId, id } = app.getSong(name);
      app.library.updateSong(setlistId, id, patch);
    },
    deleteSong(name) {
      const { setlistId, id } = app.getSong(name);
      app.library.deleteSong(setlistId, id);
    },
    setSectionStatus: (section) => stores.playback.setState({ barStatus: { section } }),
    /** Runs `edit` in a second instance. Its changes arrive as external ones, like a sync's. */
    async editExternally(edit) {
      await flushPromises();
      services.clock.advance(1000);
      edit(await launchStage({ clock: services.clock, storage: services.storage.openTab() }));
      await flushPromises();
    },
    async relaunch() {
      await flushPromises();
      return launchStage({ storage: createFakeStorage(new Map(services.storage.items)) });
    },
  };
  return app;
}

/** Starts on "Opener", which also gets `openerFields`. "Request" is in another setlist. */
export async function launchWithSetlist(openerFields = {}) {
  const app = await launchStage();
  const songs = [
    { name: 'Opener', bpm: 96, ...openerFields },
    { name: 'Waltz', bpm: 150, signature: '3/4' },
    { name: 'Closer', bpm: 132 },
  ];
  const result = app.library.addSetlists([
    { name: 'Friday', songs: songs.map((song) => createSongContent(song)) },
    { name: 'Extras', songs: [createSongContent({ name: 'Request', bpm: 70 })] },
  ]);
  app.library.activateSetlist(result.value[0]);
  return app;
}
