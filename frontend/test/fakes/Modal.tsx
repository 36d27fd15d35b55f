import { useEffect, useRef } from 'react';
import { Platform, View } from 'react-native';

/** React Native's own Modal mock never calls `onDismiss`, which the iOS component does. */
export default function Modal({ visible, onDismiss, onRequestClose, children }) {
  const wasVisibleRef = useRef(false);

  useEffect(() => {
    const wasVisible = wasVisibleRef.current;
    wasVisibleRef.current = visible;
    if (wasVisible && !visible && Platform.OS === 'ios') onDismiss?.();
  });

  return visible ? (
    <View testID="modal" onRequestClose={onRequestClose}>
      {children}
    </View>
  ) : null;
}
