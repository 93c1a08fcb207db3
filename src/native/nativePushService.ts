import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import { translate } from '@/localization/translate';
import type { PushService } from '@/services/PushService';

import { getBuildConfig } from './buildConfig';

const platform = Platform.OS === 'ios' ? 'ios' : 'android';

/** The server addresses its FCM messages to this channel. */
const ANDROID_CHANNEL_ID = 'default';

// Android allows a second prompt after a refusal, and `register` runs on each return to the app.
let hasRequestedPermission = false;

Notifications.setNotificationHandler({
  // Android shows no banner unless `shouldPlaySound` is true.
  handleNotification: () =>
    Promise.resolve({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
});

async function obtainPermission(): Promise<boolean> {
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (granted || !canAskAgain || hasRequestedPermission) return granted;
  hasRequestedPermission = true;
  return (await Notifications.requestPermissionsAsync()).granted;
}

export const nativePushService: PushService = {
  canReceiveFrom(pushAppIds) {
    return pushAppIds[platform] === getBuildConfig().pushAppIds[platform];
  },

  async register() {
    try {
      // Android shows its permission prompt only once a channel exists.
      if (platform === 'android') {
        await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
          name: translate('notifications.channelName'),
          importance: Notifications.AndroidImportance.HIGH,
        });
      }
      if (!(await obtainPermission())) return null;
      return { token: String((await Notifications.getDevicePushTokenAsync()).data), platform };
    } catch {
      // A build without push credentials, or a phone without Google Play services, has no token.
      return null;
    }
  },

  openSettings() {
    return Linking.openSettings();
  },

  onMessage(handler) {
    const handleTap = ({ notification }: Notifications.NotificationResponse) => {
      // Otherwise the next subscriber, after another sign-in, would receive the same tap.
      Notifications.clearLastNotificationResponse();
      handler({ data: notification.request.content.data, wasTapped: true });
    };
    const subscriptions = [
      Notifications.addNotificationResponseReceivedListener(handleTap),
      Notifications.addNotificationReceivedListener(({ request }) =>
        handler({ data: request.content.data, wasTapped: false }),
      ),
    ];
    const launchTap = Notifications.getLastNotificationResponse();
    if (launchTap) handleTap(launchTap);
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },
};
