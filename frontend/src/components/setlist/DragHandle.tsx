import { memo, useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector, type PanGesture } from 'react-native-gesture-handler';
import { useReorderableDrag } from 'react-native-reorderable-list';

import { Icon } from '../ui/Icon';

// Below the scroll view's own threshold, so the handle wins even while JavaScript is busy.
const ACTIVATION_DISTANCE = 2;

/** Starts a drag, which `listGesture` then follows. Screen readers use the row's move actions. */
export const DragHandle = memo(function DragHandle({
  listGesture,
}: {
  listGesture: PanGesture;
}): ReactElement {
  const startDrag = useReorderableDrag();
  const [isPressed, setIsPressed] = useState(false);
  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .minDistance(ACTIVATION_DISTANCE)
        .simultaneousWithExternalGesture(listGesture)
        .runOnJS(true)
        .onBegin(() => setIsPressed(true))
        .onStart(startDrag)
        .onFinalize(() => setIsPressed(false)),
    [listGesture, startDrag],
  );
  return (
    <GestureDetector gesture={gesture}>
      <View
        testID="song-drag-handle"
        aria-hidden
        className="w-12 items-center justify-center web:cursor-grab"
      >
        <Icon name="menu-outline" color={isPressed ? 'accent' : 'secondary'} />
      </View>
    </GestureDetector>
  );
});
