import { screen, waitFor } from '@testing-library/react-native';

import { nativeState } from '../fakes/nativeModules';
import { pressControl } from '../input';
import { renderOnDevice, renderPlayingOnDevice, sendNativeEvent } from './renderOnDevice';

async function renderLockedPhone() {
  const app = await renderPlayingOnDevice();
  await sendNativeEvent('appState.change', 'background');
  return app;
}

test('there is no notification before the first Play', async () => {
  await renderOnDevice();
  expect(nativeState.notification).toBeNull();
});

test('Play shows the song with Play, Stop and Next', async () => {
  await renderPlayingOnDevice();
  expect(nativeState.notification).toMatchObject({
    title: 'Opener',
    artist: '96 BPM · 4/4',
    state: 'playing',
    speed: 1,
    controls: { play: true, pause: true, stop: true, nextTrack: true, previousTrack: false },
  });
});

test('notification calls never overlap', async () => {
  await renderPlayingOnDevice();
  await sendNativeEvent('playbackNotificationNextTrack');
  expect(nativeState.maxPendingNotificationCallCount).toBe(1);
});

test.each(['playbackNotificationPause', 'playbackNotificationStop'])(
  '%s stops playback and keeps the controls',
  async (eventName) => {
    const { services } = await renderLockedPhone();
    await sendNativeEvent(eventName);
    expect(services.audioEngine.request).toBeNull();
    expect(nativeState.notification).toMatchObject({ state: 'paused', speed: 0 });
  },
);

test('Next and then Play start the following song', async () => {
  const { services } = await renderLockedPhone();
  await sendNativeEvent('playbackNotificationNextTrack');
  await sendNativeEvent('playbackNotificationPlay');
  expect(services.audioEngine.request.song.name).toBe('Waltz');
  expect(nativeState.notification).toMatchObject({ title: 'Waltz', state: 'playing' });
});

test('Back loads the previous song', async () => {
  await renderLockedPhone();
  await sendNativeEvent('playbackNotificationNextTrack');
  await sendNativeEvent('playbackNotificationPreviousTrack');
  expect(screen.getByTestId('stage-song-name')).toHaveTextContent('Opener');
});

test('Next is disabled on the last song', async () => {
  await renderLockedPhone();
  await sendNativeEvent('playbackNotificationNextTrack');
  await sendNativeEvent('playbackNotificationNextTrack');
  expect(nativeState.notification).toMatchObject({
    title: 'Closer',
    controls: { nextTrack: false },
  });
});

test('Play during a song neither stops nor restarts it', async () => {
  const { services } = await renderLockedPhone();
  await sendNativeEvent('playbackNotificationPlay');
  expect(services.audioEngine.request).not.toBeNull();
  expect(services.audioEngine.startCount).toBe(1);
});

test('a tempo change reaches the notification', async () => {
  await renderPlayingOnDevice();
  await pressControl('stage-bpm-increase');
  await waitFor(() => expect(nativeState.notification.artist).toBe('97 BPM · 4/4'));
});

test('dismissing the notification while stopped removes it', async () => {
  await renderLockedPhone();
  await sendNativeEvent('playbackNotificationPause');
  await sendNativeEvent('playbackNotificationDismissed');
  expect(nativeState.notification).toBeNull();
});

test('dismissing the notification during a song keeps the foreground service', async () => {
  await renderLockedPhone();
  await sendNativeEvent('playbackNotificationDismissed');
  expect(nativeState.notification).toMatchObject({ state: 'playing' });
});

test('closing the app stops the click and removes the notification', async () => {
  const { services } = await renderLockedPhone();
  screen.unmount();
  await waitFor(() => expect(nativeState.notification).toBeNull());
  expect(services.audioEngine.request).toBeNull();
});

test.each([
  ['background', null],
  ['inactive', 'preview'],
])(
  'during a preview, the app state %s leaves the playback source %s',
  async (appState, expectedSource) => {
    const { stores } = await renderOnDevice();
    await pressControl('open-settings');
    await pressControl('open-calibration');
    await pressControl('calibration-toggle');
    await sendNativeEvent('appState.change', appState);
    expect(stores.playback.getState().source).toBe(expectedSource);
  },
);
