import type { ReactElement } from 'react';

import { useStageStore } from '../../hooks/useStores';
import { BeatBar } from '../beat/BeatBar';

export function StageBeatBar({ height }: { height: number }): ReactElement {
  const song = useStageStore((state) => state.workingSong);
  return <BeatBar song={song} source="stage" height={height} />;
}
