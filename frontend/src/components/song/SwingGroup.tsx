import { SWING_RANGE, SWING_UNITS } from '@steady-set/core/setlist/song';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Slider } from '../ui/Slider';
import { FoldedGroup } from './FoldedGroup';
import { SegmentsField } from './SegmentsField';
import type { SongFieldsProps } from './types';

export function SwingGroup({ song, onChange }: SongFieldsProps): ReactElement {
  const { t } = useTranslation();
  const swingMark = t(`pattern.swingMarks.${song.swingUnit}`, { swing: song.swing });
  return (
    <FoldedGroup
      testID="song-group-swing"
      icon="musical-notes-outline"
      title={t('song.swing.title')}
      summary={song.swing > SWING_RANGE.min ? swingMark : t('song.swing.straight')}
    >
      <Slider
        testID="song-swing"
        label={t('song.swing.amount')}
        value={song.swing}
        valueText={`${song.swing}%`}
        range={SWING_RANGE}
        step={1}
        onChange={(swing) => onChange({ swing })}
      />
      <SegmentsField
        testID="song-swing-unit"
        label={t('song.swing.unit')}
        hint={t('song.swing.hint')}
        options={SWING_UNITS.map((value) => ({ value, label: t(`song.swing.units.${value}`) }))}
        value={song.swingUnit}
        onChange={(swingUnit) => onChange({ swingUnit })}
      />
    </FoldedGroup>
  );
}
