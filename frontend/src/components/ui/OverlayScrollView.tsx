import { useRef, type ReactElement, type ReactNode } from 'react';
import { ScrollView, TextInput, View, type LayoutChangeEvent } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

interface OverlayScrollViewProps {
  contentClassName: string;
  children: ReactNode;
}

/** The body of a dialog or sheet. When the keyboard shrinks it, it centres the focused field. */
export function OverlayScrollView({
  contentClassName,
  children,
}: OverlayScrollViewProps): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);

  function revealFocusedField(event: LayoutChangeEvent): void {
    if (!KeyboardController.isVisible() || !contentRef.current) return;
    const viewportHeight = event.nativeEvent.layout.height;
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      contentRef.current,
      (_x, y, _width, height) =>
        scrollRef.current?.scrollTo({
          y: Math.max(0, y - (viewportHeight - height) / 2),
          animated: false,
        }),
    );
  }

  return (
    <ScrollView
      ref={scrollRef}
      alwaysBounceVertical={false}
      indicatorStyle="white"
      keyboardShouldPersistTaps="handled"
      onLayout={revealFocusedField}
    >
      <View ref={contentRef} className={contentClassName}>
        {children}
      </View>
    </ScrollView>
  );
}
