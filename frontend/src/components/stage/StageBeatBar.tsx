import { memo, useDeferredValue, type ReactElement } from 'react';

import { useStageStore } from '../../hooks/useStores';
import { BeatBar } from '../beat/BeatBar';

const MemoizedBeatBar = memo(BeatBar);

export function StageBeatBar({ height }: { height: number }): ReactElement {
  // Only the dots depend on `song`, so a new tempo or song name is painted before them.
  const song = useDeferredValue(useStageStore((state) => state.workingSong));
  return <MemoizedBeatBar song={song} source="stage" height={height} />;
}
