import { useIsFocused } from '@react-navigation/native';
import type { Song } from '@steady-set/core/setlist/records';
import { useEffect, useEffectEvent, useRef, useState, type RefObject } from 'react';
import type { FlatList, FlatListProps } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { useStores } from '../../hooks/useStores';
import { getRevealOffset, getRowExtent, type Extent, type RowMetrics } from './rowLayout';

const ROUNDING_TOLERANCE = 4;

interface SongListScroll {
  listRef: RefObject<FlatList<Song> | null>;
  listProps: Partial<FlatListProps<Song>>;
  viewportHeight: number;
  getViewport: () => Extent;
  scrollToOffset: (offset: number) => void;
  /** `fieldOffset` is the focused field's distance from the top of the expanded row. */
  setFieldOffset: (fieldOffset: number) => void;
}

/** Scrolls to the focused field, the expanded row, the active song and a song just added. */
export function useSongListScroll(songs: readonly Song[], metrics: RowMetrics): SongListScroll {
  const { library } = useStores();
  const isFocused = useIsFocused();
  const listRef = useRef<FlatList<Song>>(null);
  // A hidden list cannot scroll, so the song waits here until the list is visible.
  const pendingSongIdRef = useRef(library.getState().activeSongId);
  const previousSongsRef = useRef(songs);
  const contentHeightRef = useRef(0);
  const scrollOffsetRef = useRef(0);
  const [viewportHeight, setViewportHeight] = useState(0);
  const [fieldOffset, setFieldOffset] = useState(0);
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const { rowHeight, expandedIndex, expandedHeight } = metrics;
  const isEditing = expandedIndex >= 0;

  const getViewport = (): Extent => ({ offset: scrollOffsetRef.current, length: viewportHeight });
  const isInView = (target: Extent): boolean =>
    getRevealOffset(target, getViewport()) === scrollOffsetRef.current;

  function scrollToOffset(offset: number): void {
    listRef.current?.scrollToOffset({ offset, animated: false });
  }

  function revealExtent(target: Extent): void {
    if (!isInView(target)) scrollToOffset(getRevealOffset(target, getViewport()));
  }

  function revealExpandedRow(): void {
    if (!isEditing) return;
    const extent = getRowExtent(metrics, expandedIndex);
    // The top of the list is above the keyboard wherever the list is placed.
    if (isKeyboardVisible) listRef.current?.scrollToOffset({ offset: extent.offset + fieldOffset });
    else revealExtent(extent);
  }

  function revealPendingSong(): void {
    if (pendingSongIdRef.current === null || !isFocused || viewportHeight === 0) return;
    const index = songs.findIndex((song) => song.id === pendingSongIdRef.current);
    pendingSongIdRef.current = null;
    if (index < 0 || isEditing) return;
    // Twice the height also shows the song that comes next.
    revealExtent({ offset: getRowExtent(metrics, index).offset, length: 2 * rowHeight });
  }

  /** An active song that is in view stays there, as when a sheet settles or the device rotates. */
  function resizeViewport(height: number): void {
    // A browser reports a height of 0 for a screen lower in the stack.
    if (height === 0 || height === viewportHeight) return;
    const { activeSongId } = library.getState();
    const activeIndex = songs.findIndex((song) => song.id === activeSongId);
    if (isInView(getRowExtent(metrics, activeIndex))) pendingSongIdRef.current ??= activeSongId;
    setViewportHeight(height);
  }

  const handleEditorChange = useEffectEvent(revealExpandedRow);
  useEffect(
    () => handleEditorChange(),
    [expandedIndex, expandedHeight, viewportHeight, fieldOffset],
  );

  useEffect(() => {
    const previousSongs = previousSongsRef.current;
    previousSongsRef.current = songs;
    if (songs.length > previousSongs.length && library.getState().changeOrigin === 'user')
      pendingSongIdRef.current =
        songs.find((song, index) => song.id !== previousSongs[index]?.id)?.id ?? null;
  }, [library, songs]);

  const handlePendingSong = useEffectEvent(revealPendingSong);
  useEffect(() => handlePendingSong(), [isFocused, viewportHeight]);

  // A subscription, so that Next re-renders two rows and not the list.
  useEffect(
    () =>
      library.subscribe(({ activeSongId }, previousState) => {
        if (activeSongId === previousState.activeSongId) return;
        pendingSongIdRef.current = activeSongId;
        handlePendingSong();
      }),
    [library],
  );

  return {
    listRef,
    viewportHeight,
    getViewport,
    scrollToOffset,
    setFieldOffset,
    listProps: {
      contentContainerStyle: {
        flexGrow: 1,
        // Lets the last row's last field scroll clear of the keyboard.
        paddingBottom: isEditing && isKeyboardVisible ? viewportHeight : 0,
      },
      scrollEventThrottle: 1,
      onScroll({ nativeEvent }) {
        scrollOffsetRef.current = nativeEvent.contentOffset.y;
      },
      onLayout: ({ nativeEvent }) => resizeViewport(nativeEvent.layout.height),
      // An offset past the old content's end is reachable only after the new layout.
      onContentSizeChange(_, contentHeight) {
        // Pixel rounding changes the height slightly as rows mount during a scroll.
        if (Math.abs(contentHeight - contentHeightRef.current) <= ROUNDING_TOLERANCE) return;
        contentHeightRef.current = contentHeight;
        revealExpandedRow();
        revealPendingSong();
      },
    },
  };
}
