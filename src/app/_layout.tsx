import { QueryClientProvider } from '@tanstack/react-query';
import { Stack } from 'expo-router';
import { ThemeProvider } from 'expo-router/react-navigation';
import { StatusBar } from 'expo-status-bar';

import { queryClient } from '@/api/queryClient';
import { ToastHost } from '@/components/ToastHost/ToastHost';
import { WindowRoot } from '@/components/WindowRoot/WindowRoot';
import { usePhoneSettingsSync } from '@/hooks/usePhoneSettingsSync';
import { useStartup } from '@/hooks/useStartup';
import { StartupScreen } from '@/screens/Startup/StartupScreen';
import { useSessionStore } from '@/store/useSessionStore';
import { navigationTheme } from '@/styles/navigationTheme';

export { CrashScreen as ErrorBoundary } from '@/screens/Crash/CrashScreen';

export default function RootLayout() {
  const isStartupFinished = useStartup();
  if (!isStartupFinished) return null;
  return (
    <QueryClientProvider client={queryClient}>
      <ThemeProvider value={navigationTheme}>
        <WindowRoot>
          <StatusBar style="light" />
          <SessionNavigator />
          <ToastHost edge="bottom" />
        </WindowRoot>
      </ThemeProvider>
    </QueryClientProvider>
  );
}

function SessionNavigator() {
  const status = useSessionStore((state) => state.status);
  usePhoneSettingsSync();
  if (status === 'restoring') return <StartupScreen />;
  return (
    <Stack screenOptions={{ headerShown: false, animation: 'fade' }}>
      <Stack.Protected guard={status === 'signedIn'}>
        <Stack.Screen name="(app)" />
      </Stack.Protected>
      <Stack.Protected guard={status === 'signedOut'}>
        <Stack.Screen name="(auth)" />
      </Stack.Protected>
    </Stack>
  );
}
