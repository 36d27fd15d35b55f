// Jest and browsers run a worklet as an ordinary function. A phone rebuilds it in another runtime
// from the code and closure that Babel extracted, and these tests do the same.
import { runInNewContext } from 'node:vm';

import { createTimeline } from '@steady-set/core/timeline/timeline';
import { act, fireEventAsync, screen } from '@testing-library/react-native';
import * as Reanimated from 'react-native-reanimated';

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

function copyToUiRuntime(value, name) {
  if (Reanimated.isSharedValue(value)) return { get: () => value.get(), set() {} };
  if (typeof value !== 'function') return value;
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

/** On a tablet, Stage and Pattern editor together mount every animated component. */
async function playOnEveryAnimatedComponent() {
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
    await playOnEveryAnimatedComponent();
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
