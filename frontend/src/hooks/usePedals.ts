import { createKeyDebouncer } from '@steady-set/core/settings/keyDebouncer';
import type { PedalAction } from '@steady-set/core/settings/pedals';
import { useState } from 'react';

import { useKeyHandler } from './useKeyHandler';
import { useStores } from './useStores';

interface PedalOptions {
  /** Opens the screen's search for a called song. */
  onFindSong: () => void;
}

/** Runs the action bound to each pedal or key while the calling screen is in front. */
export function usePedals({ onFindSong }: PedalOptions): void {
  const { settings, stage, playback } = useStores();
  const [isDeliberatePress] = useState(createKeyDebouncer);

  const actionHandlers: Record<PedalAction, (timestampMs: number) => void> = {
    togglePlayback: () => stage.getState().togglePlayback(),
    nextSong: () => stage.getState().exitVampOrGoToNextSong(),
    previousSong: () => stage.getState().goToPreviousSong(),
    stopOrAdvance: () => stage.getState().stopOrAdvance(),
    increaseTempo: () => stage.getState().nudgeBpm(1),
    decreaseTempo: () => stage.getState().nudgeBpm(-1),
    tapTempo: (timestampMs) => stage.getState().tapTempo(timestampMs),
    toggleMute: () => playback.getState().toggleMute(),
    restartBar: () => playback.getState().restartBar(),
    exitVamp: () => playback.getState().exitVamp(),
    findSong: onFindSong,
  };

  useKeyHandler((event) => {
    const action = settings.getState().settings.keyBindings[event.code];
    if (!action) return false;
    if (isDeliberatePress(event, action)) actionHandlers[action](event.timestampMs);
    return true;
  });
}
