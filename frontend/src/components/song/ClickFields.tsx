import { BPM_RANGE } from '@steady-set/core/rhythm/tempo';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useTapTempo } from '../../hooks/useTapTempo';
import { useTempoText } from '../../hooks/useTempoText';
import { DrumBarsControl } from '../controls/DrumBarsControl';
import { SignatureControl } from '../controls/SignatureControl';
import { SoundControl } from '../controls/SoundControl';
import { SubdivisionControl } from '../controls/SubdivisionControl';
import { TapButton } from '../controls/TapButton';
import { VolumeControls } from '../controls/VolumeControls';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { Field } from '../ui/Field';
import { StepperField } from './StepperField';
import type { SongFieldsProps } from './types';

/** The same settings that Stage shows: tempo, signature, subdivision, sound and mix. */
export function ClickFields({ song, onChange }: SongFieldsProps): ReactElement {
  const { t } = useTranslation();
  const getTempoText = useTempoText();
  const changeBpm = (bpm: number): void => onChange({ bpm });
  const recordTap = useTapTempo(changeBpm);
  const controlProps = { song, onChange, testIDPrefix: 'song' };

  return (
    <>
      <View className="flex-row items-end gap-3">
        <StepperField
          testID="song-bpm"
          label={t('song.tempo', { unit: getTempoText(song).unit })}
          value={song.bpm}
          range={BPM_RANGE}
          onChange={changeBpm}
          className="flex-1"
        />
        <TapButton testID="song-tap" onTap={recordTap} className="w-24" />
      </View>
      {song.tempoNotSet && (
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <Badge tone="warning" icon="warning-outline" label={t('common.tempoNotSet')} />
          <Button
            variant="link"
            label={t('song.useTempo', { bpm: song.bpm })}
            onPress={() => changeBpm(song.bpm)}
          />
        </View>
      )}
      <Field label={t('stage.signature')}>
        <SignatureControl {...controlProps} />
      </Field>
      <Field label={t('stage.subdivision')}>
        <SubdivisionControl {...controlProps} />
      </Field>
      <View className="flex-row gap-1.5">
        <View className="flex-1">
          <SoundControl {...controlProps} />
        </View>
        <View className="flex-1">
          <DrumBarsControl {...controlProps} />
        </View>
      </View>
      <VolumeControls {...controlProps} />
    </>
  );
}
