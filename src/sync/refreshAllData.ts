import { getAccount } from '@/api/generated';
import { queryClient } from '@/api/queryClient';
import { setAccount, useSessionStore } from '@/store/useSessionStore';

import { refreshSnapshot } from './refreshSnapshot';

async function refreshAccount(): Promise<void> {
  const previousAccount = useSessionStore.getState().account;
  const { data } = await getAccount();
  // An account has no `asOf`, so an edit made during the request takes precedence.
  if (useSessionStore.getState().account === previousAccount) setAccount(data);
}

/** Refetches whatever may have changed while live events were missed. It never rejects. */
export async function refreshAllData(): Promise<void> {
  await Promise.allSettled([refreshSnapshot(), refreshAccount(), queryClient.invalidateQueries()]);
}
