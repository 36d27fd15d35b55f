import type { BarStatus, Position } from '@steady-set/core/timeline/types';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';

import type { PlaybackSource } from '../store/playback/types';
import { usePlaybackStore } from './useStores';

export function usePlaybackPosition(_source: PlaybackSource): SharedValue<Position | null> {
  return useSharedValue<Position | null>(null);
}

/** Re-renders once per bar, and once per second while the practice timer runs. */
export function useBarStatus(source: PlaybackSource): BarStatus | null {
  return usePlaybackStore((state) => (state.source === source ? state.barStatus : null));
}
