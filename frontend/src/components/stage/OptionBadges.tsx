import type { PracticeOptions } from '@steady-set/core/rhythm/practice';
import { SWING_RANGE } from '@steady-set/core/rhythm/swing';
import type { SongContent } from '@steady-set/core/setlist/song';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';

import { usePlaybackStore, useStageStore } from '../../hooks/useStores';
import { BadgeRow } from './BadgeRow';

function formatMinutesAndSeconds(seconds: number): string {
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
      t('stage.badges.timer', { time: formatMinutesAndSeconds(remainingSeconds ?? timerSeconds) }),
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

/** One badge for each option in force. */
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
  const songId = useStageStore((state) => state.loadedSong?.id);
  if (labels.length === 0) return null;
  // The key returns the row to its first badge when the song or the number of options changes.
  return (
    <BadgeRow
      key={`${songId}:${labels.length}`}
      testID={testID}
      labels={labels}
      warningLabel={warning}
    />
  );
}
