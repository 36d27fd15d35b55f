import { DRUM_VOICES, type DrumVoice, type Pattern } from '@steady-set/core/rhythm/pattern';
import {
  containsStep,
  getCountName,
  getStepGroups,
  listSteps,
  type GroupedMeter,
  type StepRange,
} from '@steady-set/core/rhythm/stepGroups';
import { memo, useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';

import { MAX_CONTROL_FONT_SCALE } from '../../constants/tokens';
import { Text } from '../ui/Text';
import { GridCell } from './GridCell';

export const VOICE_LABEL_WIDTH = 50;
export const CELL_GAP = 4;
// The label column has a fixed width, so that eight cells fit on the narrowest phone.
const MAX_VOICE_LABEL_FONT_SCALE = 1.1;

interface GridPlayheadProps extends StepRange {
  /** The width of a cell plus the gap on its left. */
  columnWidth: number;
  playheadStep: DerivedValue<number>;
}

const GridPlayhead = memo(function GridPlayhead({
  startStep,
  stepCount,
  columnWidth,
  playheadStep,
}: GridPlayheadProps): ReactElement {
  const animatedStyle = useAnimatedStyle(() => {
    const columnIndex = playheadStep.get() - startStep;
    const isInRow = columnIndex >= 0 && columnIndex < stepCount;
    return {
      opacity: isInRow ? 1 : 0,
      transform: [{ translateX: isInRow ? columnIndex * columnWidth : 0 }],
    };
  });
  return (
    <Animated.View
      testID="pattern-playhead"
      style={[
        {
          position: 'absolute',
          bottom: 0,
          left: VOICE_LABEL_WIDTH + CELL_GAP,
          width: columnWidth - CELL_GAP,
          gap: CELL_GAP,
          pointerEvents: 'none',
        },
        animatedStyle,
      ]}
    >
      {DRUM_VOICES.map((voice) => (
        <View key={voice} className="h-touch rounded-lg border-2 border-primary" />
      ))}
    </Animated.View>
  );
});

const VoiceLabels = memo(function VoiceLabels(): ReactElement {
  const { t } = useTranslation();
  return (
    <View aria-hidden className="justify-end" style={{ width: VOICE_LABEL_WIDTH, gap: CELL_GAP }}>
      {DRUM_VOICES.map((voice) => (
        <View key={voice} className="h-touch justify-center">
          <Text
            variant="caption"
            tone="secondary"
            maxFontSizeMultiplier={MAX_VOICE_LABEL_FONT_SCALE}
          >
            {t(`pattern.shortVoices.${voice}`)}
          </Text>
        </View>
      ))}
    </View>
  );
});

interface GridRowProps extends GridPlayheadProps, GroupedMeter {
  pattern: Pattern;
  onToggle: (voice: DrumVoice, stepIndex: number) => void;
}

/** One line of the grid: the count above three voices, for a range of steps. */
export const GridRow = memo(function GridRow(props: GridRowProps): ReactElement {
  const { pattern, signature, startStep, stepCount, columnWidth, playheadStep, onToggle } = props;
  const { t } = useTranslation();
  const groups = getStepGroups(props);
  // useTranslation is slow to mount, so the cells share this one.
  const getCellLabel = useCallback(
    (voice: DrumVoice, step: number) =>
      t('pattern.cell', { voice: t(`pattern.voices.${voice}`), step }),
    [t],
  );

  return (
    <View testID="pattern-row" className="flex-row">
      <VoiceLabels />
      {listSteps(props).map((stepIndex) => {
        const { beatNumber, syllable } = getCountName(signature, stepIndex);
        const groupIndex = groups.findIndex((group) => containsStep(group, stepIndex));
        return (
          <View
            key={stepIndex}
            className="flex-1"
            style={{ maxWidth: columnWidth, paddingLeft: CELL_GAP, gap: CELL_GAP }}
          >
            <Text
              aria-hidden
              variant={syllable ? 'label' : 'control'}
              tone={syllable ? 'secondary' : 'primary'}
              maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
              className="text-center"
            >
              {syllable || beatNumber}
            </Text>
            {DRUM_VOICES.map((voice) => (
              <GridCell
                key={voice}
                voice={voice}
                stepIndex={stepIndex}
                isHit={pattern[voice][stepIndex] === true}
                isInEvenGroup={groupIndex % 2 === 0}
                getLabel={getCellLabel}
                onToggle={onToggle}
              />
            ))}
          </View>
        );
      })}
      <GridPlayhead
        startStep={startStep}
        stepCount={stepCount}
        columnWidth={columnWidth}
        playheadStep={playheadStep}
      />
    </View>
  );
});
