import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

const TOPIC_ICONS = {
  tracking: 'eye-off-outline',
  device: 'phone-portrait-outline',
  backups: 'archive-outline',
  browser: 'globe-outline',
  files: 'share-outline',
  account: 'cloud-outline',
  deletion: 'trash-outline',
} as const;

export function DataTopic({ topic }: { topic: keyof typeof TOPIC_ICONS }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <Icon name={TOPIC_ICONS[topic]} size={22} color="accent" />
        <Text role="heading" variant="button" className="flex-1">
          {t(`settings.data.${topic}.title`)}
        </Text>
      </View>
      <Text variant="small" tone="secondary" className="leading-5">
        {t(`settings.data.${topic}.text`)}
      </Text>
    </Card>
  );
}
