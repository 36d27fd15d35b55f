// Jest and browsers run a worklet as an ordinary function. A phone rebuilds it in another runtime
// from the code and closure that Babel extracted, and these tests do the same.
import { runInNewContext } from 'node:vm';

import { createTimeline } from '@steady-set/core/timeline/timeline';
import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import * as Reanimated from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { renderApp, TABLET_WINDOW } from './renderApp';

jest.useFakeTimers();
jest.mock('react-native-reanimated', () => {
  const library = jest.requireActual('react-native-reanimated');
  return {
    __esModule: true,
    ...library,
    useAnimatedStyle: jest.fn(library.useAnimatedStyle),
    useDerivedValue: jest.fn(library.useDerivedValue),
    useFrameCallback: jest.fn(library.useFrameCallback),
  };
});

// These are worklets on a phone, and jest replaces them or what they capture.
const LIBRARY_WORKLETS = [scheduleOnRN, Reanimated.withTiming];

function copyToUiRuntime(value, name) {
  if (Reanimated.isSharedValue(value)) return { get: () => value.get(), set() {} };
  if (typeof value !== 'function' || LIBRARY_WORKLETS.includes(value)) return value;
  if (!value.__workletHash) {
    return () => {
      throw new Error(`${name} is called on the UI thread but is not a worklet`);
    };
  }
  const closureEntries = Object.entries(value.__closure).map(([key, capturedValue]) => {
    if (capturedValue === undefined) throw new Error(`${key} is captured before it is defined`);
    return [key, copyToUiRuntime(capturedValue, key)];
  });
  const worklet = runInNewContext(`(${value.__initData.code}\n)`);
  return worklet.bind({ __closure: Object.fromEntries(closureEntries) });
}

/** On a tablet, Stage and Pattern editor mount the beat bar, song rows and both playheads. */
async function playInPatternEditor() {
  const setlists = [{ name: 'Friday', songs: [{ name: 'Opener', swing: 60 }] }];
  const { audioEngine } = (await renderApp({ setlists, window: TABLET_WINDOW })).services;
  await fireEventAsync.press(screen.getByTestId('stage-play'));
  act(() => {
    audioEngine.emit({ type: 'timelineChanged', timeline: createTimeline(audioEngine.request, 0) });
    audioEngine.emit({ type: 'clockChanged', offsetSeconds: 0 });
  });
  await fireEventAsync.press(screen.getByTestId('open-pattern'));
}

test.each(['useAnimatedStyle', 'useDerivedValue', 'useFrameCallback'])(
  'every worklet passed to %s runs in a separate runtime',
  async (hookName) => {
    Reanimated[hookName].mockClear();
    await playInPatternEditor();
    const worklets = Reanimated[hookName].mock.calls
      .map(([worklet]) => worklet)
      .filter((worklet) => !worklet.__initData?.location.includes('node_modules'));

    expect(worklets).not.toHaveLength(0);
    for (const worklet of worklets) {
      const frame = { timestamp: 1000, timeSincePreviousFrame: 16 };
      expect(() => copyToUiRuntime(worklet, `The callback of ${hookName}`)(frame)).not.toThrow();
    }
  },
);

test("the drag handle's callbacks run in a separate runtime", async () => {
  const setlists = [{ name: 'Friday', songs: [{ name: 'Opener' }] }];
  const { library } = (await renderApp({ setlists, window: TABLET_WINDOW })).stores;
  const { handlers } = getByGestureTestId(`song-drag-${library.getState().activeSongId}`);
  const callbacks = Object.entries(handlers).filter(([name]) => name.startsWith('on'));

  expect(callbacks).not.toHaveLength(0);
  for (const [name, callback] of callbacks) {
    const event = { absoluteY: 100, changedTouches: [{ absoluteY: 100 }] };
    expect(() => copyToUiRuntime(callback, name)(event, true)).not.toThrow();
  }
});
