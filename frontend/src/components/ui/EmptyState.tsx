import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { useScaledWidth } from './useScaledWidth';

const MAX_WIDTH = 400;

interface EmptyStateProps {
  icon: IconName;
  title: string;
  hint?: string;
  /** The next action. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, hint, children }: EmptyStateProps): ReactElement {
  const maxWidth = useScaledWidth(MAX_WIDTH);
  return (
    <View
      className="w-full grow items-center justify-center gap-2 self-center px-6 py-3"
      style={{ maxWidth }}
    >
      <Icon name={icon} size={48} color="secondary" />
      <Text role="heading" variant="button" className="text-center">
        {title}
      </Text>
      {hint ? (
        <Text variant="small" tone="secondary" className="text-center">
          {hint}
        </Text>
      ) : null}
      {children ? <View className="gap-3 self-stretch pt-3">{children}</View> : null}
    </View>
  );
}
