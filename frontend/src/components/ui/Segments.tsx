import type { ReactElement } from 'react';
import { View } from 'react-native';

import { MAX_CONTROL_FONT_SCALE } from '../../constants/tokens';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface SegmentOption<Value> {
  value: Value;
  label: string;
  accessibilityLabel?: string;
  disabled?: boolean;
}

interface SegmentsProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly SegmentOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** Each segment gets the id `${testID}-${value}`. */
  testID?: string;
}

export function Segments<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  testID,
}: SegmentsProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-1.5">
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            testID={testID && `${testID}-${option.value}`}
            role="radio"
            aria-label={option.accessibilityLabel ?? option.label}
            aria-checked={isSelected}
            disabled={option.disabled}
            onPress={() => onChange(option.value)}
            className={`min-h-touch min-w-touch grow items-center justify-center rounded-input border px-1.5 ${isSelected ? 'border-accent bg-accent' : 'border-raised bg-card'}`}
          >
            <Text
              variant="control"
              tone={isSelected ? 'screen' : 'primary'}
              maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
