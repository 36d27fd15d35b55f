import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_BUTTON_FONT_SCALE } from '../../constants/tokens';
import { Button } from './Button';
import { Overlay, type OverlayProps } from './Overlay';
import { OverlayScrollView } from './OverlayScrollView';
import { Text } from './Text';
import { useScaledWidth } from './useScaledWidth';

const MIN_MARGIN = 24;
const MAX_WIDTH = 420;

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
  const insets = useSafeAreaInsets();
  const maxWidth = useScaledWidth(MAX_WIDTH);

  return (
    <Overlay {...overlayProps} className="justify-center">
      <View
        testID={testID}
        className="w-[85%] shrink rounded-card bg-card"
        style={{ maxWidth, marginVertical: Math.max(MIN_MARGIN, insets.top, insets.bottom) }}
      >
        <OverlayScrollView contentClassName="gap-4 p-6">
          <Text
            role="heading"
            variant="heading"
            maxFontSizeMultiplier={MAX_BUTTON_FONT_SCALE}
            className="text-center"
          >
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
        </OverlayScrollView>
      </View>
    </Overlay>
  );
}
