import { fireEventAsync, screen, userEvent } from '@testing-library/react-native';

/** Sends only `press`, as a screen reader does, and waits for the resulting updates. */
export function pressControl(testID) {
  return fireEventAsync.press(screen.getByTestId(testID), { timeStamp: 0 });
}

export async function pressControls(...testIDs) {
  for (const testID of testIDs) await pressControl(testID);
}

/** Sends every event of a touch: `pressIn`, `pressOut` and `press`. */
export function touchControl(testID) {
  return userEvent.press(screen.getByTestId(testID));
}

export function typeText(testID, text) {
  return fireEventAsync.changeText(screen.getByTestId(testID), text);
}
