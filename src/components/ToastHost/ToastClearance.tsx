import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { View, type ViewProps } from 'react-native';
import { create } from 'zustand';

/** The summed height of every focused `ToastClearance`. */
export const useToastClearance = create<number>(() => 0);

/** A bar at the bottom of a screen. While that screen is focused, toasts appear above the bar. */
export function ToastClearance(viewProps: ViewProps) {
  const [height, setHeight] = useState(0);

  useFocusEffect(
    useCallback(() => {
      useToastClearance.setState((totalHeight) => totalHeight + height);
      return () => useToastClearance.setState((totalHeight) => totalHeight - height);
    }, [height]),
  );

  return <View {...viewProps} onLayout={(event) => setHeight(event.nativeEvent.layout.height)} />;
}
