import type { ReactElement } from 'react';

import { usePlaybackStore, useStageStore } from '../../hooks/useStores';
import { PlayButton } from '../ui/PlayButton';

export function StagePlayButton({ testID }: { testID: string }): ReactElement {
  const isPlaying = usePlaybackStore((state) => state.source === 'stage');
  const togglePlayback = useStageStore((state) => state.togglePlayback);
  return <PlayButton testID={testID} isPlaying={isPlaying} onToggle={togglePlayback} />;
}
