import { queryOptions } from '@tanstack/react-query';

import { listHomeInvites, listReceivedInvites } from './generated';
import { queryClient } from './queryClient';

const INVITES_KEY = 'invites';

export const receivedInvitesQuery = queryOptions({
  queryKey: [INVITES_KEY, 'received'],
  queryFn: async () => (await listReceivedInvites()).data,
});

export function getHomeInvitesQuery(homeId: string) {
  return queryOptions({
    queryKey: [INVITES_KEY, 'sent', homeId],
    queryFn: async () => (await listHomeInvites({ path: { homeId } })).data,
  });
}

/** Refetches the sent and received invites that are on screen. It never rejects. */
export function refreshInvites(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: [INVITES_KEY] });
}
