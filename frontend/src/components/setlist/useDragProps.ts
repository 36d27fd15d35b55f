import type { Song } from '@steady-set/core/setlist/records';
import { useCallback, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import type { ReorderableListProps } from 'react-native-reorderable-list';
import { scheduleOnRN } from 'react-native-worklets';

const ACTIVATION_DISTANCE = 8;
/** In viewports: the visible one, one above and one below. */
const IDLE_WINDOW_SIZE = 3;

type DragProps = Required<
  Pick<ReorderableListProps<Song>, 'panGesture' | 'windowSize' | 'onDragStart' | 'onIndexChange'>
>;

/**
 * The dragged row is the cell at its old index, so the render window grows with the drag to keep
 * that cell mounted. Call `resetWindowSize` after the drop.
 */
export function useDragProps(visibleRowCount: number): DragProps & { resetWindowSize: () => void } {
  const startIndex = useSharedValue(0);
  const [draggedViewportCount, setDraggedViewportCount] = useState(0);
  // Vertical only, so that the swipe back still reaches the navigator.
  const [panGesture] = useState(() =>
    Gesture.Pan().activeOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE]),
  );

  const onDragStart = useCallback(
    ({ index }: { index: number }) => {
      'worklet';
      startIndex.set(index);
    },
    [startIndex],
  );

  const onIndexChange = useCallback(
    ({ index }: { index: number }) => {
      'worklet';
      const rowCount = Math.abs(index - startIndex.get());
      scheduleOnRN(setDraggedViewportCount, Math.floor(rowCount / visibleRowCount));
    },
    [startIndex, visibleRowCount],
  );

  return {
    panGesture,
    windowSize: IDLE_WINDOW_SIZE + 2 * draggedViewportCount,
    onDragStart,
    onIndexChange,
    resetWindowSize: () => setDraggedViewportCount(0),
  };
}
