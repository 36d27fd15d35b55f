import { clampToRange, type NumericRange } from '@steady-set/core/clamp';
import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInput } from 'react-native';

import { MAX_BUTTON_FONT_SCALE } from '../../constants/tokens';
import { useIntegerInput } from '../../hooks/useIntegerInput';
import { IconButton } from './IconButton';
import { Input } from './TextField';

interface StepperProps {
  /** The accessible name. Wrap the stepper in `Field` to show it. */
  label: string;
  value: number;
  range: NumericRange;
  onChange: (value: number) => void;
  isOnCard?: boolean;
  inputRef?: Ref<TextInput>;
  testID?: string;
}

export function Stepper({
  label,
  value,
  range,
  onChange,
  isOnCard,
  inputRef,
  testID,
}: StepperProps): ReactElement {
  const { t } = useTranslation();
  const inputProps = useIntegerInput({ value, range, onChange, commitOn: 'change' });
  const buttonClasses = `rounded-full ${isOnCard ? 'bg-raised' : 'bg-card'}`;
  return (
    <View className="flex-row items-center gap-2">
      <IconButton
        icon="remove"
        label={t('common.decrease', { label })}
        disabled={value <= range.min}
        onPress={() => onChange(clampToRange(value - 1, range))}
        className={buttonClasses}
      />
      <Input
        {...inputProps}
        ref={inputRef}
        testID={testID}
        label={label}
        isOnCard={isOnCard}
        maxFontSizeMultiplier={MAX_BUTTON_FONT_SCALE}
        className="w-12 grow"
        style={{ textAlign: 'center', paddingLeft: 0, paddingRight: 0 }}
      />
      <IconButton
        icon="add"
        label={t('common.increase', { label })}
        disabled={value >= range.max}
        onPress={() => onChange(clampToRange(value + 1, range))}
        className={buttonClasses}
      />
    </View>
  );
}
