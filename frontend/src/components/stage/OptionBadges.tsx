import type { PracticeOptions } from '@steady-set/core/rhythm/practice';
import { SWING_RANGE, type SongContent } from '@steady-set/core/setlist/song';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { usePlaybackStore, useStageStore } from '../../hooks/useStores';
import { Badge } from '../ui/Badge';

const MIN_ROW_LENGTH = 2;

function formatDuration(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

function getPracticeLabels(
  { speedTrainer, gapTrainer, timerSeconds }: PracticeOptions,
  remainingSeconds: number | null,
  t: TFunction,
): string[] {
  return [
    speedTrainer && t('stage.badges.speedTrainer', { ...speedTrainer }),
    gapTrainer && t('stage.badges.gapTrainer', { ...gapTrainer }),
    timerSeconds &&
      t('stage.badges.timer', { time: formatDuration(remainingSeconds ?? timerSeconds) }),
  ].filter((label) => typeof label === 'string');
}

function getSongLabels(song: SongContent, t: TFunction): string[] {
  return [
    song.segue && t('stage.badges.segue'),
    song.countInBars > 0 && t('stage.badges.countIn', { barCount: song.countInBars }),
    song.clickBars > 0 && t(`stage.badges.${song.clickEnding}`, { barNumber: song.clickBars }),
    song.sections.length > 0 && t('stage.badges.sections', { count: song.sections.length }),
    song.swing > SWING_RANGE.min && t('stage.badges.swing', { percent: song.swing }),
    song.grouping.length > 0 && song.grouping.join('+'),
    song.accents.length > 0 && t('stage.badges.accents'),
  ].filter((label) => typeof label === 'string');
}

interface OptionBadgesProps {
  warning?: string;
  testID: string;
}

/** One badge for each option in force, on up to two rows that scroll when they do not fit. */
export function OptionBadges({ warning, testID }: OptionBadgesProps): ReactElement | null {
  const { t } = useTranslation();
  const remainingSeconds = usePlaybackStore(
    (state) => state.barStatus?.timerRemainingSeconds ?? null,
  );
  const labels = useStageStore(
    useShallow(({ practice, workingSong }) => [
      ...(warning ? [warning] : []),
      ...getPracticeLabels(practice, remainingSeconds, t),
      ...getSongLabels(workingSong, t),
    ]),
  );
  if (labels.length === 0) return null;
  const firstRowLength = Math.max(MIN_ROW_LENGTH, Math.ceil(labels.length / 2));
  const rows = [labels.slice(0, firstRowLength), labels.slice(firstRowLength)];

  return (
    <ScrollView
      testID={testID}
      horizontal
      role="group"
      aria-label={t('stage.badges.title')}
      tabIndex={0}
      showsHorizontalScrollIndicator={false}
      className="w-full grow-0"
      contentContainerClassName="grow items-center justify-center"
    >
      <View className="items-center gap-px">
        {rows.map((rowLabels, rowIndex) => (
          <View key={rowIndex} className="flex-row gap-1">
            {rowLabels.map((label) => (
              <Badge key={label} label={label} tone={label === warning ? 'warning' : 'accent'} />
            ))}
          </View>
        ))}
      </View>
    </ScrollView>
  );
}
