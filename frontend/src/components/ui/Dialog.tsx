import type { ComponentProps, ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { Button } from './Button';
import { Overlay, type OverlayProps } from './Overlay';
import { Text } from './Text';

interface DialogProps extends OverlayProps {
  message?: string;
  /** Shown as equal buttons, in order. */
  actions: readonly ComponentProps<typeof Button>[];
}

export function Dialog({
  message,
  actions,
  testID,
  children,
  ...overlayProps
}: DialogProps): ReactElement {
  return (
    <Overlay {...overlayProps} className="justify-center">
      <View testID={testID} className="my-6 w-[85%] max-w-[420px] shrink rounded-card bg-card">
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="gap-4 p-6">
          <Text role="heading" variant="heading" className="text-center">
            {overlayProps.title}
          </Text>
          {message ? (
            <Text variant="small" tone="secondary" className="text-center">
              {message}
            </Text>
          ) : null}
          {children}
          <View className="flex-row flex-wrap gap-3">
            {actions.map((action) => (
              <Button key={action.label} className="min-w-[47%] grow" {...action} />
            ))}
          </View>
        </ScrollView>
      </View>
    </Overlay>
  );
}
