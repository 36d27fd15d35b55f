import { METERS } from '@steady-set/core/rhythm/signature';
import { getSwingUnit, SWING_RANGE, SWING_UNITS } from '@steady-set/core/rhythm/swing';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CollapsibleGroup } from '../ui/CollapsibleGroup';
import { SegmentsField } from '../ui/SegmentsField';
import { Slider } from '../ui/Slider';
import { Text } from '../ui/Text';
import type { SongFieldsProps } from './types';

export const SwingGroup = memo(function SwingGroup({
  song,
  onChange,
}: SongFieldsProps): ReactElement {
  const { t } = useTranslation();
  const swingMark = t(`pattern.swingMarks.${getSwingUnit(song)}`, { swing: song.swing });
  // Only x/4 has a choice of unit, and a section can be in x/4 when its song is not.
  const hasUnitChoice = [song, ...song.sections].some(
    ({ signature }) => signature !== null && METERS[signature].denominator === 4,
  );

  return (
    <CollapsibleGroup
      testID="song-group-swing"
      icon="musical-notes-outline"
      title={t('song.swing.title')}
      summary={song.swing > SWING_RANGE.min ? swingMark : t('song.swing.straight')}
    >
      <View>
        <Slider
          testID="song-swing"
          label={t('song.swing.amount')}
          value={song.swing}
          valueText={`${song.swing}%`}
          range={SWING_RANGE}
          step={1}
          onChange={(swing) => onChange({ swing })}
        />
        <Text variant="caption" tone="secondary">
          {t('song.swing.hint')}
        </Text>
      </View>
      {hasUnitChoice && (
        <SegmentsField
          testID="song-swing-unit"
          label={t('song.swing.unit')}
          options={SWING_UNITS.map((value) => ({ value, label: t(`song.swing.units.${value}`) }))}
          value={song.swingUnit}
          onChange={(swingUnit) => onChange({ swingUnit })}
        />
      )}
    </CollapsibleGroup>
  );
});
