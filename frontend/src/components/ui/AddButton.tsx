import type { ReactElement } from 'react';
import { View } from 'react-native';

import { MAX_BUTTON_FONT_SCALE } from '../../constants/tokens';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface AddButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
}

export function AddButton({ label, className = '', ...props }: AddButtonProps): ReactElement {
  return (
    <Touchable aria-label={label} className={`flex-row items-center gap-3 ${className}`} {...props}>
      <View className="h-touch w-touch items-center justify-center rounded-full bg-accent">
        <Icon name="add" color="screen" />
      </View>
      <Text variant="row" maxFontSizeMultiplier={MAX_BUTTON_FONT_SCALE} className="shrink">
        {label}
      </Text>
    </Touchable>
  );
}
