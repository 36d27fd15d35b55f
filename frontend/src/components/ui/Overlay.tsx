import { useEffect, useEffectEvent, useRef, type ReactElement, type ReactNode } from 'react';
import { Modal, Platform, Pressable, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { COLORS } from '../../constants/tokens';
import { useDevice } from '../../hooks/useStores';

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

interface ScrimProps extends Pick<OverlayProps, 'onClose' | 'children'> {
  className: string;
}

/** It is mounted for as long as the modal is on screen, its closing animation included. */
function Scrim({ onClose, className, children }: ScrimProps): ReactElement {
  const { keys } = useDevice();
  // A key could otherwise open a second modal, which iOS cannot present.
  useEffect(() => keys.suspend?.(), [keys]);

  return (
    // React Native's own KeyboardAvoidingView does not observe the window of an Android modal.
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1, backgroundColor: COLORS.scrim }}>
      <View className={`flex-1 items-center ${className}`} onAccessibilityEscape={onClose}>
        <Pressable
          aria-hidden
          accessible={false}
          tabIndex={-1}
          android_disableSound
          onPress={onClose}
          className="absolute inset-0 outline-none"
        />
        {children}
      </View>
    </KeyboardAvoidingView>
  );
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
      <Scrim onClose={onClose} className={className}>
        {children}
      </Scrim>
    </Modal>
  );
}
