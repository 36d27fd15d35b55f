import type { ReactElement } from 'react';
import { View } from 'react-native';

import { MAX_CONTROL_FONT_SCALE } from '../../constants/tokens';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface PickerButtonProps {
  label: string;
  valueText: string;
  onPress: () => void;
  testID: string;
}

/** Shows a setting's value and opens the sheet that changes it. */
export function PickerButton({ label, valueText, ...props }: PickerButtonProps): ReactElement {
  const textProps = { numberOfLines: 1, maxFontSizeMultiplier: MAX_CONTROL_FONT_SCALE };
  return (
    <Touchable
      aria-label={`${label}, ${valueText}`}
      className="min-h-touch flex-row items-center gap-1 rounded-input border border-raised bg-card pl-3 pr-2"
      {...props}
    >
      <View className="flex-1 flex-row flex-wrap justify-between gap-x-1.5">
        <Text {...textProps} variant="label" tone="secondary">
          {label}
        </Text>
        <Text {...textProps} variant="control">
          {valueText}
        </Text>
      </View>
      <Icon name="chevron-down" size={14} />
    </Touchable>
  );
}
