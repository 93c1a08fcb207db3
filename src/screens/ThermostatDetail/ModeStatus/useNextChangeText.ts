import moment from 'moment';

import type { LoadedThermostat } from '@/components/ThermostatLoader/ThermostatLoader';
import { useFormatters } from '@/hooks/useFormatters';
import { useServerTime } from '@/hooks/useServerTime';
import { useTranslation } from '@/localization/useTranslation';

/** Describes the next setpoint, and names its time unless that is `displayedEnd`. */
export function useNextChangeText(
  { thermostat, home }: LoadedThermostat,
  displayedEnd: string | null,
): string | undefined {
  const t = useTranslation();
  const format = useFormatters(home.timeZone);
  const now = useServerTime();
  const { nextChange } = thermostat;
  if (!nextChange) return thermostat.isPending ? t('detail.status.confirming') : undefined;

  const time = format.formatNearbyTime(nextChange.at, now);
  if (nextChange.setpointC === null) return t('detail.status.offFrom', { time });
  const temperature = format.formatDegrees(nextChange.setpointC);
  return moment(nextChange.at).isSame(displayedEnd)
    ? t('detail.status.thenSetpoint', { temperature })
    : t('detail.status.setpointFrom', { temperature, time });
}
