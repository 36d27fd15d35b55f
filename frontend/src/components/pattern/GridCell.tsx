import type { DrumVoice } from '@steady-set/core/rhythm/pattern';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Touchable } from '../ui/Touchable';

interface GridCellProps {
  voice: DrumVoice;
  stepIndex: number;
  isHit: boolean;
  /** Alternate groups have different fills. */
  isInEvenGroup: boolean;
  onToggle: (voice: DrumVoice, stepIndex: number) => void;
}

export const GridCell = memo(function GridCell({
  voice,
  stepIndex,
  isHit,
  isInEvenGroup,
  onToggle,
}: GridCellProps): ReactElement {
  const { t } = useTranslation();
  const step = stepIndex + 1;
  const emptyFill = isInEvenGroup ? 'bg-raised' : 'bg-card';
  return (
    <Touchable
      testID={`pattern-${voice}-${step}`}
      role="checkbox"
      aria-label={t('pattern.cell', { voice: t(`pattern.voices.${voice}`), step })}
      aria-checked={isHit}
      onPress={() => onToggle(voice, stepIndex)}
      className={`h-touch rounded-lg ${isHit ? 'bg-accent' : emptyFill}`}
    />
  );
});
