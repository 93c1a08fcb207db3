import { Fragment, type ReactNode } from 'react';

import type { Alert, Thermostat } from '@/api/generated';

import { AlertBanner } from './AlertBanner';
import { DeviceHealthBanners, hasHealthBanner } from './DeviceHealthBanners';

/** A thermostat can go offline again before its "back online" has expired. */
function listCurrentAlerts({ alerts, online }: Thermostat): Alert[] {
  return alerts.filter(({ kind }) => kind !== 'backOnline' || online);
}

export function hasBanner(thermostat: Thermostat): boolean {
  return listCurrentAlerts(thermostat).length > 0 || hasHealthBanner(thermostat);
}

export function AlertBanners({ thermostats }: { thermostats: Thermostat[] }): ReactNode {
  return thermostats.map((thermostat) => (
    <Fragment key={thermostat.id}>
      {listCurrentAlerts(thermostat).map((alert) => (
        <AlertBanner key={`${alert.kind}:${alert.since}`} thermostat={thermostat} alert={alert} />
      ))}
      <DeviceHealthBanners thermostat={thermostat} />
    </Fragment>
  ));
}
