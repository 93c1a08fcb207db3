import { useMutation } from '@tanstack/react-query';

import { refreshInvites } from '@/api/inviteQueries';
import { showErrorToast } from '@/store/showErrorToast';

/** Changes an invite. A refusal usually means that the list is outdated, so it also refetches. */
export function useInviteMutation(sendRequest: () => Promise<void>) {
  return useMutation({
    mutationFn: sendRequest,
    onError: showErrorToast,
    onSettled: refreshInvites,
  });
}
