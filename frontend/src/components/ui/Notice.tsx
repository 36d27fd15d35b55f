import { useEffect, type ComponentProps, type ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { MAX_CONTROL_FONT_SCALE } from '../../constants/tokens';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';

const STATUS_ICONS = {
  success: 'checkmark-circle',
  warning: 'warning',
  danger: 'alert-circle',
} as const;

export type NoticeStatus = keyof typeof STATUS_ICONS;

export interface NoticeSizeProps {
  /** Set it in a slot of fixed height, where the text cannot follow the system text size. */
  isCompact?: boolean;
  /** Set it beside display type, which is read from a distance. */
  isLarge?: boolean;
}

interface NoticeProps extends NoticeSizeProps {
  status: NoticeStatus;
  message: string;
  /** Follows the message in a lighter weight. A compact notice leaves it out. */
  hint?: string;
  testID?: string;
  action?: ComponentProps<typeof IconButton>;
}

export function Notice({
  status,
  message,
  hint,
  isCompact = false,
  isLarge = false,
  testID,
  action,
}: NoticeProps): ReactElement {
  const hintText = hint && !isCompact ? ` ${hint}` : '';

  // VoiceOver and TalkBack do not announce the alert role by themselves.
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message + hintText);
  }, [message, hintText]);

  return (
    <View
      testID={testID}
      className="min-h-touch flex-row items-center gap-2.5 rounded-button border border-raised bg-card px-3"
    >
      <Icon name={STATUS_ICONS[status]} size={20} color={status} />
      <Text
        role="alert"
        variant={isLarge ? 'large' : 'notice'}
        numberOfLines={isCompact ? 2 : undefined}
        allowFontScaling={!isCompact}
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        className={`shrink grow ${isCompact ? 'my-1.5' : 'my-2.5'}`}
      >
        {message}
        {hintText !== '' && (
          <Text
            variant="small"
            maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
            className="font-normal"
          >
            {hintText}
          </Text>
        )}
      </Text>
      {action && <IconButton size={20} color="secondary" className="-mx-3" {...action} />}
    </View>
  );
}
