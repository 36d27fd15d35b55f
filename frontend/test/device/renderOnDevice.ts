// This import comes first: the native modules must exist before their libraries load.
import { act, waitFor } from '@testing-library/react-native';

import { createDeviceServices } from '../../src/services/device/deviceServices';
import { emitNativeEvent } from '../fakes/nativeModules';
import { createFakeServices } from '../fakes/services';
import { pressControl } from '../input';
import { renderApp } from '../renderApp';

const SETLIST = {
  name: 'Friday',
  songs: [
    { name: 'Opener', bpm: 96 },
    { name: 'Waltz', bpm: 150, signature: '3/4' },
    { name: 'Closer', bpm: 132 },
  ],
};

/** Renders the app with its real device services and a three-song setlist. */
export function renderOnDevice() {
  const services = createFakeServices({ device: createDeviceServices() });
  return renderApp({ services, setlists: [SETLIST] });
}

export async function renderPlayingOnDevice() {
  const app = await renderOnDevice();
  await pressControl('stage-play');
  await waitFor(() => expect(app.services.audioEngine.request).not.toBeNull());
  return app;
}

export function sendNativeEvent(eventName, payload) {
  return act(async () => emitNativeEvent(eventName, payload));
}
