import { signOut } from '@/api/generated';
import { toRequestError } from '@/api/RequestError';

import { endSession } from './endSession';

/**
 * Clears the phone once `revocation` has succeeded, and not before: a session left on the server
 * would keep its notifications, and its last presence could hold a home in geo-away for 48 hours.
 */
export async function endSessionAfter(revocation: Promise<unknown>): Promise<void> {
  try {
    await revocation;
  } catch (error) {
    // The `sessionRevoked` event can end the session before the response arrives.
    if (toRequestError(error).code !== 'session_ended') throw error;
  }
  await endSession();
}

export function signOutOfAccount(): Promise<void> {
  return endSessionAfter(signOut());
}
