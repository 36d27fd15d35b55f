import { useEffect, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';

const STATUS_ICONS = {
  success: 'checkmark-circle',
  warning: 'warning',
  danger: 'alert-circle',
} as const;

export type NoticeStatus = keyof typeof STATUS_ICONS;

interface NoticeProps {
  status: NoticeStatus;
  message: string;
  testID?: string;
  /** Trailing actions. */
  children?: ReactNode;
}

export function Notice({ status, message, testID, children }: NoticeProps): ReactElement {
  // VoiceOver and TalkBack do not announce the alert role by themselves.
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <View
      testID={testID}
      className="min-h-touch flex-row items-center gap-2.5 rounded-button border border-raised bg-card px-3"
    >
      <Icon name={STATUS_ICONS[status]} size={20} color={status} />
      <Text role="alert" variant="notice" className="min-w-0 shrink grow py-1.5">
        {message}
      </Text>
      {children}
    </View>
  );
}
