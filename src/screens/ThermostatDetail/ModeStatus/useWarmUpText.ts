import moment from 'moment';

import type { LoadedThermostat } from '@/components/ThermostatLoader/ThermostatLoader';
import { useFormatters } from '@/hooks/useFormatters';
import { useServerTime } from '@/hooks/useServerTime';
import { useTranslation } from '@/localization/useTranslation';

interface WarmUpText {
  /** "20.0° by 06:30" for a preheat, and otherwise the estimate. */
  title: string;
  /** How early a preheat started, or that it will be late. */
  detail: string | null;
}

export function useWarmUpText({ thermostat, home }: LoadedThermostat): WarmUpText | null {
  const t = useTranslation();
  const format = useFormatters(home.timeZone);
  const now = useServerTime();
  if (!thermostat.warmUp) return null;

  const { setpointC, since, dueAt, expectedAt, isLate } = thermostat.warmUp;
  const temperature = format.formatDegrees(setpointC);
  const expectedTime = expectedAt && format.formatNearbyTime(expectedAt, now);
  if (dueAt) {
    const duration = format.formatDuration(moment(dueAt).diff(since, 'minutes', true));
    return {
      title: t('room.warmBy', { temperature, time: format.formatNearbyTime(dueAt, now) }),
      detail:
        isLate && expectedTime
          ? t('room.lateForDue', { time: expectedTime })
          : t('room.startedEarly', { duration }),
    };
  }
  if (isLate) return { title: t('room.lateForChange', { temperature }), detail: null };
  return expectedTime
    ? { title: t('room.expected', { temperature, time: expectedTime }), detail: null }
    : null;
}
