import type { ReactElement } from 'react';
import { View } from 'react-native';

import { MAX_CONTROL_FONT_SCALE } from '../../constants/tokens';
import { SliderTrack, type SliderTrackProps } from './SliderTrack';
import { Text } from './Text';

const TEXT_PROPS = {
  variant: 'label',
  tone: 'secondary',
  maxFontSizeMultiplier: MAX_CONTROL_FONT_SCALE,
} as const;

export function Slider({
  className = '',
  ...props
}: SliderTrackProps & { className?: string }): ReactElement {
  return (
    <View className={className}>
      <View aria-hidden className="-mb-2 flex-row justify-between gap-2">
        <Text {...TEXT_PROPS} className="shrink">
          {props.label}
        </Text>
        <Text {...TEXT_PROPS}>{props.valueText}</Text>
      </View>
      <SliderTrack {...props} />
    </View>
  );
}
