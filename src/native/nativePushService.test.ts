import { Platform } from 'react-native';

import type { PushService } from '@/services/PushService';

const mockSubscription = { remove: jest.fn() };
const mockNotifications = {
  AndroidImportance: { HIGH: 6 },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  addNotificationReceivedListener: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
};
jest.mock('expo-notifications', () => mockNotifications);

const data = { event: 'invite' };
const notification = { request: { content: { data } } };

let pushService: PushService;

beforeEach(() => {
  [...Object.values(mockNotifications), mockSubscription.remove]
    .filter(jest.isMockFunction)
    .forEach((mock) => mock.mockReset());
  mockNotifications.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });
  mockNotifications.requestPermissionsAsync.mockResolvedValue({ granted: true });
  mockNotifications.getDevicePushTokenAsync.mockResolvedValue({
    type: Platform.OS,
    data: 'device-token',
  });
  mockNotifications.addNotificationReceivedListener.mockReturnValue(mockSubscription);
  mockNotifications.addNotificationResponseReceivedListener.mockReturnValue(mockSubscription);
  // The module remembers whether it has asked for permission.
  jest.isolateModules(() => {
    pushService = jest.requireActual('./nativePushService').nativePushService;
  });
});

describe('register', () => {
  it('returns the platform’s own token', async () => {
    expect(await pushService.register()).toEqual({ token: 'device-token', platform: Platform.OS });
  });

  it('has created the channel before the prompt, on Android only', async () => {
    let channelIds: string[] | undefined;
    mockNotifications.requestPermissionsAsync.mockImplementation(async () => {
      channelIds = mockNotifications.setNotificationChannelAsync.mock.calls.map(
        ([channelId]) => channelId,
      );
      return { granted: true };
    });

    await pushService.register();

    expect(channelIds).toEqual(Platform.OS === 'android' ? ['default'] : []);
  });

  it('returns null after a refusal, and does not ask again', async () => {
    mockNotifications.requestPermissionsAsync.mockResolvedValue({ granted: false });

    expect([await pushService.register(), await pushService.register()]).toEqual([null, null]);
    expect(mockNotifications.requestPermissionsAsync).toHaveBeenCalledTimes(1);
  });

  it('returns null when the platform issues no token', async () => {
    mockNotifications.getDevicePushTokenAsync.mockRejectedValue(
      new Error('Firebase is not initialized'),
    );

    expect(await pushService.register()).toBeNull();
  });
});

describe('onMessage', () => {
  it.each([
    ['addNotificationReceivedListener', notification, false],
    ['addNotificationResponseReceivedListener', { notification }, true],
  ] as const)('forwards the event of %s', (listenerName, event, wasTapped) => {
    const handler = jest.fn();
    pushService.onMessage(handler);

    mockNotifications[listenerName].mock.lastCall[0](event);

    expect(handler.mock.calls).toEqual([[{ data, wasTapped }]]);
  });

  it('delivers the tap that launched the app, and clears it', () => {
    const handler = jest.fn();
    mockNotifications.getLastNotificationResponse.mockReturnValue({ notification });

    pushService.onMessage(handler);

    expect(handler.mock.calls).toEqual([[{ data, wasTapped: true }]]);
    expect(mockNotifications.clearLastNotificationResponse).toHaveBeenCalled();
  });

  it('removes both listeners on unsubscribe', () => {
    pushService.onMessage(jest.fn())();

    expect(mockSubscription.remove).toHaveBeenCalledTimes(2);
  });
});
