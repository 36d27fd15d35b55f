import { createSongContent } from '@steady-set/core/setlist/song';
import { render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { createApp } from '../src/App';
import { createFakeServices } from './fakes/services';

const PHONE_WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };
export const TABLET_WINDOW = { width: 1180, height: 820, scale: 2, fontScale: 1 };

/**
 * Renders the whole app on Stage. `setlists` is `[{ name, songs: [partial song] }]`, and the
 * first one becomes active. Pass an earlier result's `services` to simulate a relaunch.
 */
export async function renderApp({
  setlists = [],
  services = createFakeServices(),
  window = PHONE_WINDOW,
} = {}) {
  Dimensions.set({ window, screen: window });
  const { App, stores, storesLoaded } = createApp(services);
  await storesLoaded;

  if (setlists.length > 0) {
    const library = stores.library.getState();
    const contents = setlists.map(({ name, songs }) => ({
      name,
      songs: songs.map((song) => createSongContent(song)),
    }));
    library.activateSetlist(library.addSetlists(contents).value[0]);
  }

  render(<App />);
  await screen.findByTestId('stage-screen');
  return { stores, services };
}
