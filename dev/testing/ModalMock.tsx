import { useEffect, useRef } from 'react';
import { Platform, View, type ModalProps } from 'react-native';

/** React Native's own mock never calls `onDismiss`, which iOS does and the sheets wait for. */
export default function ModalMock({ visible, onDismiss, children }: ModalProps) {
  const wasVisible = useRef(visible);
  useEffect(() => {
    if (wasVisible.current && !visible && Platform.OS === 'ios') onDismiss?.();
    wasVisible.current = visible;
  });
  return visible ? <View>{children}</View> : null;
}
