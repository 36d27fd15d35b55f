import type { SongContent } from '@steady-set/core/setlist/song';
import { useMemo } from 'react';
import { useDerivedValue, type DerivedValue } from 'react-native-reanimated';

import { usePlaybackPosition } from '../../hooks/usePlaybackPosition';
import type { PlaybackSource } from '../../store/playback/types';

const NO_STEP = -1;

/** The step of `song.pattern` that is being heard, on the UI thread; -1 when there is none. */
export function usePlayheadStep(
  { sections, signature }: SongContent,
  source: PlaybackSource,
  hasPlayhead: boolean,
): DerivedValue<number> {
  const position = usePlaybackPosition(source);
  const hasOtherPatternBySection = useMemo(
    () =>
      sections.map(
        (section) => section.pattern !== null || (section.signature ?? signature) !== signature,
      ),
    [sections, signature],
  );

  return useDerivedValue(() => {
    const current = position.get();
    if (!hasPlayhead || !current || current.isCountIn) return NO_STEP;
    const { sectionIndex, stepIndex } = current;
    return sectionIndex !== null && hasOtherPatternBySection[sectionIndex] ? NO_STEP : stepIndex;
  });
}
