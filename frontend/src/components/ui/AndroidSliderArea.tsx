import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

/** The horizontal padding of Android's SeekBar. */
const TRACK_INSET = 16;
const ACTIVATION_DISTANCE = 6;

interface AndroidSliderAreaProps {
  /** `fraction` is 0 at the start of the track and 1 at its end. It is not clamped. */
  onDrag: (fraction: number) => void;
  children: ReactNode;
}

/** Android's slider is only as high as its thumb. This handles drags that start above or below. */
export function AndroidSliderArea({ onDrag, children }: AndroidSliderAreaProps): ReactElement {
  const [width, setWidth] = useState(0);
  const gesture = Gesture.Pan()
    .withTestId('slider-area')
    .runOnJS(true)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ x }) => onDrag((x - TRACK_INSET) / (width - 2 * TRACK_INSET)));

  return (
    <GestureDetector gesture={gesture}>
      <View onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>{children}</View>
    </GestureDetector>
  );
}
