import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

interface ScreenProps {
  testID: string;
  /** Set it to false when a bottom sheet extends under the home indicator. */
  hasBottomInset?: boolean;
  children: ReactNode;
}

export function Screen({ testID, hasBottomInset = true, children }: ScreenProps): ReactElement {
  const { top, right, bottom, left } = useSafeAreaInsets();
  return (
    <View
      testID={testID}
      role="main"
      className="flex-1 bg-screen"
      style={{
        paddingTop: top,
        paddingRight: right,
        paddingBottom: hasBottomInset ? bottom : 0,
        paddingLeft: left,
      }}
    >
      {children}
    </View>
  );
}
