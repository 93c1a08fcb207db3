import { signOut } from '@/api/generated';

import { endSession } from './endSession';

const REVOCATION_TIMEOUT_MS = 5_000;

/** Revokes the session. The phone is cleared even if the server cannot be reached. */
export async function signOutOfAccount(): Promise<void> {
  await Promise.allSettled([signOut({ timeout: REVOCATION_TIMEOUT_MS })]);
  await endSession();
}
