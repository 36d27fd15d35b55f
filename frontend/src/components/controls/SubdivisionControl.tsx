import { METERS, SUBDIVISIONS, type Subdivision } from '@steady-set/core/rhythm/signature';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Segments, type SegmentOption } from '../ui/Segments';
import type { SongControlProps } from './types';

export function SubdivisionControl({
  song,
  onChange,
  testIDPrefix,
}: SongControlProps<'signature' | 'subdivision'>): ReactElement {
  const { t } = useTranslation();
  const { denominator, maxSubdivision } = METERS[song.signature];

  function createOption(value: Subdivision): SegmentOption<Subdivision> {
    const disabled = value > maxSubdivision;
    // In x/8 the beat is an eighth, so "Quarter" and "Eighth" would name the wrong notes.
    if (denominator === 8 && !disabled) {
      return {
        value,
        label: t('stage.perBeat', { clickCount: value }),
        accessibilityLabel: t('stage.clicksPerBeat', { count: value }),
      };
    }
    return { value, label: t(`stage.subdivisions.${value}`), disabled };
  }

  return (
    <Segments
      testID={`${testIDPrefix}-subdivision`}
      label={t('stage.subdivision')}
      options={SUBDIVISIONS.map(createOption)}
      value={song.subdivision}
      onChange={(subdivision) => onChange({ subdivision })}
    />
  );
}
