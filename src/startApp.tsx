import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import type { ComponentType, PropsWithChildren } from 'react';

import { startPresenceTracking } from '@/presence/startPresenceTracking';
import { setServices, type Services } from '@/services/services';
import { authorizeRequests } from '@/session/authorizeRequests';

/** Call it at the entry's module scope. `wrapper` is rendered around the whole app. */
export function startApp(services: Services, wrapper?: ComponentType<PropsWithChildren>): void {
  setServices(services);
  authorizeRequests();
  // The system may launch the app for a geofence event alone, without rendering it.
  startPresenceTracking();
  void SplashScreen.preventAutoHideAsync();
  const routes = require.context('./app');
  registerRootComponent(() => <ExpoRoot context={routes} wrapper={wrapper} />);
}
