import { getDefaultServerUrl, useServerStore } from '@/api/useServerStore';

import { endSession } from './endSession';

/** Clears the current server's token and data from the phone, then directs requests to `serverUrl`. */
export async function switchServer(serverUrl: string): Promise<void> {
  await endSession();
  useServerStore.setState({ chosenUrl: serverUrl === getDefaultServerUrl() ? null : serverUrl });
}
