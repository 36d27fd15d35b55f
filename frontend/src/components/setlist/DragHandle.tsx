import { memo, useMemo, type ReactElement } from 'react';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import type { DragController } from './useSongDrag';

interface DragHandleProps {
  songId: string;
  controller: DragController;
}

/** Screen readers use the row's move actions instead. */
export const DragHandle = memo(function DragHandle({
  songId,
  controller: { translation, startDrag, endDrag },
}: DragHandleProps): ReactElement {
  // The gesture's own `translationY` omits the movement that activated it.
  const pressY = useSharedValue(0);
  const canStartDrag = useSharedValue(false);

  const gesture = useMemo(() => {
    /** The drag starts with the first movement, so the pressed look does not wait for the list. */
    function followPointer({ absoluteY }: { absoluteY: number }): void {
      'worklet';
      translation.set(absoluteY - pressY.get());
      if (!canStartDrag.get() || absoluteY === pressY.get()) return;
      canStartDrag.set(false);
      scheduleOnRN(startDrag, songId);
    }

    return (
      Gesture.Pan()
        .withTestId(`song-drag-${songId}`)
        // Activates before the scroll view can claim the touch.
        .minDistance(0)
        .onBegin(({ absoluteY }) => {
          pressY.set(absoluteY);
          canStartDrag.set(true);
        })
        .onStart(followPointer)
        .onUpdate(followPointer)
        // The last update can precede the pointer's last movement.
        .onTouchesUp(({ changedTouches: [touch] }) => {
          if (touch) followPointer(touch);
        })
        .onFinalize((_, isCompleted) => {
          canStartDrag.set(false);
          scheduleOnRN(endDrag, songId, isCompleted ? translation.get() : null);
        })
    );
  }, [songId, pressY, canStartDrag, translation, startDrag, endDrag]);

  return (
    <GestureDetector gesture={gesture}>
      <Touchable
        testID="song-drag-handle"
        role="none"
        aria-hidden
        accessible={false}
        tabIndex={-1}
        className="w-12 items-center justify-center web:cursor-grab"
      >
        <Icon name="menu-outline" color="secondary" />
      </Touchable>
    </GestureDetector>
  );
});
