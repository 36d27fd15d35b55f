import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MAX_CONTROL_FONT_SCALE, TOUCH_TARGETS } from '../../constants/tokens';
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
  const [leadingWidth, setLeadingWidth] = useState<number>(TOUCH_TARGETS.touch);
  const [trailingWidth, setTrailingWidth] = useState<number>(TOUCH_TARGETS.touch);
  return (
    <View className="min-h-[52px] flex-row items-center gap-2 px-4">
      <View
        className="min-w-touch flex-row"
        onLayout={({ nativeEvent }) => setLeadingWidth(nativeEvent.layout.width)}
      >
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
      {/* The spacers centre the title between unequal sides, and shrink when it needs the width. */}
      <View className="flex-1 flex-row justify-center">
        <View className="shrink" style={{ width: Math.max(0, trailingWidth - leadingWidth) }} />
        <Text
          role="heading"
          variant="title"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          className="my-1 max-w-full shrink-0 text-center"
        >
          {title}
        </Text>
        <View className="shrink" style={{ width: Math.max(0, leadingWidth - trailingWidth) }} />
      </View>
      <View
        className="min-w-touch flex-row justify-end"
        onLayout={({ nativeEvent }) => setTrailingWidth(nativeEvent.layout.width)}
      >
        {trailing}
      </View>
    </View>
  );
}
