import type { ReactElement } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';

/** Takes the height of its content, and scrolls only when the screen is too small for that. */
export function OverflowScroll(props: Pick<ScrollViewProps, 'testID' | 'children'>): ReactElement {
  return (
    <ScrollView
      alwaysBounceVertical={false}
      persistentScrollbar
      indicatorStyle="white"
      keyboardShouldPersistTaps="handled"
      className="shrink grow-0"
      {...props}
    />
  );
}
