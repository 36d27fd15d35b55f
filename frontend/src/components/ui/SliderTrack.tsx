import NativeSlider from '@react-native-community/slider';
import { clampToRange, type NumericRange } from '@steady-set/core/clamp';
import type { KeyboardEvent, ReactElement } from 'react';
import { Platform, View } from 'react-native';

import { COLORS, TOUCH_TARGETS } from '../../constants/tokens';
import { AndroidSliderArea } from './AndroidSliderArea';

export interface SliderTrackProps {
  label: string;
  value: number;
  /** The value in words, such as "85%". */
  valueText: string;
  range: NumericRange;
  step: number;
  onChange: (value: number) => void;
  testID?: string;
}

const KEY_DIRECTIONS: Record<string, number> = {
  ArrowLeft: -1,
  ArrowDown: -1,
  ArrowRight: 1,
  ArrowUp: 1,
  Home: -Infinity,
  End: Infinity,
};

export function SliderTrack({
  label,
  value,
  valueText,
  range,
  step,
  onChange,
  testID,
}: SliderTrackProps): ReactElement {
  // Native sliders report single-precision floats such as 0.8500000238.
  const reportValue = (rawValue: number): void =>
    onChange(Number(clampToRange(rawValue, range).toFixed(3)));

  const sliderProps = {
    value,
    step,
    minimumValue: range.min,
    maximumValue: range.max,
    onValueChange: reportValue,
    minimumTrackTintColor: COLORS.accent,
    maximumTrackTintColor: COLORS.decoration,
    thumbTintColor: COLORS.accent,
    style: { height: TOUCH_TARGETS.touch },
  };

  function reportFraction(fraction: number): void {
    const stepCount = Math.round((fraction * (range.max - range.min)) / step);
    const steppedValue = clampToRange(range.min + stepCount * step, range);
    if (Math.abs(steppedValue - value) >= step / 2) reportValue(steppedValue);
  }

  if (Platform.OS !== 'web') {
    const slider = (
      <NativeSlider
        {...sliderProps}
        testID={testID}
        tapToSeek
        accessibilityLabel={label}
        accessibilityValue={{ text: valueText }}
      />
    );
    if (Platform.OS === 'ios') return slider;
    return <AndroidSliderArea onDrag={reportFraction}>{slider}</AndroidSliderArea>;
  }

  // The library's web slider has no accessible value and no keys, so a wrapper supplies both.
  const keyboardProps = {
    tabIndex: 0 as const,
    onKeyDown(event: KeyboardEvent): void {
      const direction = KEY_DIRECTIONS[event.key];
      if (direction === undefined) return;
      event.preventDefault();
      reportValue(value + direction * step);
    },
  };
  return (
    <View
      {...keyboardProps}
      testID={testID}
      role="slider"
      aria-label={label}
      aria-valuemin={range.min}
      aria-valuemax={range.max}
      aria-valuenow={value}
      aria-valuetext={valueText}
      className="select-none active:opacity-60"
    >
      <View aria-hidden>
        <NativeSlider {...sliderProps} />
      </View>
    </View>
  );
}
