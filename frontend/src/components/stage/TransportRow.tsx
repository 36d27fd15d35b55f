import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { usePlaybackStore, useStageStore } from '../../hooks/useStores';
import { PlayButton } from '../ui/PlayButton';

interface TransportRowProps {
  playTestID: string;
  leading: ReactNode;
  trailing: ReactNode;
}

/** Play/Stop, centred between two buttons of equal width. */
export function TransportRow({ playTestID, leading, trailing }: TransportRowProps): ReactElement {
  const isPlaying = usePlaybackStore((state) => state.source === 'stage');
  const togglePlayback = useStageStore((state) => state.togglePlayback);
  return (
    <View className="flex-row items-center gap-3 pb-3 pt-1">
      <View className="flex-1">{leading}</View>
      <PlayButton testID={playTestID} isPlaying={isPlaying} onToggle={togglePlayback} />
      <View className="flex-1">{trailing}</View>
    </View>
  );
}
