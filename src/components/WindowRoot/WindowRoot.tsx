import { LocaleDirContext } from 'expo-router/react-navigation';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { useLayoutDirection } from '@/localization/useLanguage';
import { getDirectionStyle } from '@/styles/getDirectionStyle';

/**
 * The root view of a native window: the app's own, or a sheet's. It sets the layout direction from
 * the language, which unlike `I18nManager.forceRTL` needs no restart.
 */
export function WindowRoot({ children }: { children: ReactNode }) {
  const direction = useLayoutDirection();
  return (
    <GestureHandlerRootView style={[{ flex: 1 }, getDirectionStyle(direction)]}>
      <LocaleDirContext value={direction}>{children}</LocaleDirContext>
    </GestureHandlerRootView>
  );
}
