import { STAFF_HEIGHT, type Rectangle } from '@steady-set/core/notation/engraving';
import { layOutStaff, STAFF_BOUNDS } from '@steady-set/core/notation/staffLayout';
import type { DrumBar } from '@steady-set/core/notation/transcribe';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';
import Svg, { G, Path, Text as SvgText } from 'react-native-svg';

import { COLORS, FONT_FAMILIES } from '../../constants/tokens';
import { useMeasuredWidth } from '../../hooks/useMeasuredWidth';

const PLAYHEAD_WIDTH_IN_SPACES = 2;

function toPathData(rectangles: readonly Rectangle[], scale: number): string {
  return rectangles
    .map(
      ({ x, y, width, height }) =>
        `M${x * scale} ${y * scale}h${width * scale}v${height * scale}h${-width * scale}Z`,
    )
    .join('');
}

interface StaffProps extends DrumBar {
  playheadStep: DerivedValue<number>;
}

/** Draws in points, not through a viewBox: glyph outlines are then built at their final size. */
export const Staff = memo(function Staff({ playheadStep, ...bar }: StaffProps): ReactElement {
  const { width, onLayout } = useMeasuredWidth();
  const { scale, guideLines, rectangles, glyphs, stepCenters } = layOutStaff(bar, width);
  const height = (STAFF_BOUNDS.bottom - STAFF_BOUNDS.top) * scale;
  const playheadWidth = PLAYHEAD_WIDTH_IN_SPACES * scale;

  const playheadStyle = useAnimatedStyle(() => {
    const center = stepCenters[playheadStep.get()];
    return {
      opacity: center === undefined ? 0 : 1,
      transform: [{ translateX: center === undefined ? 0 : center * scale - playheadWidth / 2 }],
    };
  });

  return (
    <View aria-hidden onLayout={onLayout}>
      <Animated.View style={[{ position: 'absolute' }, playheadStyle]}>
        <View className="rounded-lg bg-accent/40" style={{ width: playheadWidth, height }} />
      </Animated.View>
      <View>
        <Svg width="100%" height={height}>
          <G transform={`translate(0 ${-STAFF_BOUNDS.top * scale})`} fill={COLORS.primary}>
            <Path testID="staff-lines" d={toPathData(guideLines, scale)} fill={COLORS.secondary} />
            <Path d={toPathData(rectangles, scale)} />
            {glyphs.map(({ id, character, x, y }) => (
              <SvgText
                key={id}
                testID={`staff-${id}`}
                x={x * scale}
                y={y * scale}
                fontFamily={FONT_FAMILIES.notation}
                fontSize={STAFF_HEIGHT * scale}
              >
                {character}
              </SvgText>
            ))}
          </G>
        </Svg>
      </View>
    </View>
  );
});
