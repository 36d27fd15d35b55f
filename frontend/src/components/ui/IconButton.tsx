import type { ReactElement } from 'react';

import type { ColorName } from '../../constants/tokens';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  label: string;
  color?: ColorName;
  size?: number;
}

export function IconButton({
  icon,
  label,
  color,
  size,
  className = '',
  ...props
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      className={`min-h-touch min-w-touch items-center justify-center ${className}`}
      {...props}
    >
      <Icon name={icon} color={color} size={size} />
    </Touchable>
  );
}
