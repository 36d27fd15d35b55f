import { clampToRange, type NumericRange } from '@steady-set/core/clamp';
import type { Song } from '@steady-set/core/setlist/records';
import { useEffect, useEffectEvent, useLayoutEffect, useMemo, useRef, useState } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';

import { getDropIndex, getRowExtent, type Extent, type RowMetrics } from './rowLayout';

/** Rows per second, reached when the pointer pushes one row height into the edge of the list. */
const MAX_SCROLL_SPEED = 16;
/** Limits the scroll step that follows a slow frame. */
const MAX_FRAME_SECONDS = 0.1;

interface DragOptions {
  songs: readonly Song[];
  metrics: RowMetrics;
  getViewport: () => Extent;
  scrollToOffset: (offset: number) => void;
  onDrop: (songId: string, toIndex: number) => void;
}

export interface SongDrag {
  song: Song;
  fromIndex: number;
  toIndex: number;
  /** The row's distance from the top of the viewport when the drag started. */
  startTop: number;
  /** The distances from the top of the viewport that keep the row in view. */
  topRange: NumericRange;
}

/** Its identity is stable, so memoized rows can take it. */
export interface DragController {
  /** The pointer's vertical distance from where it was pressed. */
  translation: SharedValue<number>;
  startDrag: (songId: string) => void;
  /** `finalTranslation` is `null` when the system cancelled the gesture. */
  endDrag: (songId: string, finalTranslation: number | null) => void;
}

interface DragSession extends SongDrag {
  /** Scroll events lag behind auto-scroll, so the drag tracks the offset itself. */
  scrollOffset: number;
}

function getTargetIndex(
  { songs, metrics }: DragOptions,
  { fromIndex, startTop, topRange, scrollOffset }: DragSession,
  translation: number,
): number {
  return getDropIndex(metrics, {
    rowCount: songs.length,
    fromIndex,
    offset: scrollOffset + clampToRange(startTop + translation, topRange),
  });
}

/** Returns -1 to 1: how far the row pushes into the edge of the list that it moves toward. */
function getEdgeDepth(
  { metrics: { rowHeight }, getViewport }: DragOptions,
  { startTop }: DragSession,
  translation: number,
): number {
  const center = startTop + translation + rowHeight / 2;
  return translation < 0
    ? clampToRange(center / rowHeight - 1, { min: -1, max: 0 })
    : clampToRange((center - getViewport().length) / rowHeight + 1, { min: 0, max: 1 });
}

/**
 * Reorders by dragging. The drop index depends only on where the pointer is released, not on how
 * many events the gesture delivered, so a fast drag on a busy device is as exact as a slow one.
 */
export function useSongDrag(options: DragOptions): {
  drag: SongDrag | null;
  dragController: DragController;
} {
  const [drag, setDrag] = useState<SongDrag | null>(null);
  const translation = useSharedValue(0);
  // A drag can start and end between two renders.
  const sessionRef = useRef<DragSession | null>(null);
  const optionsRef = useRef(options);
  useLayoutEffect(() => {
    optionsRef.current = options;
  });

  const dragController = useMemo<DragController>(
    () => ({
      translation,
      startDrag(songId) {
        const { songs, metrics, getViewport } = optionsRef.current;
        const fromIndex = songs.findIndex(({ id }) => id === songId);
        const song = songs[fromIndex];
        if (!song) return;
        const viewport = getViewport();
        const startTop = getRowExtent(metrics, fromIndex).offset - viewport.offset;
        const topRange = {
          min: Math.min(startTop, 0),
          max: Math.max(startTop, viewport.length - metrics.rowHeight),
        };
        const startedDrag = { song, fromIndex, toIndex: fromIndex, startTop, topRange };
        sessionRef.current = { ...startedDrag, scrollOffset: viewport.offset };
        setDrag(startedDrag);
      },
      endDrag(songId, finalTranslation) {
        const session = sessionRef.current;
        if (session?.song.id !== songId) return;
        sessionRef.current = null;
        setDrag(null);
        const { songs, onDrop } = optionsRef.current;
        if (finalTranslation === null || songs[session.fromIndex]?.id !== songId) return;
        const toIndex = getTargetIndex(optionsRef.current, session, finalTranslation);
        if (toIndex !== session.fromIndex) onDrop(songId, toIndex);
      },
    }),
    [translation],
  );

  const followPointer = useEffectEvent((elapsedSeconds: number) => {
    const session = sessionRef.current;
    if (!session) return;
    const { songs, metrics, getViewport, scrollToOffset } = options;
    const edgeDepth = getEdgeDepth(options, session, translation.get());
    if (edgeDepth !== 0) {
      const distance = edgeDepth * MAX_SCROLL_SPEED * metrics.rowHeight * elapsedSeconds;
      const max = Math.max(0, getRowExtent(metrics, songs.length).offset - getViewport().length);
      session.scrollOffset = clampToRange(session.scrollOffset + distance, { min: 0, max });
      scrollToOffset(session.scrollOffset);
    }
    const toIndex = getTargetIndex(options, session, translation.get());
    if (drag && toIndex !== drag.toIndex) setDrag({ ...drag, toIndex });
  });

  // The song leaves `fromIndex` when it is dropped, or when sync moves or deletes it.
  const isDragging = drag !== null && options.songs[drag.fromIndex]?.id === drag.song.id;
  if (drag && !isDragging) setDrag(null);

  useEffect(() => {
    if (!isDragging) return;
    let previousTimestampMs: number | undefined;
    let frameId = requestAnimationFrame(function handleFrame(timestampMs) {
      const elapsedSeconds = (timestampMs - (previousTimestampMs ?? timestampMs)) / 1000;
      previousTimestampMs = timestampMs;
      followPointer(Math.min(elapsedSeconds, MAX_FRAME_SECONDS));
      frameId = requestAnimationFrame(handleFrame);
    });
    return () => cancelAnimationFrame(frameId);
  }, [isDragging]);

  return { drag, dragController };
}
