import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import en from '../../assets/locales/en.json';
import { nativeState } from '../fakes/nativeModules';
import { pressControl } from '../input';
import { renderOnDevice, renderPlayingOnDevice, sendNativeEvent } from './renderOnDevice';

// From SystemNotificationManager.mm and AudioFocusListener.kt in react-native-audio-api. A call and
// a permanent loss of audio focus both emit INTERRUPTION_BEGAN.
const INTERRUPTION_BEGAN = { type: 'began', shouldResume: false };
const INTERRUPTION_ENDED = { type: 'ended', shouldResume: true };

const { stopReasons } = en.stage;

test('a call or another app stops playback and Stage says why', async () => {
  const { services } = await renderPlayingOnDevice();
  await sendNativeEvent('interruption', INTERRUPTION_BEGAN);
  expect(services.audioEngine.request).toBeNull();
  expect(screen.getByText(stopReasons.interruption)).toBeOnTheScreen();
});

test('playback does not resume when the call ends', async () => {
  const { services } = await renderPlayingOnDevice();
  await sendNativeEvent('interruption', INTERRUPTION_BEGAN);
  await sendNativeEvent('interruption', INTERRUPTION_ENDED);
  expect(services.audioEngine.request).toBeNull();
});

test('Play works after an interruption that never ends', async () => {
  const { services } = await renderPlayingOnDevice();
  await sendNativeEvent('interruption', INTERRUPTION_BEGAN);
  await pressControl('stage-play');
  expect(services.audioEngine.request).not.toBeNull();
  expect(nativeState.isObservingInterruptions).toBe(true);
});

test('a notification chime does not stop playback', async () => {
  const { services } = await renderPlayingOnDevice();
  await sendNativeEvent('duck', {});
  expect(services.audioEngine.request).not.toBeNull();
});

test('playback continues through the background without a restart', async () => {
  const { services } = await renderPlayingOnDevice();
  await sendNativeEvent('appState.change', 'background');
  await sendNativeEvent('appState.change', 'active');
  expect(services.audioEngine.request).not.toBeNull();
  expect(services.audioEngine.startCount).toBe(1);
});

test('Play during a call says that audio cannot start', async () => {
  const { services } = await renderOnDevice();
  nativeState.isInCall = true;
  // The library logs each native error that it parses.
  jest.spyOn(console, 'log').mockImplementationOnce(() => undefined);
  await pressControl('stage-play');
  expect(await screen.findByText(stopReasons.audioUnavailable)).toBeOnTheScreen();
  expect(services.audioEngine.request).toBeNull();
});

if (Platform.OS === 'ios') {
  test('the session category ignores the silent switch', async () => {
    await renderOnDevice();
    expect(nativeState.sessionCategory).toBe('playback');
  });

  test('a lost output stops playback on a locked phone and Stage says why', async () => {
    const { services } = await renderPlayingOnDevice();
    await sendNativeEvent('appState.change', 'background');
    await sendNativeEvent('routeChange', { reason: 'OldDeviceUnavailable' });
    expect(services.audioEngine.request).toBeNull();
    expect(screen.getByText(stopReasons.outputLost)).toBeOnTheScreen();
  });

  test.each(['NewDeviceAvailable', 'CategoryChange'])(
    'the route change %s does not stop playback',
    async (reason) => {
      const { services } = await renderPlayingOnDevice();
      await sendNativeEvent('routeChange', { reason });
      expect(services.audioEngine.request).not.toBeNull();
    },
  );
}

if (Platform.OS === 'android') {
  // The categories are those of parseDeviceCategory in MediaSessionManager.kt.
  const createOutput = (category) => ({ id: '41', name: 'In-ears', category });

  const sendHeartbeat = (services, externalOutputs) => {
    nativeState.externalOutputs = externalOutputs;
    return act(async () => services.audioEngine.emit({ type: 'heartbeat' }));
  };

  test.each([
    ['a cable', 'Wired Headphones'],
    ['Bluetooth', 'Bluetooth A2DP'],
    ['a USB interface', 'Other (11)'],
  ])('losing %s stops a locked phone at the next heartbeat', async (_name, category) => {
    nativeState.externalOutputs = [createOutput(category)];
    const { services } = await renderPlayingOnDevice();
    await sendNativeEvent('appState.change', 'background');
    await sendHeartbeat(services, []);
    expect(services.audioEngine.request).toBeNull();
    expect(screen.getByText(stopReasons.outputLost)).toBeOnTheScreen();
  });

  test('connecting an output does not stop playback', async () => {
    const { services } = await renderPlayingOnDevice();
    await sendHeartbeat(services, [createOutput('Wired Headset')]);
    expect(services.audioEngine.request).not.toBeNull();
  });

  test('losing an output that was connected mid-song stops playback', async () => {
    const { services } = await renderPlayingOnDevice();
    await sendHeartbeat(services, [createOutput('Wired Headset')]);
    await sendHeartbeat(services, []);
    expect(services.audioEngine.request).toBeNull();
  });

  test('losing a call-only device does not stop playback', async () => {
    nativeState.externalOutputs = [createOutput('Bluetooth SCO')];
    const { services } = await renderPlayingOnDevice();
    await sendHeartbeat(services, []);
    expect(services.audioEngine.request).not.toBeNull();
  });

  test('an output removed between songs does not stop the next song', async () => {
    nativeState.externalOutputs = [createOutput('Wired Headphones')];
    const { services } = await renderPlayingOnDevice();
    await pressControl('stage-play');
    nativeState.externalOutputs = [];
    await pressControl('stage-play');
    await sendHeartbeat(services, []);
    expect(services.audioEngine.request).not.toBeNull();
  });

  test('opening the app does not take audio focus from another app', async () => {
    await renderOnDevice();
    expect(nativeState.isObservingInterruptions).toBe(false);
  });

  test('Stop abandons audio focus', async () => {
    await renderPlayingOnDevice();
    await pressControl('stage-play');
    expect(nativeState.isObservingInterruptions).toBe(false);
  });
}
