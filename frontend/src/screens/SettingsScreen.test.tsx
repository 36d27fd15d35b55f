import { act, fireEvent, screen } from '@testing-library/react-native';

import { createFakeDeviceServices } from '../../test/fakes/device';
import { createFakeServices } from '../../test/fakes/services';
import { renderApp } from '../../test/renderApp';

async function openSettings(languageCodes = ['en']) {
  const services = createFakeServices({ device: createFakeDeviceServices({ languageCodes }) });
  const app = await renderApp({ services });
  fireEvent.press(screen.getByTestId('open-settings'));
  await screen.findByTestId('settings-screen');
  return app;
}

test('the app starts in the system language', async () => {
  await openSettings(['de', 'es']);
  expect(screen.getByRole('heading', { name: 'Ajustes' })).toBeOnTheScreen();
});

test('choosing a language switches at once', async () => {
  await openSettings();
  fireEvent.press(screen.getByRole('radio', { name: 'Italiano' }));
  expect(await screen.findByRole('heading', { name: 'Impostazioni' })).toBeOnTheScreen();
});

test('a new system language applies on return to the app', async () => {
  const { device } = (await openSettings()).services;
  device.locale.languageCodes = ['fr'];
  await act(async () => device.lifecycle.emit(true));
  expect(screen.getByRole('heading', { name: 'Réglages' })).toBeOnTheScreen();
});

test.each([
  ['settings-flash-low', { flash: 'low' }],
  ['settings-keep-awake', { keepAwake: false }],
  ['settings-haptic-beat', { hapticBeat: true }],
])('%s sets %j', async (testId, expectedSettings) => {
  const { stores } = await openSettings();
  fireEvent.press(screen.getByTestId(testId));
  expect(stores.settings.getState().settings).toMatchObject(expectedSettings);
});

test('channel routing reaches the audio engine', async () => {
  const { services } = await openSettings();
  fireEvent.press(screen.getByRole('radio', { name: 'Click left' }));
  expect(services.audioEngine.channelRouting).toBe('clickLeft');
});

test('the slider sets the visual delay', async () => {
  const { stores } = await openSettings();
  fireEvent(screen.getByTestId('settings-visual-delay'), 'valueChange', 185);
  expect(stores.settings.getState().settings.visualDelayMs).toBe(185);
});

test('on a phone, the data page describes system backups and not browser storage', async () => {
  await openSettings();
  fireEvent.press(screen.getByTestId('open-data-info'));
  expect(await screen.findByRole('heading', { name: 'In system backups' })).toBeOnTheScreen();
  expect(screen.queryByText('In this browser')).toBeNull();
});

test('Settings leads to Account', async () => {
  await openSettings();
  fireEvent.press(screen.getByTestId('open-account'));
  expect(await screen.findByTestId('account-screen')).toBeOnTheScreen();
});
