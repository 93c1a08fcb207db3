import moment from 'moment-timezone';

import { useTranslation } from '@/localization/useTranslation';

import { useServerTime } from './useServerTime';

/** Returns how long a pending invite still lasts, as text. */
export function useInviteExpiry(expiresAt: string): string {
  const t = useTranslation();
  const remainingDays = moment.utc(expiresAt).diff(useServerTime(), 'days', true);
  return remainingDays < 1
    ? t('sharing.invited.expiresSoon')
    : t('sharing.invited.expiresIn', { count: Math.round(remainingDays) });
}
