import { router, type Href } from 'expo-router';
import { AppState } from 'react-native';
import * as z from 'zod';

import { deletePushToken, getServerInfo, savePushToken } from '@/api/generated';
import type { PushMessage } from '@/services/PushService';
import { getServices } from '@/services/services';
import { usePushStore } from '@/store/usePushStore';
import { useSessionStore } from '@/store/useSessionStore';
import { selectHome } from '@/store/useSnapshotStore';
import { refreshAllData } from '@/sync/refreshAllData';

// `event` is not an enum, so that an event added by a newer server still opens its subject.
const payloadSchema = z.object({
  event: z.string(),
  homeId: z.guid(),
  thermostatId: z.guid().optional(),
});

function getRoute({ event, homeId, thermostatId }: z.infer<typeof payloadSchema>): Href {
  if (thermostatId) return `/thermostats/${thermostatId}`;
  if (event === 'invite') return '/invites';
  if (event === 'boilerNotFollowing') return `/homes/${homeId}/devices`;
  return event.startsWith('geoAway') ? '/geolocation' : '/';
}

function handleMessage({ data, wasTapped }: PushMessage): void {
  void refreshAllData();
  const payload = payloadSchema.safeParse(data).data;
  if (!wasTapped || !payload) return;
  // An invited user is not yet a member of the home.
  if (payload.event !== 'invite') selectHome(payload.homeId);
  router.navigate(getRoute(payload));
}

async function canServerPush(): Promise<boolean> {
  try {
    return getServices().push.canReceiveFrom((await getServerInfo()).data.pushAppIds);
  } catch {
    // The next return to the foreground asks again.
    return !usePushStore.getState().isUnsupportedByServer;
  }
}

async function registerPushToken(): Promise<void> {
  const { token } = useSessionStore.getState();
  // After a switch of server, the push token would go to a server that has no session.
  const hasSessionEnded = (): boolean => useSessionStore.getState().token !== token;

  const isUnsupportedByServer = !(await canServerPush());
  if (hasSessionEnded()) return;
  usePushStore.setState({ isUnsupportedByServer });
  if (isUnsupportedByServer) return;
  const registration = await getServices().push.register();
  if (hasSessionEnded()) return;
  usePushStore.setState({ isUnavailable: !registration });
  // A failed request is repeated on the next return to the foreground.
  // The platform accepts messages that a phone may not show, so only a deletion brings the e-mail.
  await Promise.allSettled([
    registration ? savePushToken({ body: registration }) : deletePushToken(),
  ]);
}

/** Registers for push and opens the screen of a tapped notification. Returns a stop function. */
export function startNotifications(): () => void {
  const unsubscribe = getServices().push.onMessage(handleMessage);
  void registerPushToken();
  // The OS can rotate the token, and the user can allow notifications in the phone's settings.
  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'active') void registerPushToken();
  });

  return () => {
    unsubscribe();
    appStateSubscription.remove();
  };
}
