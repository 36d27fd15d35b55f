import { getNotesPreview } from '@steady-set/core/setlist/search';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, {
  clamp,
  useAnimatedStyle,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import { Icon } from '../ui/Icon';
import { SongSummary } from './SongSummary';
import type { SongDrag } from './useSongDrag';

const SHIFT_ANIMATION = { duration: 150 };

interface DraggedRowProps {
  drag: SongDrag;
  translation: SharedValue<number>;
  height: number;
}

/** The copy of the dragged row that follows the pointer, over the list. */
export function DraggedRow({ drag, translation, height }: DraggedRowProps): ReactElement {
  const { song, startTop } = drag;
  const { min, max } = drag.topRange;
  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: clamp(startTop + translation.get(), min, max) }],
  }));
  return (
    <Animated.View
      testID="dragged-row"
      aria-hidden
      style={[
        { position: 'absolute', top: 0, width: '100%', pointerEvents: 'none' },
        positionStyle,
      ]}
    >
      <View
        className="flex-row items-center gap-3 rounded-button bg-raised px-4"
        style={{ height }}
      >
        <View className="w-3.5" />
        <SongSummary song={song} detail={getNotesPreview(song.notes)} />
        <View className="w-10" />
        <Icon name="menu-outline" color="accent" />
      </View>
    </Animated.View>
  );
}

interface SlidingViewProps {
  shift: number;
  isHidden: boolean;
  children: ReactNode;
}

function SlidingView({ shift, isHidden, children }: SlidingViewProps): ReactElement {
  const shiftStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: withTiming(shift, SHIFT_ANIMATION) }],
  }));
  return (
    <Animated.View style={[{ opacity: isHidden ? 0 : 1 }, shiftStyle]}>{children}</Animated.View>
  );
}

/** A row that slides by `shift` points to leave a gap for the dragged one. */
export function ShiftedRow({
  index,
  ...props
}: SlidingViewProps & { index: number }): ReactElement {
  // A drop moves a shifted row to where it is already drawn. A new key clears its transform in
  // that same commit, which an update on the UI thread would miss.
  const [previous, setPrevious] = useState({ index, shift: props.shift, key: 0 });
  if (previous.index !== index || previous.shift !== props.shift) {
    const isDropped = previous.index !== index && previous.shift !== 0;
    setPrevious({ index, shift: props.shift, key: previous.key + (isDropped ? 1 : 0) });
  }
  return <SlidingView key={previous.key} {...props} />;
}
