import { QueryClient } from '@tanstack/react-query';

import { toRequestError } from './RequestError';

const MAX_RETRY_COUNT = 1;

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      retry: (retryCount, error) =>
        retryCount < MAX_RETRY_COUNT && !toRequestError(error).isRejection,
    },
  },
});
