import type { DrumVoice } from '@steady-set/core/rhythm/pattern';
import { memo, type ReactElement } from 'react';

import { Touchable } from '../ui/Touchable';

interface GridCellProps {
  voice: DrumVoice;
  stepIndex: number;
  isHit: boolean;
  /** Alternate groups have different fills. */
  isInEvenGroup: boolean;
  getLabel: (voice: DrumVoice, step: number) => string;
  onToggle: (voice: DrumVoice, stepIndex: number) => void;
}

export const GridCell = memo(function GridCell({
  voice,
  stepIndex,
  isHit,
  isInEvenGroup,
  getLabel,
  onToggle,
}: GridCellProps): ReactElement {
  const step = stepIndex + 1;
  const emptyFill = isInEvenGroup ? 'bg-raised' : 'bg-card';
  return (
    <Touchable
      testID={`pattern-${voice}-${step}`}
      role="checkbox"
      aria-label={getLabel(voice, step)}
      aria-checked={isHit}
      onPress={() => onToggle(voice, stepIndex)}
      className={`h-touch rounded-lg ${isHit ? 'bg-accent' : emptyFill}`}
    />
  );
});
