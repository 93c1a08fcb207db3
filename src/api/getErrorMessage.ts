import { translate } from '@/localization/translate';

import { toRequestError } from './RequestError';

/** Returns text for the user about any value that a request has thrown. */
export function getErrorMessage(error: unknown): string {
  const { code, details } = toRequestError(error);
  // The server's check of an address is stricter than `emailSchema`.
  if (code === 'validation_failed' && 'email' in details)
    return translate('errors.input.emailInvalid');
  return translate(`errors.codes.${code}`);
}
