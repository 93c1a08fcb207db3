import { useFormatters } from '@/hooks/useFormatters';
import { useServerTime } from '@/hooks/useServerTime';
import { useTranslation } from '@/localization/useTranslation';

import type { Setback } from './setbackPlan';

export function useSetbackFormatter(timeZone: string): (setback: Setback) => string {
  const t = useTranslation();
  const format = useFormatters(timeZone);
  const now = useServerTime();

  return ({ setpointC, manualFrom, manualUntil }) => {
    const temperature = format.formatDegrees(setpointC);
    const end = format.formatNearbyTime(manualUntil, now);
    return manualFrom === null
      ? t('detail.setback.fromNow', { temperature, end })
      : t('detail.setback.fromLater', {
          temperature,
          start: format.formatNearbyTime(manualFrom, now),
          end,
        });
  };
}
