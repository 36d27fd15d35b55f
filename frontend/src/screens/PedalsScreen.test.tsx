import { DEFAULT_KEY_BINDINGS } from '@steady-set/core/settings/pedals';
import { act, fireEvent, screen, within } from '@testing-library/react-native';

import { renderApp } from '../../test/renderApp';

async function openPedals() {
  const { stores, services } = await renderApp();
  fireEvent.press(screen.getByTestId('open-settings'));
  fireEvent.press(await screen.findByTestId('open-pedals'));
  await screen.findByTestId('pedals-screen');
  return {
    services,
    getBindings: () => stores.settings.getState().settings.keyBindings,
    pressKey: (code) => act(async () => services.device.keys.press(code)),
  };
}

const pressButton = (name) => fireEvent.press(screen.getByLabelText(name));

test('an action learns the next key that is pressed', async () => {
  const { pressKey } = await openPedals();
  pressButton('Add a key: Mute or unmute');
  await pressKey('KeyB');
  expect(within(screen.getByTestId('pedal-row-toggleMute')).getByText('B')).toBeOnTheScreen();
});

test('learning ends after one key', async () => {
  const { pressKey, getBindings } = await openPedals();
  pressButton('Add a key: Next');
  await pressKey('Enter');
  await pressKey('KeyB');
  expect(getBindings()).toEqual({ ...DEFAULT_KEY_BINDINGS, Enter: 'nextSong' });
});

test('a key without a name shows its number', async () => {
  const { pressKey } = await openPedals();
  pressButton('Add a key: Next');
  await pressKey('160');
  expect(screen.getByLabelText('Remove key: Key 160')).toBeOnTheScreen();
});

test('Cancel learns nothing', async () => {
  const { pressKey, getBindings } = await openPedals();
  pressButton('Add a key: Next');
  pressButton('Cancel');
  await pressKey('Enter');
  expect(getBindings()).toEqual(DEFAULT_KEY_BINDINGS);
});

test('pressing a pedal names its action without running it', async () => {
  const { pressKey, services } = await openPedals();
  await pressKey('Space');
  expect(screen.getByText('Space: Play or stop')).toBeOnTheScreen();
  expect(services.audioEngine.request).toBeNull();
});

test('a key can be removed', async () => {
  const { getBindings } = await openPedals();
  pressButton('Remove key: Space');
  expect(getBindings()).not.toHaveProperty('Space');
});

test('the default keys return after a confirmation', async () => {
  const { getBindings } = await openPedals();
  pressButton('Remove key: Space');
  fireEvent.press(screen.getByTestId('pedals-reset'));
  fireEvent.press(screen.getByTestId('dialog-confirm'));
  expect(getBindings()).toEqual(DEFAULT_KEY_BINDINGS);
});
