import { fireEvent, fireEventAsync, screen, within } from '@testing-library/react-native';
import { ScrollView, TextInput } from 'react-native';
import { KeyboardController, useKeyboardState } from 'react-native-keyboard-controller';

import { renderApp } from '../../../test/renderApp';

const LANDSCAPE_PHONE_WINDOW = { width: 844, height: 390, scale: 3, fontScale: 1 };

async function openSheetWithKeyboard(window = undefined) {
  useKeyboardState.mockImplementation((selector) => selector({ isVisible: true }));
  KeyboardController.isVisible.mockReturnValue(true);
  await renderApp({ window });
  await fireEventAsync.press(screen.getByTestId('stage-practice'));
  return within(screen.getByTestId('practice-sheet'));
}

test('keeps its footer above the keyboard in portrait', async () => {
  const sheet = await openSheetWithKeyboard();
  expect(sheet.getByTestId('practice-done')).toBeOnTheScreen();
});

test('shows only its content above the keyboard on a phone in landscape', async () => {
  const sheet = await openSheetWithKeyboard(LANDSCAPE_PHONE_WINDOW);
  expect(sheet.queryByTestId('sheet-close')).toBeNull();
  expect(sheet.queryByTestId('practice-done')).toBeNull();
});

test('centres the focused field when the keyboard shrinks it', async () => {
  const scrollView = (await openSheetWithKeyboard()).UNSAFE_getByType(ScrollView);
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
    measureLayout: (_container, callback) => callback(0, 500, 100, 44),
  });
  fireEvent(scrollView, 'layout', { nativeEvent: { layout: { height: 244 } } });
  expect(scrollView.instance.scrollTo).toHaveBeenLastCalledWith({ y: 400, animated: false });
});
