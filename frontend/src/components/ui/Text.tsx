import { memo, type ReactElement } from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';

import { MAX_FONT_SCALE } from '../../constants/tokens';

const VARIANT_CLASSES = {
  caption: 'text-caption',
  label: 'text-label',
  control: 'text-label font-semibold',
  small: 'text-small',
  notice: 'text-small font-semibold',
  row: 'text-row font-bold',
  body: 'text-body',
  button: 'text-body font-semibold',
  title: 'text-title font-semibold',
  heading: 'text-heading font-bold',
  large: 'text-large font-bold',
  /** The bundled face with tabular figures. The caller sets `fontSize`. */
  display: 'font-display',
} as const;

const TONE_CLASSES = {
  primary: 'text-primary',
  secondary: 'text-secondary',
  accent: 'text-accent',
  screen: 'text-screen',
  success: 'text-success',
  warning: 'text-warning',
  danger: 'text-danger',
} as const;

const TABULAR_FIGURES: TextStyle = { fontVariant: ['tabular-nums'] };

export type Tone = keyof typeof TONE_CLASSES;

interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANT_CLASSES;
  tone?: Tone;
}

/** Memoized, since most labels keep their text and classes when their parent renders. */
export const Text = memo(function Text({
  variant = 'body',
  tone = 'primary',
  className = '',
  style,
  ...props
}: TextProps): ReactElement {
  return (
    <NativeText
      // Without `min-w-0` a browser, unlike a phone, never shrinks text below its longest word.
      className={`min-w-0 ${VARIANT_CLASSES[variant]} ${TONE_CLASSES[tone]} ${className}`}
      style={variant === 'display' ? [TABULAR_FIGURES, style] : style}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...props}
    />
  );
});
