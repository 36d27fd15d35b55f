import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { KEYBOARD_CLEARANCE } from '../../constants/tokens';
import { useLayout } from '../../hooks/useLayout';

interface ScrollContentProps {
  /** By default the column is wide only in landscape. */
  isWide?: boolean;
  children: ReactNode;
}

/** A screen's scrolling body: a centred column that keeps the focused field in view. */
export function ScrollContent({ isWide = false, children }: ScrollContentProps): ReactElement {
  const { isLandscape } = useLayout();
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ flexGrow: 1 }}
    >
      <View
        className={`w-full grow gap-4 self-center px-4 pb-6 pt-2 ${isWide || isLandscape ? 'max-w-[1040px]' : 'max-w-[640px]'}`}
      >
        {children}
      </View>
    </KeyboardAwareScrollView>
  );
}
