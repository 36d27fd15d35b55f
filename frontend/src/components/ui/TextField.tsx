import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, type TextInputProps } from 'react-native';

import { COLORS, MAX_FONT_SCALE } from '../../constants/tokens';
import { Field, type FieldProps } from './Field';

interface InputProps extends TextInputProps {
  /** The accessible name. */
  label: string;
  /** Set it inside a card, dialog or sheet, where the default fill would not show. */
  isOnCard?: boolean;
  ref?: Ref<TextInput>;
}

/** A filled input without a visible label. */
export function Input({
  label,
  isOnCard = false,
  multiline,
  className = '',
  ...props
}: InputProps): ReactElement {
  const { t } = useTranslation();

  return (
    <TextInput
      aria-label={label}
      multiline={multiline}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      keyboardAppearance="dark"
      placeholderTextColor={COLORS.secondary}
      selectionColor={COLORS.accent}
      textAlignVertical={multiline ? 'top' : 'center'}
      disableFullscreenUI
      // The button above iOS's number pad is otherwise always in English.
      inputAccessoryViewButtonLabel={t('common.done')}
      className={`min-w-0 rounded-input px-3.5 py-2.5 text-body text-primary ${multiline ? 'min-h-24' : 'min-h-touch'} ${isOnCard ? 'bg-raised' : 'bg-card'} ${className}`}
      {...props}
    />
  );
}

export function TextField({
  label,
  hint,
  error,
  className,
  ...props
}: InputProps & FieldProps): ReactElement {
  return (
    <Field label={label} hint={hint} error={error} className={className}>
      <Input label={label} {...props} />
    </Field>
  );
}
