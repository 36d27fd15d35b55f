import { useRef, type ReactElement } from 'react';
import { Pressable, type GestureResponderEvent, type ViewProps } from 'react-native';

import { useStageStore } from '../../hooks/useStores';

/** A touch that travels further is a swipe or a scroll. */
const MAX_TAP_DISTANCE = 16;

interface AdvanceAreaProps extends Pick<ViewProps, 'testID' | 'className' | 'children'> {
  isLocked: boolean;
}

/** A tap on it acts as Next. Screen readers and keyboards skip it and use the Next button. */
export function AdvanceArea({
  isLocked,
  className = '',
  ...props
}: AdvanceAreaProps): ReactElement {
  const exitVampOrGoToNextSong = useStageStore((state) => state.exitVampOrGoToNextSong);
  const hasNextSong = useStageStore((state) => state.nextSong !== null);
  const pressedClass = hasNextSong && !isLocked ? 'active:opacity-60' : 'active:opacity-100';
  const startPointRef = useRef({ pageX: 0, pageY: 0 });

  /** Observes the touch without capturing it. */
  function recordStartPoint({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): false {
    startPointRef.current = { pageX, pageY };
    return false;
  }

  function handlePress({ nativeEvent }: GestureResponderEvent): void {
    const { pageX, pageY } = startPointRef.current;
    const distance = Math.hypot(nativeEvent.pageX - pageX, nativeEvent.pageY - pageY);
    if (!isLocked && distance <= MAX_TAP_DISTANCE) exitVampOrGoToNextSong();
  }

  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onStartShouldSetResponderCapture={recordStartPoint}
      onPress={handlePress}
      className={`select-none outline-none ${pressedClass} ${className}`}
      {...props}
    />
  );
}
