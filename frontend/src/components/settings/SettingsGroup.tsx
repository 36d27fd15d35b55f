import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '../ui/Text';

interface SettingsGroupProps {
  title: string;
  children: ReactNode;
}

export function SettingsGroup({ title, children }: SettingsGroupProps): ReactElement {
  return (
    <View className="gap-3">
      <View className="border-b border-divider pb-2">
        <Text role="heading" variant="row">
          {title}
        </Text>
      </View>
      {children}
    </View>
  );
}
