import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '../ui/IconButton';
import { Wordmark } from '../ui/Wordmark';

export function StageHeader(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View className="-mx-2.5 h-12 flex-row items-center">
      <IconButton
        testID="open-setlists"
        icon="list-outline"
        label={t('stage.openSetlists')}
        onPress={() => navigation.navigate('Setlists')}
      />
      <IconButton
        testID="open-pattern"
        icon="grid-outline"
        label={t('stage.openPattern')}
        onPress={() => navigation.navigate('PatternEditor')}
      />
      <View className="flex-1 items-center">
        <Wordmark />
      </View>
      <IconButton
        testID="open-focus"
        icon="expand-outline"
        label={t('stage.openFocus')}
        onPress={() => navigation.navigate('Focus')}
      />
      <IconButton
        testID="open-settings"
        icon="settings-outline"
        label={t('stage.openSettings')}
        onPress={() => navigation.navigate('Settings')}
      />
    </View>
  );
}
