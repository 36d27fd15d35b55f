import type { ReactElement } from 'react';

import { MAX_CONTROL_FONT_SCALE } from '../../constants/tokens';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface PillProps extends Omit<TouchableProps, 'children'> {
  label: string;
  /** Omit it for a pill that is a plain action. */
  isSelected?: boolean;
}

export function Pill({ label, isSelected, className = '', ...props }: PillProps): ReactElement {
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={label}
      aria-checked={isSelected}
      className={`min-h-touch min-w-touch max-w-full items-center justify-center rounded-sheet border px-4 ${isSelected ? 'border-accent bg-accent' : 'border-raised bg-card'} ${className}`}
      {...props}
    >
      <Text
        variant="control"
        tone={isSelected ? 'screen' : 'primary'}
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
      >
        {label}
      </Text>
    </Touchable>
  );
}
