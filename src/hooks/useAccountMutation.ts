import { useMutation } from '@tanstack/react-query';

import { updateAccount, type UpdateAccountRequest } from '@/api/generated';
import { setAccount } from '@/store/useSessionStore';

export function useAccountMutation() {
  return useMutation({
    // Mutations of one scope run in sequence, so an older response never replaces a newer one.
    scope: { id: 'account' },
    mutationFn: (body: UpdateAccountRequest) => updateAccount({ body }),
    onSuccess: ({ data }) => setAccount(data),
  });
}
