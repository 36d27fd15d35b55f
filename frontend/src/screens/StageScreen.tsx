import { BPM_RANGE } from '@steady-set/core/rhythm/tempo';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BeatBar } from '../components/beat/BeatBar';
import { TapButton } from '../components/controls/TapButton';
import { StageHeader } from '../components/stage/StageHeader';
import { StageOptions } from '../components/stage/StageOptions';
import { StagePlayButton } from '../components/stage/StagePlayButton';
import { Button } from '../components/ui/Button';
import { Screen } from '../components/ui/Screen';
import { Text } from '../components/ui/Text';
import { Input } from '../components/ui/TextField';
import { useIntegerInput } from '../hooks/useIntegerInput';
import { useStageStore } from '../hooks/useStores';

export function StageScreen(): ReactElement {
  const { t } = useTranslation();
  const stage = useStageStore((state) => state);
  const inputProps = useIntegerInput({
    value: stage.workingSong.bpm,
    range: BPM_RANGE,
    onChange: (bpm) => stage.changeWorkingSong({ bpm }),
    commitOn: 'blur',
  });
  return (
    <Screen testID="stage-screen">
      <View className="gap-2 px-4">
        <StageHeader />
        <BeatBar song={stage.workingSong} source="stage" height={96} />
        <Input {...inputProps} testID="stage-bpm" label={t('stage.tempo')} />
        <StageOptions />
        <View className="flex-row items-center gap-4">
          <TapButton testID="stage-tap" onTap={stage.tapTempo} className="flex-1" />
          <StagePlayButton testID="stage-play" />
          <Button
            testID="stage-next"
            label={t('stage.next')}
            disabled={!stage.nextSong}
            onPress={stage.goToNextSong}
          />
        </View>
        <Text testID="stage-song-name">{stage.loadedSong?.name}</Text>
      </View>
    </Screen>
  );
}
