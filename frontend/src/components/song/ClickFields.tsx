import { BPM_RANGE } from '@steady-set/core/rhythm/tempo';
import type { SongContent } from '@steady-set/core/setlist/song';
import { memo, type ReactElement, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInput } from 'react-native';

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
import { StepperField } from '../ui/StepperField';
import type { SongFieldsProps } from './types';

const FIELD_NAMES = [
  'bpm',
  'tempoUnit',
  'tempoNotSet',
  'signature',
  'pattern',
  'subdivision',
  'clickSound',
  'drumBars',
  'clickVolume',
  'drumVolume',
] as const;

interface ClickFieldsProps extends Pick<SongFieldsProps, 'onChange'> {
  song: Pick<SongContent, (typeof FIELD_NAMES)[number]>;
  bpmInputRef: RefObject<TextInput | null>;
}

function arePropsEqual(previous: ClickFieldsProps, next: ClickFieldsProps): boolean {
  return (
    previous.onChange === next.onChange &&
    FIELD_NAMES.every((name) => previous.song[name] === next.song[name])
  );
}

/** The same settings that Stage shows: tempo, signature, subdivision, sound and mix. */
export const ClickFields = memo(function ClickFields({
  song,
  onChange,
  bpmInputRef,
}: ClickFieldsProps): ReactElement {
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
          inputRef={bpmInputRef}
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
}, arePropsEqual);
