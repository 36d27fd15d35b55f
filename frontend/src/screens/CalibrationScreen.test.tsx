import { act, fireEvent, screen } from '@testing-library/react-native';

import en from '../../assets/locales/en.json';
import { renderApp } from '../../test/renderApp';

const STEADY_OFFSETS_MS = Array.from({ length: 16 }, () => 180);
const UNEVEN_OFFSETS_MS = Array.from({ length: 16 }, (_, index) => (index % 4) * 120);

async function startCalibration() {
  const app = await renderApp();
  // The fake engine has no audio clock, so a tap's timestamp stands for its offset from the beat.
  act(() => app.stores.playback.setState({ getBeatOffsetMs: (timestampMs) => timestampMs }));
  fireEvent.press(screen.getByTestId('open-settings'));
  fireEvent.press(await screen.findByTestId('open-calibration'));
  fireEvent.press(await screen.findByTestId('calibration-toggle'));
  return app;
}

function tapPad(offsetsMs) {
  for (const timeStamp of offsetsMs) {
    fireEvent(screen.getByTestId('calibration-tap'), 'pressIn', { timeStamp });
  }
}

test('steady taps set the visual delay', async () => {
  const { stores } = await startCalibration();
  tapPad(STEADY_OFFSETS_MS);
  expect(screen.getByText('Visual delay set to 180 ms')).toBeOnTheScreen();
  expect(stores.settings.getState().settings.visualDelayMs).toBe(180);
});

test('uneven taps change nothing', async () => {
  const { stores } = await startCalibration();
  tapPad(UNEVEN_OFFSETS_MS);
  expect(screen.getByText(/too uneven/)).toBeOnTheScreen();
  expect(stores.settings.getState().settings.visualDelayMs).toBe(0);
});

test('the beat bar is hidden until the last tap', async () => {
  await startCalibration();
  expect(screen.queryByTestId('beat-bar')).toBeNull();
  tapPad(STEADY_OFFSETS_MS);
  expect(screen.getByTestId('beat-bar')).toBeOnTheScreen();
});

test('a second attempt starts from no taps', async () => {
  await startCalibration();
  tapPad(UNEVEN_OFFSETS_MS);
  fireEvent.press(screen.getByTestId('calibration-toggle'));
  expect(screen.getByText('0 / 16')).toBeOnTheScreen();
});

test('a lost output ends the measurement and says why', async () => {
  const { services } = await startCalibration();
  act(() => services.device.audioSession.emit('outputLost'));
  expect(screen.getByTestId('calibration-tap')).toBeDisabled();
  expect(screen.getByText(en.stage.stopReasons.outputLost)).toBeOnTheScreen();
});

test('leaving the screen stops the click', async () => {
  const { services } = await startCalibration();
  expect(services.audioEngine.request.song.bpm).toBe(80);
  fireEvent.press(screen.getByTestId('header-back'));
  expect(services.audioEngine.request).toBeNull();
});
