import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';

import { Icon } from '../ui/Icon';

/** Starts a drag on touch-down. Screen readers use the row's move actions instead. */
export function DragHandle(): ReactElement {
  const startDrag = useReorderableDrag();
  // A mouse sends no touch events, and phones send no pointer events.
  const startProps =
    Platform.OS === 'web' ? { onPointerDown: startDrag } : { onTouchStart: startDrag };
  return (
    <View
      {...startProps}
      testID="song-drag-handle"
      aria-hidden
      className="w-12 select-none items-center justify-center web:cursor-grab web:touch-none"
    >
      <Icon name="menu-outline" color="secondary" />
    </View>
  );
}
