import { createTimeline, extendTimeline } from '@steady-set/core/timeline/timeline';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { getAnimatedStyle } from 'react-native-reanimated';

import { renderApp } from '../../../test/renderApp';

const FLASH_NAMES = ['left-downbeat', 'left-beat', 'right-downbeat', 'right-beat'];

afterEach(() => {
  jest.useRealTimers();
});

function getStyle(testID) {
  return getAnimatedStyle(screen.getByTestId(testID, { includeHiddenElements: true }));
}

function getLitFlashes() {
  const entries = FLASH_NAMES.map((name) => [name, getStyle(`beat-flash-${name}`).opacity]);
  return Object.fromEntries(entries.filter(([, opacity]) => opacity > 0));
}

function advanceTime(durationMs) {
  act(() => jest.advanceTimersByTime(durationMs));
}

/** Plays `song` on Stage, with its first beat heard now. */
async function playSong(song = {}, settingsPatch = {}) {
  const setlists = [{ name: 'Friday', songs: [{ name: 'Opener', ...song }] }];
  const { stores, services } = await renderApp({ setlists });
  const { audioEngine } = services;
  jest.useFakeTimers();
  fireEvent(screen.getByTestId('beat-bar'), 'layout', { nativeEvent: { layout: { width: 358 } } });
  act(() => {
    stores.settings.getState().updateSettings(settingsPatch);
    stores.stage.getState().togglePlayback();
    const timeline = extendTimeline(createTimeline(audioEngine.request, 0), 30);
    audioEngine.emit({ type: 'timelineChanged', timeline });
    audioEngine.emit({ type: 'clockChanged', offsetSeconds: -performance.now() / 1000 });
  });
  return stores;
}

it('flashes the left edge on beat 1 and the right edge on beat 2', async () => {
  await playSong();

  advanceTime(30);
  expect(getLitFlashes()).toEqual({ 'left-downbeat': 1 });
  advanceTime(500);
  expect(getLitFlashes()).toEqual({ 'right-beat': 1 });
});

it('dims the flash at the low setting', async () => {
  await playSong({}, { flash: 'low' });

  advanceTime(30);

  expect(getLitFlashes()).toEqual({ 'left-downbeat': 0.5 });
});

it('returns the pendulum to rest on Stop', async () => {
  const stores = await playSong();
  advanceTime(250);
  const [{ translateX: playingX }] = getStyle('beat-pendulum').transform;

  act(() => stores.playback.getState().stop());
  advanceTime(50);

  expect(playingX).toBeGreaterThan(100);
  expect(getStyle('beat-pendulum').transform).toEqual([{ translateX: 0 }]);
});

it('does not animate behind another screen', async () => {
  await playSong();

  fireEvent.press(screen.getByTestId('open-settings'));
  advanceTime(250);

  expect(getStyle('beat-pendulum').transform).toEqual([{ translateX: 0 }]);
});

it('numbers the count-in apart from the song', async () => {
  await playSong({ countInBars: 2, bpm: 240 });

  advanceTime(1100);
  expect(screen.getByTestId('beat-bar-counter')).toHaveTextContent('Count-in 2 of 2');
  advanceTime(1000);
  expect(screen.getByTestId('beat-bar-counter')).toHaveTextContent('Bar 1');
});

it('draws one dot per beat, by its accent', async () => {
  const accents = ['accent', 'silent', 'normal'];

  await playSong({ signature: '3/4', accents });

  const dotIds = screen.getAllByTestId(/^beat-dot-/).map((dot) => dot.props.testID);
  expect(dotIds).toEqual(accents.map((accent) => `beat-dot-${accent}`));
});
