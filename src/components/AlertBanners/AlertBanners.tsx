import { Fragment, type ReactNode } from 'react';

import type { Thermostat } from '@/api/generated';

import { AlertBanner } from './AlertBanner';
import { DeviceHealthBanners } from './DeviceHealthBanners';

export function AlertBanners({ thermostats }: { thermostats: Thermostat[] }): ReactNode {
  return thermostats.map((thermostat) => (
    <Fragment key={thermostat.id}>
      {thermostat.alerts
        // A thermostat can go offline again before its "back online" has expired.
        .filter(({ kind }) => kind !== 'backOnline' || thermostat.online)
        .map((alert) => (
          <AlertBanner key={`${alert.kind}:${alert.since}`} thermostat={thermostat} alert={alert} />
        ))}
      <DeviceHealthBanners thermostat={thermostat} />
    </Fragment>
  ));
}
