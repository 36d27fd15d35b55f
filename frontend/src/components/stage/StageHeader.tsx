import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '../ui/IconButton';
import { Wordmark } from '../ui/Wordmark';
import { useLeaveStage } from './useLeaveStage';

export function StageHeader(): ReactElement {
  const { t } = useTranslation();
  const leaveStage = useLeaveStage();
  return (
    <View className="min-h-12 flex-row items-center px-1.5">
      <IconButton
        testID="open-setlists"
        icon="list-outline"
        label={t('setlists.title')}
        onPress={() => leaveStage('Setlists')}
      />
      <IconButton
        testID="open-pattern"
        icon="grid-outline"
        label={t('stage.openPattern')}
        onPress={() => leaveStage('PatternEditor')}
      />
      <View className="flex-1 items-center">
        <Wordmark />
      </View>
      <IconButton
        testID="open-focus"
        icon="expand-outline"
        label={t('stage.openFocus')}
        onPress={() => leaveStage('Focus')}
      />
      <IconButton
        testID="open-settings"
        icon="settings-outline"
        label={t('settings.title')}
        onPress={() => leaveStage('Settings')}
      />
    </View>
  );
}
