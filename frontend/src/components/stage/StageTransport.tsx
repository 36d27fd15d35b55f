import type { ReactElement } from 'react';

import { useStageStore } from '../../hooks/useStores';
import { TapButton } from '../controls/TapButton';
import { NextButton } from './NextButton';
import { TransportRow } from './TransportRow';

export function StageTransport(): ReactElement {
  const tapTempo = useStageStore((state) => state.tapTempo);
  return (
    <TransportRow
      playTestID="stage-play"
      leading={<TapButton testID="stage-tap" onTap={tapTempo} />}
      trailing={<NextButton testID="stage-next" />}
    />
  );
}
