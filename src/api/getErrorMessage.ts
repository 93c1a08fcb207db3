import { createQuantityFormatters } from '@/localization/formatters/quantityFormatters';
import { translate } from '@/localization/translate';
import { selectDisplaySettings, usePreferenceStore } from '@/localization/usePreferenceStore';

import { toRequestError, type RequestErrorCode } from './RequestError';

/** How a server answers a route or a field that was added after its release. */
const UNSUPPORTED_REQUEST_CODES: RequestErrorCode[] = [
  'not_found',
  'method_not_allowed',
  'validation_failed',
];

function describeRateLimit(retryAfterSeconds: number): string {
  const settings = selectDisplaySettings(usePreferenceStore.getState());
  const duration = createQuantityFormatters(settings).formatDuration(
    Math.ceil(retryAfterSeconds / 60),
  );
  return translate('errors.rateLimitedFor', { duration });
}

/** Returns text for the user about any value that a request has thrown. */
export function getErrorMessage(error: unknown): string {
  const { code, details, isServerOlder, retryAfterSeconds } = toRequestError(error);
  // The server's check of an address is stricter than `emailSchema`.
  if (code === 'validation_failed' && 'email' in details)
    return translate('errors.input.emailInvalid');
  if (code === 'rate_limited' && retryAfterSeconds) return describeRateLimit(retryAfterSeconds);
  if (isServerOlder && UNSUPPORTED_REQUEST_CODES.includes(code))
    return translate('update.serverOlder');
  return translate(`errors.codes.${code}`);
}
