import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from './Text';
import { Touchable } from './Touchable';

interface SwitchRowProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  testID?: string;
}

/** The whole row is the switch, since a platform switch is smaller than the 44-point target. */
export function SwitchRow({ label, hint, value, onChange, testID }: SwitchRowProps): ReactElement {
  return (
    <Touchable
      testID={testID}
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={hint}
      onPress={() => onChange(!value)}
      className="min-h-touch flex-row items-center gap-3"
    >
      <View className="flex-1 gap-0.5">
        <Text>{label}</Text>
        {hint ? (
          <Text variant="caption" tone="secondary">
            {hint}
          </Text>
        ) : null}
      </View>
      <View
        className={`w-[51px] rounded-full p-0.5 ${value ? 'items-end bg-success' : 'items-start bg-decoration'}`}
      >
        <View className="h-[27px] w-[27px] rounded-full bg-primary" />
      </View>
    </Touchable>
  );
}
