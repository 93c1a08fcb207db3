import type { ZigbeeDevice } from '@/api/generated';
import { useTranslation } from '@/localization/useTranslation';

import { useFormatters } from './useFormatters';

/** Returns a function that formats a device's product name and state on one line. */
export function useDeviceFormatter(): (device: ZigbeeDevice) => string {
  const t = useTranslation();
  const format = useFormatters();

  function formatBattery({ batteryPercent, batteryLow }: ZigbeeDevice): string | false {
    if (batteryPercent !== null)
      return t('devices.state.battery', { percent: format.formatPercent(batteryPercent) });
    return batteryLow && t('devices.state.batteryLow');
  }

  function listReadings({ kind, temperatureC, windowOpen, switchedOn }: ZigbeeDevice) {
    return [
      temperatureC !== null && format.formatDegrees(temperatureC),
      kind === 'contact' &&
        windowOpen !== null &&
        t(windowOpen ? 'devices.state.open' : 'devices.state.closed'),
      switchedOn !== null && t(switchedOn ? 'devices.state.on' : 'devices.state.off'),
    ];
  }

  return (device) =>
    [
      device.productName,
      ...(device.reachable ? listReadings(device) : [t('devices.state.unreachable')]),
      formatBattery(device),
    ]
      .filter((part) => typeof part === 'string' && part !== '')
      .join(' · ');
}
