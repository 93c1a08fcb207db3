import { queryOptions } from '@tanstack/react-query';

import { listStartingWeeks } from './generated';

export const startingWeeksQuery = queryOptions({
  queryKey: ['startingWeeks'],
  queryFn: async () => (await listStartingWeeks()).data.weeks,
});
