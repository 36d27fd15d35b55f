import type { ReactElement } from 'react';
import { View } from 'react-native';

import { MAX_CONTROL_FONT_SCALE } from '../../constants/tokens';
import { useMeasuredWidth } from '../../hooks/useMeasuredWidth';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useLabelWidths } from './useLabelWidths';

const GAP = 6;
/** A segment's borders and its smallest padding. */
const MIN_FRAME_WIDTH = 6;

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

/** The segments have equal widths, unless a label then would not fit. */
export function Segments<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  testID,
}: SegmentsProps<Value>): ReactElement {
  const { width, onLayout } = useMeasuredWidth();
  const labelWidths = useLabelWidths(options.map((option) => option.label));
  const equalWidth = (width + GAP) / options.length - GAP;
  const widthClasses =
    Math.max(...labelWidths) + MIN_FRAME_WIDTH <= equalWidth ? 'basis-0' : 'px-1.5';
  return (
    <View
      role="radiogroup"
      aria-label={label}
      onLayout={onLayout}
      className="flex-row flex-wrap"
      style={{ gap: GAP }}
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
            className={`min-h-touch min-w-touch grow items-center justify-center rounded-input border ${widthClasses} ${isSelected ? 'border-accent bg-accent' : 'border-raised bg-card'}`}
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
