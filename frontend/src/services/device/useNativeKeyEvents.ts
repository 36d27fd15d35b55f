import type { KeyEvent } from '@steady-set/core/settings/keyDebouncer';
import { useKeyEventListener, type KeyEvent as NativeKeyEvent } from 'expo-key-event';
import { useEffect, useRef } from 'react';
import { AppState, Keyboard, Platform, TextInput } from 'react-native';

import type { KeyHandler } from './types';

const LISTENER_OPTIONS = {
  listenOnMount: false,
  listenToRelease: true,
  captureModifiers: true,
  preventReload: true,
};

const TEXT_FOCUS_POLL_INTERVAL_MS = 100;
/** KeyEvent.KEYCODE_BACK, for which expo-key-event has no name. */
const ANDROID_BACK_KEY = '4';
const FOCUS_NAVIGATION_KEY_PATTERN = /^(Arrow|Tab$)/;

function isTextInputFocused(): boolean {
  return TextInput.State.currentlyFocusedInput() !== null;
}

function getEventType(event: NativeKeyEvent): KeyEvent['type'] {
  // iOS does not repeat presses. There, `repeat` only means that the last press was cancelled.
  return event.repeat && Platform.OS === 'android' ? 'repeat' : event.eventType;
}

/** Android does not let the view consume these keys, so they can move the focus to a button. */
function canMoveFocus({ key, eventType }: NativeKeyEvent): boolean {
  return (
    Platform.OS === 'android' && eventType === 'press' && FOCUS_NAVIGATION_KEY_PATTERN.test(key)
  );
}

/** Passes key events to `handler`, and keeps the focus on expo-key-event's hidden view. */
export function useNativeKeyEvents(handler: KeyHandler | null): void {
  const takeFocusRef = useRef<(() => void) | null>(null);

  const { startListening, stopListening } = useKeyEventListener((event) => {
    const hasModifier = event.ctrlKey || event.altKey || event.metaKey;
    if (!handler || hasModifier || event.key === ANDROID_BACK_KEY || isTextInputFocused()) return;
    if (canMoveFocus(event)) takeFocusRef.current?.();
    handler({ code: event.key, type: getEventType(event), timestampMs: performance.now() });
  }, LISTENER_OPTIONS);

  useEffect(() => {
    if (!handler) return;
    let hasFocus = false;

    function takeFocus(): void {
      // The view takes the focus only when it is created.
      stopListening();
      startListening();
      hasFocus = true;
    }

    function restoreFocus(): void {
      if (isTextInputFocused()) hasFocus = false;
      else if (!hasFocus) takeFocus();
    }

    takeFocusRef.current = takeFocus;
    restoreFocus();
    // A connected pedal suppresses the on-screen keyboard, so no event marks the end of typing.
    const interval = setInterval(restoreFocus, TEXT_FOCUS_POLL_INTERVAL_MS);
    const appStateSubscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') hasFocus = false;
    });
    // Android's Back button hides the keyboard but leaves the field focused.
    const keyboardSubscription = Keyboard.addListener('keyboardDidHide', () => {
      if (Platform.OS === 'android') Keyboard.dismiss();
    });

    return () => {
      takeFocusRef.current = null;
      clearInterval(interval);
      appStateSubscription.remove();
      keyboardSubscription.remove();
      stopListening();
    };
  }, [handler, startListening, stopListening]);
}
