import { createTapRecorder } from '@steady-set/core/stage/tapTempo';
import { useState } from 'react';

import { useDevice } from './useStores';

/** Returns a handler for `TapButton`. It calls `onBpm` from the second tap of a sequence on. */
export function useTapTempo(onBpm: (bpm: number) => void): (timestampMs: number) => void {
  const { haptics } = useDevice();
  const [recordTap] = useState(createTapRecorder);
  return (timestampMs) => {
    haptics.trigger('tap');
    const bpm = recordTap(timestampMs);
    if (bpm !== null) onBpm(bpm);
  };
}
