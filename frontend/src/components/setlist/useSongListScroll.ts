import type { Song } from '@steady-set/core/setlist/records';
import { useEffect, useEffectEvent, useRef, useState, type RefObject } from 'react';
import type { FlatList, LayoutChangeEvent } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useAnimatedScrollHandler, useSharedValue } from 'react-native-reanimated';
import type { ReorderableListProps } from 'react-native-reorderable-list';

import { useStores } from '../../hooks/useStores';
import { getRevealOffset, getRowExtent, type Extent, type RowMetrics } from './rowLayout';

interface SongListScroll {
  listRef: RefObject<FlatList<Song> | null>;
  listProps: Pick<
    ReorderableListProps<Song>,
    'onLayout' | 'onScroll' | 'onContentSizeChange' | 'contentContainerStyle'
  >;
  /** `fieldOffset` is the focused field's distance from the top of the expanded row. */
  setFieldOffset: (fieldOffset: number) => void;
}

/** Keeps in view the focused field, else the expanded row, else the active song. */
export function useSongListScroll(songs: readonly Song[], metrics: RowMetrics): SongListScroll {
  const { library } = useStores();
  const listRef = useRef<FlatList<Song>>(null);
  const scrollOffset = useSharedValue(0);
  const [viewportHeight, setViewportHeight] = useState(0);
  const [fieldOffset, setFieldOffset] = useState(0);
  const { rowHeight, expandedIndex, expandedHeight } = metrics;
  const isEditing = expandedIndex >= 0;
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));

  function revealExtent(target: Extent): void {
    const offset = getRevealOffset(target, { offset: scrollOffset.get(), length: viewportHeight });
    if (viewportHeight > 0 && offset !== scrollOffset.get())
      listRef.current?.scrollToOffset({ offset, animated: false });
  }

  function revealExpandedRow(): void {
    if (!isEditing) return;
    const extent = getRowExtent(metrics, expandedIndex);
    // The top of the list is above the keyboard wherever the list is placed.
    if (keyboardHeight > 0)
      listRef.current?.scrollToOffset({ offset: extent.offset + fieldOffset });
    else revealExtent(extent);
  }

  const handleEditorChange = useEffectEvent(revealExpandedRow);
  useEffect(
    () => handleEditorChange(),
    [expandedIndex, expandedHeight, viewportHeight, keyboardHeight, fieldOffset],
  );

  const revealActiveSong = useEffectEvent(() => {
    const { activeSongId } = library.getState();
    const activeIndex = songs.findIndex((song) => song.id === activeSongId);
    if (activeIndex < 0 || isEditing) return;
    // Twice the height also shows the song that comes next.
    revealExtent({ offset: getRowExtent(metrics, activeIndex).offset, length: 2 * rowHeight });
  });

  // A subscription, so that Next re-renders two rows and not the list.
  useEffect(() => {
    revealActiveSong();
    return library.subscribe((state, previousState) => {
      if (state.activeSongId !== previousState.activeSongId) revealActiveSong();
    });
  }, [library, viewportHeight]);

  return {
    listRef,
    setFieldOffset,
    listProps: {
      contentContainerStyle: { flexGrow: 1, paddingBottom: isEditing ? keyboardHeight : 0 },
      onLayout: ({ nativeEvent }: LayoutChangeEvent) =>
        setViewportHeight(nativeEvent.layout.height),
      onScroll: useAnimatedScrollHandler((event) => scrollOffset.set(event.contentOffset.y)),
      // The last row can scroll to the top only once the keyboard's padding has been laid out.
      onContentSizeChange: () => keyboardHeight > 0 && revealExpandedRow(),
    },
  };
}
