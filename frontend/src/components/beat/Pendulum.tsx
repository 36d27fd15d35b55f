import type { Position } from '@steady-set/core/timeline/types';
import type { ReactElement } from 'react';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import Svg, { Rect } from 'react-native-svg';

import { COLORS } from '../../constants/tokens';
import { getPendulumFraction } from './motion';

const WIDTH_TO_EDGE_RATIO = 0.57;
const HEIGHT_TO_BAR_RATIO = 0.8;

interface PendulumProps {
  position: SharedValue<Position | null>;
  barWidth: number;
  barHeight: number;
  edgeWidth: number;
}

export function Pendulum({
  position,
  barWidth,
  barHeight,
  edgeWidth,
}: PendulumProps): ReactElement {
  const width = Math.round(edgeWidth * WIDTH_TO_EDGE_RATIO);
  const height = Math.round(barHeight * HEIGHT_TO_BAR_RATIO);
  const travel = Math.max(0, barWidth - 2 * edgeWidth - width);

  const animatedStyle = useAnimatedStyle(() => {
    const current = position.get();
    return {
      // A visible pendulum would reveal the beat that the gap trainer hides.
      opacity: current?.isFlashHidden ? 0 : 1,
      transform: [{ translateX: getPendulumFraction(current) * travel }],
    };
  });

  return (
    <Animated.View
      testID="beat-pendulum"
      style={[
        { position: 'absolute', left: edgeWidth, top: (barHeight - height) / 2 },
        animatedStyle,
      ]}
    >
      <Svg width={width} height={height}>
        <Rect width={width} height={height} rx={width / 2} fill={COLORS.accent} />
      </Svg>
    </Animated.View>
  );
}
