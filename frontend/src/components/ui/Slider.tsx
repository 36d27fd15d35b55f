import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SliderTrack, type SliderTrackProps } from './SliderTrack';
import { Text } from './Text';

export function Slider({
  className = '',
  ...props
}: SliderTrackProps & { className?: string }): ReactElement {
  return (
    <View className={className}>
      <View aria-hidden className="-mb-2 flex-row justify-between gap-2">
        <Text variant="label" tone="secondary" className="shrink">
          {props.label}
        </Text>
        <Text variant="label" tone="secondary">
          {props.valueText}
        </Text>
      </View>
      <SliderTrack {...props} />
    </View>
  );
}
