import { useEffect, useEffectEvent, useRef, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Platform, Pressable } from 'react-native';

export interface OverlayProps {
  title: string;
  isVisible: boolean;
  /** The user asked to close: the scrim, Escape or Android's back button. */
  onClose: () => void;
  /** The overlay has gone. iOS cannot present a dialog, picker or share sheet before this. */
  onClosed?: () => void;
  testID?: string;
  children?: ReactNode;
}

/** The modal layer under `Dialog` and `Sheet`. `className` positions the content. */
export function Overlay({
  title,
  isVisible,
  onClose,
  onClosed,
  className,
  children,
}: OverlayProps & { className: string }): ReactElement {
  const isIos = Platform.OS === 'ios';
  const wasVisibleRef = useRef(false);
  const notifyClosed = useEffectEvent(() => onClosed?.());

  // Modal calls onDismiss on iOS but not on Android.
  useEffect(() => {
    if (wasVisibleRef.current && !isVisible && !isIos) notifyClosed();
    wasVisibleRef.current = isVisible;
  }, [isVisible, isIos]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      aria-label={title}
      visible={isVisible}
      onRequestClose={onClose}
      onDismiss={isIos ? onClosed : undefined}
    >
      <KeyboardAvoidingView
        behavior="padding"
        className={`flex-1 items-center bg-scrim ${className}`}
        onAccessibilityEscape={onClose}
      >
        <Pressable
          aria-hidden
          accessible={false}
          tabIndex={-1}
          onPress={onClose}
          className="absolute inset-0 outline-none"
        />
        {children}
      </KeyboardAvoidingView>
    </Modal>
  );
}
