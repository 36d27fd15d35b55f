import type { Position } from '@steady-set/core/timeline/types';
import type { ReactElement } from 'react';
import type { ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import Svg, { Rect } from 'react-native-svg';

import { COLORS } from '../../constants/tokens';
import { useSettingsStore } from '../../hooks/useStores';
import { getFlashLevel, type Side } from './motion';

const FLASH_OPACITIES = { off: 0, low: 0.5, high: 1 } as const;
const DOWNBEAT_WIDTH_RATIO = 1.6;

interface BeatEdgeProps {
  position: SharedValue<Position | null>;
  side: Side;
  width: number;
  height: number;
}

interface FlashProps extends BeatEdgeProps {
  isDownbeat: boolean;
}

function getEdgeStyle(side: Side): ViewStyle {
  return { position: 'absolute', top: 0, [side]: 0 };
}

function Flash({ position, side, width, height, isDownbeat }: FlashProps): ReactElement {
  const maxOpacity = useSettingsStore((state) => FLASH_OPACITIES[state.settings.flash]);
  const animatedStyle = useAnimatedStyle(() => {
    const current = position.get();
    const level = current?.isDownbeat === isDownbeat ? getFlashLevel(current, side) : 0;
    return { opacity: level * maxOpacity };
  });

  return (
    <Animated.View
      testID={`beat-flash-${side}-${isDownbeat ? 'downbeat' : 'beat'}`}
      style={[getEdgeStyle(side), animatedStyle]}
    >
      <Svg width={width} height={height}>
        <Rect width={width} height={height} fill={isDownbeat ? COLORS.primary : COLORS.accent} />
      </Svg>
    </Animated.View>
  );
}

/** One end of the beat bar. The downbeat has its own, wider flash. */
export function BeatEdge(props: BeatEdgeProps): ReactElement {
  const { side, width, height } = props;
  return (
    <>
      <Svg width={width} height={height} style={getEdgeStyle(side)}>
        <Rect width={width} height={height} fill={COLORS.raised} />
      </Svg>
      <Flash {...props} isDownbeat={false} />
      <Flash {...props} isDownbeat width={Math.round(width * DOWNBEAT_WIDTH_RATIO)} />
    </>
  );
}
