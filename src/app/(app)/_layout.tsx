import { Stack } from 'expo-router';
import { useEffect } from 'react';

import { renderScreenSheetHost } from '@/components/BottomSheet/ScreenSheetHost';
import { useAccountLanguageSync } from '@/hooks/useAccountLanguageSync';
import { startNotifications } from '@/notifications/startNotifications';
import { UpdateRequiredScreen } from '@/screens/UpdateRequired/UpdateRequiredScreen';
import { useConnectionStore } from '@/store/useConnectionStore';
import { startSync } from '@/sync/startSync';

// A screen that a link opens has the tabs behind it.
export const unstable_settings = { anchor: '(tabs)' };

export default function SignedInLayout() {
  useEffect(() => startSync(), []);
  useEffect(() => startNotifications(), []);
  useAccountLanguageSync();
  const isAppOutdated = useConnectionStore((state) => state.refreshError?.code === 'app_outdated');
  if (isAppOutdated) return <UpdateRequiredScreen />;
  // From iOS 26 a swipe anywhere goes back, which would compete with the dial and the sliders.
  return (
    <Stack
      screenLayout={renderScreenSheetHost}
      screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }}
    />
  );
}
