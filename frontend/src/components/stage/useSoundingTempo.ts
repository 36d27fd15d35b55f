import type { SongContent } from '@steady-set/core/setlist/song';
import { useShallow } from 'zustand/react/shallow';

import { usePlaybackStore, useStageStore } from '../../hooks/useStores';

interface SoundingTempo extends Pick<
  SongContent,
  'bpm' | 'signature' | 'tempoUnit' | 'tempoNotSet'
> {
  /** True while a section or the speed trainer sets the tempo in place of the song. */
  isOverridden: boolean;
}

/** The tempo and signature that are heard while playing, and the working song's while stopped. */
export function useSoundingTempo(): SoundingTempo {
  const song = useStageStore((state) => state.workingSong);
  const hasSpeedTrainer = useStageStore((state) => state.practice.speedTrainer !== null);
  return usePlaybackStore(
    useShallow(({ source, barStatus }) => {
      const status = source === 'stage' ? barStatus : null;
      const section = status?.section ? song.sections[status.section.index] : undefined;
      const isOverridden = status !== null && (hasSpeedTrainer || Boolean(section?.bpm));
      const { signature, tempoUnit } = status && section?.signature ? status : song;
      return {
        bpm: isOverridden ? status.bpm : song.bpm,
        tempoNotSet: song.tempoNotSet && !isOverridden,
        signature,
        tempoUnit,
        isOverridden,
      };
    }),
  );
}
