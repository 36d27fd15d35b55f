import { useEffect, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { MAX_CONTROL_FONT_SCALE } from '../../constants/tokens';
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
  /** Set it in a slot of fixed height, where the text cannot follow the system text size. */
  isCompact?: boolean;
  testID?: string;
  /** Trailing actions. */
  children?: ReactNode;
}

export function Notice({
  status,
  message,
  isCompact = false,
  testID,
  children,
}: NoticeProps): ReactElement {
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
      <Text
        role="alert"
        variant="notice"
        allowFontScaling={!isCompact}
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        className="shrink grow py-1.5"
      >
        {message}
      </Text>
      {children}
    </View>
  );
}
