import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { useMeasuredWidth } from '../../hooks/useMeasuredWidth';
import { fitSegments, SEGMENT_GAP } from './fitSegments';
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
  const { width, onLayout } = useMeasuredWidth();
  const { fontScale } = useWindowDimensions();
  const labels = options.map((option) => option.label);
  const { layout, maxFontScale } = fitSegments(labels, width, fontScale);
  const widthClasses = {
    equal: 'min-w-touch basis-0',
    natural: 'min-w-touch px-0.5',
    twoRows: options.length > 4 ? 'min-w-[30%] px-0.5' : 'min-w-[48%] px-0.5',
  }[layout];
  return (
    <View
      role="radiogroup"
      aria-label={label}
      onLayout={onLayout}
      className="flex-row flex-wrap"
      style={{ gap: SEGMENT_GAP }}
    >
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
            className={`min-h-touch grow items-center justify-center rounded-input border ${widthClasses} ${isSelected ? 'border-accent bg-accent' : 'border-raised bg-card'}`}
          >
            <Text
              variant="control"
              tone={isSelected ? 'screen' : 'primary'}
              maxFontSizeMultiplier={maxFontScale}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
