import { DRUM_VOICES } from '@steady-set/core/rhythm/pattern';
import { getCountName } from '@steady-set/core/rhythm/stepGroups';
import { getSwingUnit, SWING_RANGE } from '@steady-set/core/rhythm/swing';
import type { SongContent } from '@steady-set/core/setlist/song';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MAX_CONTROL_FONT_SCALE } from '../../constants/tokens';
import type { PlaybackSource } from '../../store/playback/types';
import { Text } from '../ui/Text';
import { Staff } from './Staff';
import { usePlayheadStep } from './usePlayheadStep';

/** The staff in words, such as "Drum staff in 4/4. Kick: 1, 3". */
function describeStaff({ pattern, signature }: SongContent, t: TFunction): string {
  const voiceDescriptions = DRUM_VOICES.flatMap((voice) => {
    const counts = pattern[voice].flatMap((isHit, stepIndex) => {
      const { beatNumber, syllable } = getCountName(signature, stepIndex);
      return isHit ? [`${beatNumber} ${syllable}`.trim()] : [];
    });
    return counts.length > 0 ? [`${t(`pattern.voices.${voice}`)}: ${counts.join(', ')}`] : [];
  });
  return [t('pattern.staff', { signature }), ...voiceDescriptions].join('. ');
}

interface PatternNotationProps {
  song: SongContent;
  source: PlaybackSource;
  hasPlayhead: boolean;
}

export function PatternNotation({ song, source, hasPlayhead }: PatternNotationProps): ReactElement {
  const { t } = useTranslation();
  const playheadStep = usePlayheadStep(song, source, hasPlayhead);
  const { pattern, signature, grouping, swing } = song;
  return (
    <View className="gap-1 py-2">
      <View className="min-h-5 flex-row flex-wrap gap-x-4">
        {grouping.length > 0 && (
          <Text variant="notice" maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
            ({grouping.join('+')})
          </Text>
        )}
        {swing > SWING_RANGE.min && (
          <Text
            testID="staff-swing"
            variant="notice"
            maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          >
            {t(`pattern.swingMarks.${getSwingUnit(song)}`, { swing })}
          </Text>
        )}
      </View>
      <View testID="pattern-staff" accessible role="img" aria-label={describeStaff(song, t)}>
        <Staff
          pattern={pattern}
          signature={signature}
          grouping={grouping}
          playheadStep={playheadStep}
        />
      </View>
    </View>
  );
}
