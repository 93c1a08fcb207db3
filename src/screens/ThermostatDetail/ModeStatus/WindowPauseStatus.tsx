import type { ReactElement } from 'react';

import type { WindowPause } from '@/api/generated';
import { submitHeatNow } from '@/commands/heatNow';
import type { LoadedThermostat } from '@/components/ThermostatLoader/ThermostatLoader';
import { useFormatters } from '@/hooks/useFormatters';
import { useTranslation } from '@/localization/useTranslation';

import { useCommandControls } from '../useHeatingControls';
import { StatusPanel } from './StatusPanel';

export function WindowPauseStatus({
  thermostat,
  home,
  pause,
}: LoadedThermostat & { pause: WindowPause }): ReactElement {
  const t = useTranslation();
  const format = useFormatters(home.timeZone);
  const controls = useCommandControls(thermostat);
  const { id, setpointC, preheatEnabled, nextChange } = thermostat;
  // The device reports no preheat during a pause, so the setpoint that follows is unknown.
  const mayPreheat = preheatEnabled && (nextChange?.setpointC ?? 0) > (setpointC ?? 0);

  return (
    <StatusPanel
      title={
        pause.source === 'temperature'
          ? t('room.pausedUntil', { time: format.formatClockTime(pause.until) })
          : t('room.pausedUntilClosed')
      }
      details={[
        setpointC !== null &&
          !mayPreheat &&
          t('detail.status.thenSetpoint', { temperature: format.formatDegrees(setpointC) }),
      ]}
      action={{ ...controls, label: t('room.heatNow'), onPress: () => submitHeatNow(id) }}
    />
  );
}
