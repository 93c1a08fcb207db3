/** expo-notifications: only an app in the foreground is asked about, and told of, a message. */
import { AppState } from 'react-native';

interface Notification {
  request: { content: { data: unknown } };
}
type Listener<Event> = (event: Event) => void;

export const AndroidImportance = { HIGH: 6 };
export const DEVICE_PUSH_TOKEN = 'device-push-token';

const receivedListeners = new Set<Listener<Notification>>();
const responseListeners = new Set<Listener<{ notification: Notification }>>();
let handler: { handleNotification: () => Promise<{ shouldShowBanner: boolean }> } | undefined;
let lastResponse: { notification: Notification } | null = null;

function addListener<Event>(listeners: Set<Listener<Event>>, listener: Listener<Event>) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}

export const setNotificationChannelAsync = async () => null;
export const getPermissionsAsync = async () => ({ granted: true, canAskAgain: true });
export const getDevicePushTokenAsync = async () => ({ data: DEVICE_PUSH_TOKEN });
export const getLastNotificationResponse = () => lastResponse;

export function clearLastNotificationResponse(): void {
  lastResponse = null;
}

export function setNotificationHandler(nextHandler: typeof handler): void {
  handler = nextHandler;
}

export function addNotificationReceivedListener(listener: Listener<Notification>) {
  return addListener(receivedListeners, listener);
}

export function addNotificationResponseReceivedListener(
  listener: Listener<{ notification: Notification }>,
) {
  return addListener(responseListeners, listener);
}

/** Returns whether the phone shows a banner. */
export async function receivePush(data: unknown): Promise<boolean> {
  if (AppState.currentState !== 'active') return true;
  receivedListeners.forEach((listener) => listener({ request: { content: { data } } }));
  return (await handler?.handleNotification())?.shouldShowBanner ?? false;
}

export function tapNotification(data: unknown): void {
  const response = { notification: { request: { content: { data } } } };
  lastResponse = response;
  responseListeners.forEach((listener) => listener(response));
}
