import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ListRowProps extends Omit<TouchableProps, 'children'> {
  label: string;
  detail?: string;
  icon?: IconName;
  trailingIcon?: IconName;
  isDestructive?: boolean;
}

/** A row in a sheet or a settings list. */
export function ListRow({
  label,
  detail,
  icon,
  trailingIcon,
  isDestructive = false,
  className = '',
  ...props
}: ListRowProps): ReactElement {
  return (
    <Touchable
      aria-label={detail ? `${label}, ${detail}` : label}
      className={`min-h-[52px] flex-row items-center gap-3.5 py-2 ${className}`}
      {...props}
    >
      {icon && <Icon name={icon} size={22} color={isDestructive ? 'danger' : 'accent'} />}
      <View className="flex-1 gap-0.5">
        <Text tone={isDestructive ? 'danger' : 'primary'}>{label}</Text>
        {detail ? (
          <Text variant="caption" tone="secondary">
            {detail}
          </Text>
        ) : null}
      </View>
      {trailingIcon && <Icon name={trailingIcon} size={20} color="secondary" />}
    </Touchable>
  );
}
