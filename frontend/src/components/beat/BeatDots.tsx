import {
  getEffectiveAccents,
  getGroupStartIndexes,
  type BeatAccent,
} from '@steady-set/core/rhythm/accents';
import type { SongContent } from '@steady-set/core/setlist/song';
import type { Position } from '@steady-set/core/timeline/types';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { COLORS } from '../../constants/tokens';

const DIAMETER_RATIOS: Record<BeatAccent, number> = { accent: 1, normal: 0.72, silent: 0.72 };
const STROKE_WIDTH = 1.5;
const GAP_RATIO = 0.6;

interface DotShapeProps {
  accent: BeatAccent;
  size: number;
  color: string;
}

interface BeatDotProps extends Omit<DotShapeProps, 'color'> {
  position: SharedValue<Position | null>;
  beatIndex: number;
  marginLeft: number;
}

interface BeatDotsProps {
  song: SongContent;
  position: SharedValue<Position | null>;
  dotSize: number;
}

/** An accented beat is larger, and a silent beat is a ring. */
function DotShape({ accent, size, color }: DotShapeProps): ReactElement {
  return (
    <Svg width={size} height={size}>
      <Circle
        cx={size / 2}
        cy={size / 2}
        r={(size * DIAMETER_RATIOS[accent] - STROKE_WIDTH) / 2}
        fill={accent === 'silent' ? COLORS.transparent : color}
        stroke={color}
        strokeWidth={STROKE_WIDTH}
      />
    </Svg>
  );
}

const BeatDot = memo(function BeatDot({
  position,
  beatIndex,
  marginLeft,
  accent,
  size,
}: BeatDotProps): ReactElement {
  const animatedStyle = useAnimatedStyle(() => {
    const current = position.get();
    return { opacity: current?.beatIndex === beatIndex && !current.isFlashHidden ? 1 : 0 };
  });

  return (
    <View testID={`beat-dot-${accent}`} style={{ marginLeft }}>
      <DotShape accent={accent} size={size} color={COLORS.decoration} />
      <Animated.View style={[StyleSheet.absoluteFill, animatedStyle]}>
        <DotShape accent={accent} size={size} color={COLORS.primary} />
      </Animated.View>
    </View>
  );
});

/** One dot per counted beat, with a wider gap between groups. */
export function BeatDots({ song, position, dotSize }: BeatDotsProps): ReactElement {
  const groupStartIndexes = getGroupStartIndexes(song).slice(1);
  const gap = dotSize * GAP_RATIO;
  return (
    <View className="flex-row" style={{ gap }}>
      {getEffectiveAccents(song).map((accent, beatIndex) => (
        <BeatDot
          key={beatIndex}
          position={position}
          beatIndex={beatIndex}
          accent={accent}
          size={dotSize}
          marginLeft={groupStartIndexes.includes(beatIndex) ? dotSize : 0}
        />
      ))}
    </View>
  );
}
