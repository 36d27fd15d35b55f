import type { ReactElement } from 'react';
import { View } from 'react-native';

import { MAX_CONTROL_FONT_SCALE } from '../../constants/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const TONE_CLASSES = { accent: 'bg-accent/15', warning: 'bg-warning/15' } as const;

interface BadgeProps {
  label: string;
  icon?: IconName;
  tone?: keyof typeof TONE_CLASSES;
  testID?: string;
}

export function Badge({ label, icon, tone = 'accent', testID }: BadgeProps): ReactElement {
  return (
    <View
      className={`shrink flex-row items-center gap-1 rounded-lg px-2 py-1 ${TONE_CLASSES[tone]}`}
    >
      {icon && <Icon name={icon} size={14} color={tone} />}
      <Text
        testID={testID}
        variant="control"
        tone={tone}
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        className="shrink"
      >
        {label}
      </Text>
    </View>
  );
}
