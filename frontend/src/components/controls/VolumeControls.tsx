import { VOLUME_RANGE } from '@steady-set/core/setlist/song';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Slider } from '../ui/Slider';
import type { SongControlProps } from './types';

const VOLUME_STEP = 0.05;

function formatVolume(volume: number): string {
  return `${Math.round(volume * 100)}%`;
}

export function VolumeControls({
  song,
  onChange,
  testIDPrefix,
}: SongControlProps<'clickVolume' | 'drumVolume'>): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="group" aria-label={t('stage.volumes')} className="flex-row gap-5">
      <Slider
        testID={`${testIDPrefix}-click-volume`}
        label={t('stage.click')}
        value={song.clickVolume}
        valueText={formatVolume(song.clickVolume)}
        range={VOLUME_RANGE}
        step={VOLUME_STEP}
        onChange={(clickVolume) => onChange({ clickVolume })}
        className="flex-1"
      />
      <Slider
        testID={`${testIDPrefix}-drum-volume`}
        label={t('stage.drums')}
        value={song.drumVolume}
        valueText={formatVolume(song.drumVolume)}
        range={VOLUME_RANGE}
        step={VOLUME_STEP}
        onChange={(drumVolume) => onChange({ drumVolume })}
        className="flex-1"
      />
    </View>
  );
}
