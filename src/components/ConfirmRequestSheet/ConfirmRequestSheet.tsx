import { useMutation } from '@tanstack/react-query';
import type { ComponentProps, ReactElement } from 'react';

import { getErrorMessage } from '@/api/getErrorMessage';
import { ConfirmSheet } from '@/components/ConfirmSheet/ConfirmSheet';
import { showErrorToast } from '@/store/showErrorToast';

interface ConfirmRequestSheetProps extends Omit<
  ComponentProps<typeof ConfirmSheet>,
  'onConfirm' | 'onClosed' | 'loading' | 'error'
> {
  sendRequest: () => Promise<void>;
}

/** A `ConfirmSheet` that closes when its request succeeds, and shows the error when it fails. */
export function ConfirmRequestSheet({
  sendRequest,
  ...sheetProps
}: ConfirmRequestSheetProps): ReactElement {
  const { mutate, isPending, error, reset } = useMutation({
    mutationFn: sendRequest,
    onSuccess: () => sheetProps.onClose(),
    onError: (requestError) => {
      if (!sheetProps.visible) showErrorToast(requestError);
    },
  });

  return (
    <ConfirmSheet
      {...sheetProps}
      loading={isPending}
      error={error ? getErrorMessage(error) : undefined}
      onConfirm={() => mutate()}
      onClosed={isPending ? undefined : reset}
    />
  );
}
