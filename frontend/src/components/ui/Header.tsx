import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MAX_CONTROL_FONT_SCALE } from '../../constants/tokens';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface HeaderProps {
  title: string;
  /** Replaces the back chevron. */
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function Header({ title, leading, trailing }: HeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View className="min-h-[52px] flex-row items-center gap-2 px-4">
      <View className="min-w-touch flex-row">
        {leading ?? (
          <IconButton
            testID="header-back"
            icon="chevron-back"
            label={t('common.back')}
            onPress={() => navigation.goBack()}
            className="-ml-2.5"
          />
        )}
      </View>
      <Text
        role="heading"
        variant="title"
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        className="flex-1 text-center"
      >
        {title}
      </Text>
      <View className="min-w-touch flex-row justify-end">{trailing}</View>
    </View>
  );
}
