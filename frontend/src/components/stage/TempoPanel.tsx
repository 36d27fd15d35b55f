import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useStageStore } from '../../hooks/useStores';
import { NudgeButton } from './NudgeButton';
import { PracticeSheet } from './PracticeSheet';
import { StatusRow } from './StatusRow';
import { TempoDial } from './TempoDial';
import { ToolButton } from './ToolButton';

interface TempoPanelProps {
  dialSize: number;
  onFindSong: () => void;
}

/** The dial between − and +, with a secondary action in each corner. */
export function TempoPanel({ dialSize, onFindSong }: TempoPanelProps): ReactElement {
  const { t } = useTranslation();
  const [isPracticeOpen, setIsPracticeOpen] = useState(false);
  const isPracticeOn = useStageStore((state) => Object.values(state.practice).some(Boolean));
  const tempoNotSet = useStageStore((state) => state.workingSong.tempoNotSet);
  return (
    <View className="grow">
      <StatusRow testIDPrefix="stage" warning={tempoNotSet ? t('common.tempoNotSet') : undefined} />
      <View className="grow flex-row items-center justify-between">
        <NudgeButton direction="decrease" />
        <TempoDial size={dialSize} />
        <NudgeButton direction="increase" />
      </View>
      <View className="absolute bottom-0 left-0">
        <ToolButton
          testID="stage-practice"
          icon={isPracticeOn ? 'stopwatch' : 'stopwatch-outline'}
          caption={t('stage.practice.title')}
          isActive={isPracticeOn}
          onActivate={() => setIsPracticeOpen(true)}
        />
      </View>
      <View className="absolute bottom-0 right-0">
        <ToolButton
          testID="stage-find-song"
          aria-label={t('stage.call.title')}
          icon="search-outline"
          caption={t('stage.call.find')}
          onActivate={onFindSong}
        />
      </View>
      <PracticeSheet isVisible={isPracticeOpen} onClose={() => setIsPracticeOpen(false)} />
    </View>
  );
}
