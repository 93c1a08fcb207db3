import { queryOptions } from '@tanstack/react-query';

import { listNotices } from './generated';
import { queryClient } from './queryClient';

export const noticesQuery = queryOptions({
  queryKey: ['notices'],
  queryFn: async () => (await listNotices()).data,
});

/** It never rejects. */
export function refreshNotices(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: noticesQuery.queryKey });
}
