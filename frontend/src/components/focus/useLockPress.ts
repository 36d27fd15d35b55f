import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { GestureResponderEvent } from 'react-native';

import type { TouchableProps } from '../ui/Touchable';

export const UNLOCK_HOLD_MS = 1000;

interface LockPress {
  /** A hold that will unlock is in progress. */
  isUnlocking: boolean;
  pressProps: TouchableProps;
}

function isKeyEvent(event: GestureResponderEvent): boolean {
  return 'key' in event;
}

/** A press locks and only a hold unlocks, with a finger or with the Enter key. */
export function useLockPress(isLocked: boolean, onChange: (isLocked: boolean) => void): LockPress {
  const [holdSource, setHoldSource] = useState<'pointer' | 'key' | null>(null);
  // A tap also focuses the button, which would then receive the Enter key of a held pedal.
  const hasPointerFocusRef = useRef(false);
  const unlock = useEffectEvent(() => onChange(false));

  // Pressable reports no long press for a key.
  useEffect(() => {
    if (holdSource !== 'key') return;
    const timer = setTimeout(unlock, UNLOCK_HOLD_MS);
    return () => clearTimeout(timer);
  }, [holdSource]);

  function handlePressIn(event: GestureResponderEvent): void {
    if (!isKeyEvent(event)) {
      hasPointerFocusRef.current = true;
      setHoldSource('pointer');
    } else if (!hasPointerFocusRef.current) {
      // A key locks as it goes down, so that its release after a hold cannot lock again.
      if (isLocked) setHoldSource('key');
      else onChange(true);
    }
  }

  return {
    isUnlocking: isLocked && holdSource !== null,
    pressProps: {
      delayLongPress: UNLOCK_HOLD_MS,
      onPressIn: handlePressIn,
      onPressOut: () => setHoldSource(null),
      onPress: (event) => {
        if (!isKeyEvent(event)) onChange(true);
      },
      onLongPress: () => onChange(!isLocked),
      onBlur: () => {
        hasPointerFocusRef.current = false;
      },
    },
  };
}
