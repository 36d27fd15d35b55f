import { DEGREES_PER_DETENT, DETENTS_PER_TURN } from '@steady-set/core/stage/dial';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { COLORS } from '../../constants/tokens';

const RADIUS = 100;
const TICK_OUTER_RADIUS = 95;
const DETENTS_PER_LONG_TICK = 5;
const IDLE_TICK_OPACITY = 0.3;

const TICKS_PATH = Array.from({ length: DETENTS_PER_TURN }, (_, index) => {
  const angle = (index / DETENTS_PER_TURN) * 2 * Math.PI;
  const formatPoint = (radius: number): string =>
    `${(radius * Math.sin(angle)).toFixed(2)} ${(radius * Math.cos(angle)).toFixed(2)}`;
  const tickLength = index % DETENTS_PER_LONG_TICK === 0 ? 9 : 4.5;
  return `M${formatPoint(TICK_OUTER_RADIUS)}L${formatPoint(TICK_OUTER_RADIUS - tickLength)}`;
}).join('');

interface DialFaceProps {
  size: number;
  bpm: number;
  isPressed: SharedValue<boolean>;
}

const Ticks = memo(function Ticks({ size, isPressed }: Omit<DialFaceProps, 'bpm'>): ReactElement {
  const pressedStyle = useAnimatedStyle(() => ({
    opacity: isPressed.get() ? 1 : IDLE_TICK_OPACITY,
  }));
  return (
    <Animated.View testID="stage-dial-ticks" style={pressedStyle}>
      <Svg width={size} height={size} viewBox={`${-RADIUS} ${-RADIUS} ${2 * RADIUS} ${2 * RADIUS}`}>
        <Path d={TICKS_PATH} stroke={COLORS.primary} strokeWidth={1.75} strokeLinecap="round" />
      </Svg>
    </Animated.View>
  );
});

/** The marker moves one tick for each BPM, so it follows the finger that turns the dial. */
export function DialFace({ size, bpm, isPressed }: DialFaceProps): ReactElement {
  return (
    <View
      aria-hidden
      className="overflow-hidden rounded-full bg-card"
      style={{ pointerEvents: 'none' }}
    >
      <Ticks size={size} isPressed={isPressed} />
      <View
        className="absolute inset-0 items-center"
        style={{ transform: [{ rotate: `${bpm * DEGREES_PER_DETENT}deg` }] }}
      >
        <View className="mt-0.5 w-[5px] rounded-full bg-accent" style={{ height: size / 10 }} />
      </View>
    </View>
  );
}
