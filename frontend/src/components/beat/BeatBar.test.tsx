import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { createTimeline, extendTimeline } from '@steady-set/core/timeline/timeline';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { getAnimatedStyle } from 'react-native-reanimated';

import { createRequest } from '../../../../core/test/requests';
import { createFakeServices } from '../../../test/fakes/services';
import { AppContext } from '../../hooks/useStores';
import { createI18n } from '../../services/i18n';
import { createStores } from '../../store/createStores';
import { BeatBar } from './BeatBar';

const Stack = createNativeStackNavigator();
const navigationRef = createNavigationContainerRef();
const FLASH_NAMES = ['left-downbeat', 'left-beat', 'right-downbeat', 'right-beat'];

beforeAll(async () => {
  // Reanimated creates its frame callback registry in a real timer that starts at import.
  await new Promise((resolve) => setTimeout(resolve, 0));
  jest.useFakeTimers();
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

function renderBeatBar(song, stores) {
  render(
    <I18nextProvider i18n={createI18n()}>
      <AppContext value={{ stores }}>
        <NavigationContainer ref={navigationRef}>
          <Stack.Navigator>
            <Stack.Screen name="Stage">
              {() => <BeatBar song={song} source="stage" height={96} />}
            </Stack.Screen>
            <Stack.Screen name="Settings">{() => null}</Stack.Screen>
          </Stack.Navigator>
        </NavigationContainer>
      </AppContext>
    </I18nextProvider>,
  );
  fireEvent(screen.getByTestId('beat-bar'), 'layout', { nativeEvent: { layout: { width: 358 } } });
  advanceTime(100);
}

/** The first beat is heard at the time of the call. */
function playSong(song = {}, settingsPatch = {}) {
  const services = createFakeServices();
  const stores = createStores(services);
  const request = createRequest(song);
  stores.settings.getState().updateSettings(settingsPatch);
  renderBeatBar(request.song, stores);
  act(() => {
    stores.playback.getState().play('stage', request);
    const timeline = extendTimeline(createTimeline(request, 0), 30);
    services.audioEngine.emit({ type: 'timelineChanged', timeline });
    services.audioEngine.emit({ type: 'clockChanged', offsetSeconds: -performance.now() / 1000 });
  });
  return stores;
}

it('flashes the left edge on beat 1 and the right edge on beat 2', () => {
  playSong();

  advanceTime(30);
  expect(getLitFlashes()).toEqual({ 'left-downbeat': 1 });
  advanceTime(500);
  expect(getLitFlashes()).toEqual({ 'right-beat': 1 });
});

it('dims the flash at the low setting', () => {
  playSong({}, { flash: 'low' });

  advanceTime(30);

  expect(getLitFlashes()).toEqual({ 'left-downbeat': 0.5 });
});

it('returns the pendulum to rest on Stop', () => {
  const stores = playSong();
  advanceTime(250);
  const [{ translateX: playingX }] = getStyle('beat-pendulum').transform;

  act(() => stores.playback.getState().stop());
  advanceTime(50);

  expect(playingX).toBeGreaterThan(100);
  expect(getStyle('beat-pendulum').transform).toEqual([{ translateX: 0 }]);
});

it('does not animate behind another screen', () => {
  playSong();

  act(() => navigationRef.navigate('Settings'));
  advanceTime(250);

  expect(getStyle('beat-pendulum').transform).toEqual([{ translateX: 0 }]);
});

it('numbers the count-in apart from the song', () => {
  playSong({ countInBars: 2, bpm: 240 });

  advanceTime(1100);
  expect(screen.getByTestId('beat-bar-counter')).toHaveTextContent('Count-in 2 of 2');
  advanceTime(1000);
  expect(screen.getByTestId('beat-bar-counter')).toHaveTextContent('Bar 1');
});

it('draws one dot per beat, by its accent', () => {
  const accents = ['accent', 'silent', 'normal'];

  playSong({ signature: '3/4', accents });

  const dotIds = screen.getAllByTestId(/^beat-dot-/).map((dot) => dot.props.testID);
  expect(dotIds).toEqual(accents.map((accent) => `beat-dot-${accent}`));
});
