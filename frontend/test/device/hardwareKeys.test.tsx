import { act, screen, waitFor } from '@testing-library/react-native';
import { Platform, TextInput } from 'react-native';

import { emitNativeEvent, nativeState } from '../fakes/nativeModules';
import { pressControl } from '../input';
import { renderOnDevice } from './renderOnDevice';

// UIKeyboardHIDUsage values on iOS, and KeyEvent.KEYCODE_* values on Android.
const KEY_CODES = Platform.select({
  ios: { space: '44', right: '79', pageDown: '78' },
  android: { space: '62', right: '22', pageDown: '93' },
});

/** Emits the payload of ExpoKeyEventModule.swift and ExpoKeyEventView.kt. */
function pressKey(key, overrides = {}) {
  const flags = { shiftKey: false, ctrlKey: false, altKey: false, metaKey: false, repeat: false };
  return act(async () => {
    if (!nativeState.isKeyViewFocused) return;
    // Android moves the focus on an arrow key before JavaScript receives the event.
    if (Platform.OS === 'android' && key === KEY_CODES.right) nativeState.isKeyViewFocused = false;
    emitNativeEvent('onKeyPress', {
      key,
      character: '',
      eventType: 'press',
      ...flags,
      ...overrides,
    });
  });
}

const expectSongName = (name) =>
  expect(screen.getByTestId('stage-song-name')).toHaveTextContent(name);

afterEach(() => TextInput.State.currentlyFocusedInput.mockRestore?.());

test('Space plays', async () => {
  const { services } = await renderOnDevice();
  await pressKey(KEY_CODES.space);
  expect(services.audioEngine.request.song.name).toBe('Opener');
});

test('pedals still work after an arrow key', async () => {
  await renderOnDevice();
  await pressKey(KEY_CODES.right);
  await pressKey(KEY_CODES.pageDown);
  expectSongName('Closer');
});

test('a shortcut with a modifier is ignored', async () => {
  await renderOnDevice();
  await pressKey(KEY_CODES.pageDown, { ctrlKey: true });
  expectSongName('Opener');
});

test('a pedal acts once in Focus, although Stage is still mounted', async () => {
  await renderOnDevice();
  await pressControl('open-focus');
  await pressKey(KEY_CODES.pageDown);
  expect(screen.getByTestId('focus-song-name')).toHaveTextContent('Waltz');
});

test('one listener view remains, and works, after leaving Focus', async () => {
  await renderOnDevice();
  await pressControl('open-focus');
  await pressControl('focus-close');
  await pressKey(KEY_CODES.pageDown);
  expectSongName('Waltz');
  expect(nativeState.keyViewCount).toBe(1);
});

test('the listener releases the keyboard on other screens', async () => {
  await renderOnDevice();
  await pressControl('open-setlists');
  expect(nativeState.keyViewCount).toBe(0);
});

test('a pedal does nothing behind an open sheet', async () => {
  await renderOnDevice();
  await pressControl('stage-practice');
  await pressKey(KEY_CODES.pageDown);
  expectSongName('Opener');
});

test('pedals work again after a sheet has taken the focus and closed', async () => {
  await renderOnDevice();
  await pressControl('stage-practice');
  nativeState.isKeyViewFocused = false;
  await pressControl('practice-done');
  await pressKey(KEY_CODES.pageDown);
  expectSongName('Waltz');
});

test('typing in a field triggers nothing', async () => {
  const { services } = await renderOnDevice();
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({});
  await pressKey(KEY_CODES.space);
  expect(services.audioEngine.request).toBeNull();
});

test('pedals work again after typing', async () => {
  await renderOnDevice();
  const getFocusedInput = jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({});
  nativeState.isKeyViewFocused = false;
  await waitFor(() => expect(getFocusedInput).toHaveBeenCalled());

  getFocusedInput.mockReturnValue(null);
  await waitFor(() => expect(nativeState.isKeyViewFocused).toBe(true));
  await pressKey(KEY_CODES.pageDown);
  expectSongName('Waltz');
});

if (Platform.OS === 'android') {
  test('the repeats of a held pedal are ignored', async () => {
    await renderOnDevice();
    await pressKey(KEY_CODES.pageDown, { repeat: true });
    expectSongName('Opener');
  });
}

if (Platform.OS === 'ios') {
  test('a press counts although a cancelled press has marked it as a repeat', async () => {
    await renderOnDevice();
    await pressKey(KEY_CODES.pageDown, { repeat: true });
    expectSongName('Waltz');
  });
}
