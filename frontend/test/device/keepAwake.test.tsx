import { act } from '@testing-library/react-native';

import { nativeState } from '../fakes/nativeModules';
import { pressControl } from '../input';
import { renderOnDevice, renderPlayingOnDevice } from './renderOnDevice';

const isScreenKeptOn = () => nativeState.keepAwakeTags.size > 0;

test('the screen stays on from Play to Stop', async () => {
  await renderPlayingOnDevice();
  expect(isScreenKeptOn()).toBe(true);
  await pressControl('stage-play');
  expect(isScreenKeptOn()).toBe(false);
});

test('the screen stays on in Focus after Stop', async () => {
  await renderPlayingOnDevice();
  await pressControl('open-focus');
  await pressControl('focus-play');
  expect(isScreenKeptOn()).toBe(true);
});

test('leaving Focus lets the screen sleep', async () => {
  await renderOnDevice();
  await pressControl('open-focus');
  await pressControl('focus-close');
  expect(isScreenKeptOn()).toBe(false);
});

test('turning the setting off lets the screen sleep during a song in Focus', async () => {
  const { stores } = await renderPlayingOnDevice();
  await pressControl('open-focus');
  await act(async () => stores.settings.getState().updateSettings({ keepAwake: false }));
  expect(isScreenKeptOn()).toBe(false);
});
