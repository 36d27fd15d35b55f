import { fireEvent, render, screen } from '@testing-library/react-native';

import { InstantTouchable } from './InstantTouchable';

jest.useFakeTimers();

const BUTTON_SIZE = 72;

/** Sends an event of the responder system, so that React Native's own press logic runs. */
function sendTouch(eventName, pageX = BUTTON_SIZE / 2) {
  fireEvent(screen.getByRole('button'), eventName, {
    persist() {},
    nativeEvent: { pageX, pageY: BUTTON_SIZE / 2 },
    currentTarget: { measure: (callback) => callback(0, 0, BUTTON_SIZE, BUTTON_SIZE, 0, 0) },
  });
}

function renderButton() {
  const onActivate = jest.fn();
  render(<InstantTouchable onActivate={onActivate} />);
  return onActivate;
}

test('activates before the finger lifts', () => {
  const onActivate = renderButton();
  sendTouch('responderGrant');
  expect(onActivate).toHaveBeenCalledTimes(1);
});

test('activates once when the finger slides off and back', () => {
  const onActivate = renderButton();
  sendTouch('responderGrant');
  sendTouch('responderMove', 3 * BUTTON_SIZE);
  sendTouch('responderMove');
  sendTouch('responderRelease');
  expect(onActivate).toHaveBeenCalledTimes(1);
});

test("a screen reader's click activates it after a cancelled touch", () => {
  const onActivate = renderButton();
  sendTouch('responderGrant');
  sendTouch('responderTerminate');
  sendTouch('touchCancel');
  fireEvent(screen.getByRole('button'), 'click', {});
  expect(onActivate).toHaveBeenCalledTimes(2);
});
