import type { Thermostat } from '@/api/generated';

import { AlertBanner } from './AlertBanner';

export function AlertBanners({ thermostats }: { thermostats: Thermostat[] }) {
  return thermostats.flatMap((thermostat) =>
    thermostat.alerts
      // A thermostat can go offline again before its "back online" has expired.
      .filter(({ kind }) => kind !== 'backOnline' || thermostat.online)
      .map((alert) => (
        <AlertBanner
          key={`${thermostat.id}:${alert.kind}:${alert.since}`}
          thermostat={thermostat}
          alert={alert}
        />
      )),
  );
}
