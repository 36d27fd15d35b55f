import { act } from '@testing-library/react-native';

import { renderApp } from '../../test/renderApp';

const SETLIST = { name: 'Friday', songs: [{ name: 'Opener', bpm: 96 }, { name: 'Closer' }] };

async function renderStage() {
  const { stores, services } = await renderApp({ setlists: [SETLIST] });
  async function pressKeys(codes, intervalMs) {
    for (const code of codes) await act(async () => services.device.keys.press(code, intervalMs));
  }
  return { stores, audioEngine: services.audioEngine, pressKeys };
}

test('T taps the tempo with the times of the key events', async () => {
  const { stores, pressKeys } = await renderStage();
  await pressKeys(['KeyT', 'KeyT', 'KeyT', 'KeyT'], 400);
  expect(stores.stage.getState().workingSong.bpm).toBe(150);
});

test('M mutes', async () => {
  const { audioEngine, pressKeys } = await renderStage();
  await pressKeys(['Space', 'KeyM']);
  expect(audioEngine.isMuted).toBe(true);
});

test('R restarts the bar', async () => {
  const { audioEngine, pressKeys } = await renderStage();
  await pressKeys(['Space', 'KeyR']);
  expect(audioEngine.restartBarCount).toBe(1);
});

test('V asks the engine to leave the vamp', async () => {
  const { audioEngine, pressKeys } = await renderStage();
  await pressKeys(['Space', 'KeyV']);
  expect(audioEngine.exitVampCount).toBe(1);
});

test('a bouncing pedal does not stop the song that it started', async () => {
  const { audioEngine, pressKeys } = await renderStage();
  await pressKeys(['Space', 'Space'], 20);
  expect(audioEngine.request).not.toBeNull();
});

test('one learned pedal stops, then plays the next song', async () => {
  const { stores, audioEngine, pressKeys } = await renderStage();
  await pressKeys(['Space']);
  act(() => stores.settings.getState().updateSettings({ keyBindings: { Enter: 'stopOrAdvance' } }));
  await pressKeys(['Enter']);
  expect(audioEngine.request).toBeNull();
  await pressKeys(['Enter']);
  expect(audioEngine.request.song.name).toBe('Closer');
});
