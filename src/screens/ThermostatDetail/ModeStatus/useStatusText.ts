import moment from 'moment';

import type { LoadedThermostat } from '@/components/ThermostatLoader/ThermostatLoader';
import { useFormatters } from '@/hooks/useFormatters';
import { useServerTime } from '@/hooks/useServerTime';
import { useTranslation } from '@/localization/useTranslation';

/** Some languages use another preposition before a day than before a time. */
const DATED_END_DAYS = 1;

interface StatusText {
  /** "18.0° until 17:00" */
  title: string;
  /** "Then 20.0°", or the next setpoint with its time if that is not the title's. */
  nextChange?: string;
  /** Whether the setpoint changes before `endAt`, in which case the title has that earlier time. */
  changesEarly: boolean;
}

/** Describes the setpoint of a band, mode or override that ends at `endAt`, if that is known. */
export function useStatusText(
  { thermostat, home }: LoadedThermostat,
  endAt: string | null,
): StatusText {
  const t = useTranslation();
  const format = useFormatters(home.timeZone);
  const now = useServerTime();
  const { setpointC, nextChange, isPending } = thermostat;
  const changesEarly = nextChange !== null && moment(nextChange.at).isBefore(endAt);
  const titleEnd = changesEarly ? nextChange.at : endAt;

  function describeSetpoint(): string {
    const temperature = setpointC === null ? t('common.off') : format.formatDegrees(setpointC);
    if (titleEnd === null) return temperature;
    const key = moment(titleEnd).diff(now, 'days') >= DATED_END_DAYS ? 'untilDate' : 'until';
    return t(`detail.status.${key}`, { temperature, time: format.formatNearbyTime(titleEnd, now) });
  }

  function describeNextChange(): string | undefined {
    if (!nextChange) return isPending ? t('detail.status.confirming') : undefined;
    const time = format.formatNearbyTime(nextChange.at, now);
    if (nextChange.setpointC === null) return t('detail.status.offFrom', { time });
    const temperature = format.formatDegrees(nextChange.setpointC);
    return moment(nextChange.at).isSame(titleEnd)
      ? t('detail.status.thenSetpoint', { temperature })
      : t('detail.status.setpointFrom', { temperature, time });
  }

  return { title: describeSetpoint(), nextChange: describeNextChange(), changesEarly };
}
