import { translate } from '@/localization/translate';

import { toRequestError } from './RequestError';

/** Returns text for the user about any value that a request has thrown. */
export function getErrorMessage(error: unknown): string {
  return translate(`errors.codes.${toRequestError(error).code}`);
}
