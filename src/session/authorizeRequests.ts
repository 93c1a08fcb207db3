import { setClientSession } from '@/api/client';
import { useSessionStore } from '@/store/useSessionStore';

import { endSession } from './endSession';

/** Makes the API client send the session's token, and end the session on a 401. */
export function authorizeRequests(): void {
  setClientSession({
    getToken: () => useSessionStore.getState().token,
    onUnauthorized: endSession,
  });
}
