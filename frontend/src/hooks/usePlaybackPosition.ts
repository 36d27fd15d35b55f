import { useFocusEffect } from '@react-navigation/native';
import { getPosition } from '@steady-set/core/timeline/position';
import type { Position, SegmentTiming } from '@steady-set/core/timeline/types';
import { useCallback } from 'react';
import {
  useFrameCallback,
  useSharedValue,
  type FrameInfo,
  type SharedValue,
} from 'react-native-reanimated';

import type { PlaybackSource, PlaybackState } from '../store/playback/types';
import { requestRender } from './deferredRenders';
import { useStores } from './useStores';

/** A longer interval is a dropped frame, not the display's refresh rate. */
const MAX_FRAME_INTERVAL_MS = 1000 / 60;

/**
 * Updates on the UI thread for each frame, with no React render. It is `null`, and costs nothing,
 * while `source` is not playing or the screen is not focused.
 */
export function usePlaybackPosition(source: PlaybackSource): SharedValue<Position | null> {
  const { playback } = useStores();
  const timings = useSharedValue<SegmentTiming[]>([]);
  const offsetSeconds = useSharedValue(0);
  const position = useSharedValue<Position | null>(null);

  const updatePosition = useCallback(
    ({ timestamp, timeSincePreviousFrame }: FrameInfo) => {
      'worklet';
      const frameMs = Math.min(timeSincePreviousFrame ?? Infinity, MAX_FRAME_INTERVAL_MS);
      const time = timestamp / 1000 + offsetSeconds.get();
      position.set(getPosition(timings.get(), time, frameMs / 2 / 1000));
    },
    [offsetSeconds, position, timings],
  );
  const frameCallback = useFrameCallback(updatePosition, false);

  useFocusEffect(
    useCallback(() => {
      function setActive(isActive: boolean): void {
        if (frameCallback.isActive === isActive) return;
        frameCallback.setActive(isActive);
        if (!isActive) position.set(null);
      }

      function updateActiveState(): void {
        const state = playback.getState();
        setActive(state.source === source && state.visualOffsetSeconds !== null);
      }

      function copyState(state: PlaybackState, previousState?: PlaybackState): void {
        if (state.timeline !== previousState?.timeline) {
          timings.set(state.timeline?.segments.map(({ timing }) => timing) ?? []);
        }
        if (state.visualOffsetSeconds !== null) offsetSeconds.set(state.visualOffsetSeconds);
        // The first beat is heard several frames after Play, so the animation can wait for one.
        requestRender(updateActiveState);
      }

      copyState(playback.getState());
      const unsubscribe = playback.subscribe(copyState);
      return () => {
        unsubscribe();
        setActive(false);
      };
    }, [frameCallback, offsetSeconds, playback, position, source, timings]),
  );

  return position;
}
