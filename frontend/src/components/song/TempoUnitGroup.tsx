import { TEMPO_UNITS } from '@steady-set/core/rhythm/tempo';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CollapsibleGroup } from '../ui/CollapsibleGroup';
import { SegmentsField } from '../ui/SegmentsField';
import type { SongFieldsProps } from './types';

/** The number is kept when the unit changes, since it is usually copied from a chart. */
export function TempoUnitGroup({ song, onChange }: SongFieldsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <CollapsibleGroup
      testID="song-group-tempo-unit"
      icon="speedometer-outline"
      title={t('song.tempoUnit.title')}
      summary={t(`song.tempoUnit.units.${song.tempoUnit}`)}
    >
      <SegmentsField
        testID="song-tempo-unit"
        label={t('song.tempoUnit.label')}
        hint={t(`song.tempoUnit.hints.${song.tempoUnit}`, { bpm: song.bpm })}
        options={TEMPO_UNITS.map((value) => ({ value, label: t(`song.tempoUnit.units.${value}`) }))}
        value={song.tempoUnit}
        onChange={(tempoUnit) => onChange({ tempoUnit })}
      />
    </CollapsibleGroup>
  );
}
