import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
  className?: string;
}

/** A form control with its label above and its error or hint below. */
export function Field({
  label,
  hint,
  error,
  className = '',
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  return (
    <View className={`gap-1.5 ${className}`}>
      <Text variant="label" tone="secondary">
        {label}
      </Text>
      {children}
      {error ? (
        <Text role="alert" variant="label" tone="danger">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="caption" tone="secondary">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}
