import { useRef, type ReactElement } from 'react';
import type { GestureResponderEvent } from 'react-native';

import { flushDeferredRenders, runWithDeferredRenders } from '../../hooks/deferredRenders';
import { Touchable, type TouchableProps } from './Touchable';

// react-native-web delays onPressIn by 50 ms unless it gets this prop.
const NO_PRESS_DELAY = { delayPressIn: 0 };
// A finger that leaves the press area and returns fires onPressIn again, so the area has no edge.
const PRESS_RETENTION_OFFSET = 10_000;

interface InstantTouchableProps extends Omit<TouchableProps, 'onPress' | 'onPressIn'> {
  onActivate: (event: GestureResponderEvent) => void;
}

/** Activates on touch-down. Screen readers send a press without one, which activates it too. */
export function InstantTouchable({
  onActivate,
  className = '',
  ...props
}: InstantTouchableProps): ReactElement {
  const hasActivatedRef = useRef(false);

  function handlePressIn(event: GestureResponderEvent): void {
    hasActivatedRef.current = true;
    // The sound starts now, and the pressed look does not wait for the rest of the screen.
    runWithDeferredRenders(() => onActivate(event));
  }

  function handlePress(event: GestureResponderEvent): void {
    if (!hasActivatedRef.current) onActivate(event);
    hasActivatedRef.current = false;
    // A touch that is shorter than a frame has no pressed look to wait for.
    flushDeferredRenders();
  }

  function handleTouchCancel(): void {
    hasActivatedRef.current = false;
  }

  return (
    <Touchable
      {...NO_PRESS_DELAY}
      {...props}
      // A browser then draws the pressed look without rebuilding the screen's layers.
      className={`web:will-change-[opacity] ${className}`}
      pressRetentionOffset={PRESS_RETENTION_OFFSET}
      onPressIn={handlePressIn}
      onPress={handlePress}
      onTouchCancel={handleTouchCancel}
    />
  );
}
