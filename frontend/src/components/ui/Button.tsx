import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { COLORS, MAX_BUTTON_FONT_SCALE, MAX_CONTROL_FONT_SCALE } from '../../constants/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const VARIANTS = {
  main: { classes: 'min-h-12 bg-accent px-4', tone: 'screen' },
  secondary: { classes: 'min-h-12 bg-raised px-4', tone: 'primary' },
  outline: { classes: 'min-h-12 border border-accent px-4', tone: 'accent' },
  destructive: { classes: 'min-h-12 bg-dangerTint px-4', tone: 'danger' },
  link: { classes: 'min-h-touch min-w-touch', tone: 'accent' },
} as const;

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isBusy?: boolean;
}

export function Button({
  label,
  variant = 'main',
  icon,
  isBusy = false,
  disabled,
  className = '',
  ...props
}: ButtonProps): ReactElement {
  const { classes, tone } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      className={`max-w-full flex-row items-center justify-center gap-2 rounded-button py-2 ${classes} ${className}`}
      {...props}
    >
      {isBusy && <ActivityIndicator color={COLORS[tone]} aria-hidden />}
      {icon && !isBusy && <Icon name={icon} size={20} color={tone} />}
      <Text
        variant="button"
        tone={tone}
        maxFontSizeMultiplier={variant === 'link' ? MAX_CONTROL_FONT_SCALE : MAX_BUTTON_FONT_SCALE}
        className="shrink text-center"
      >
        {label}
      </Text>
    </Touchable>
  );
}
