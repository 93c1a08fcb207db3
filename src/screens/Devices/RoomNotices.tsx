import { memo, type ReactElement } from 'react';

import type { Bridge } from '@/api/generated';
import { DeviceHealthBanners } from '@/components/AlertBanners/DeviceHealthBanners';
import { NoticeBanner } from '@/components/NoticeBanner/NoticeBanner';
import { useFormatters } from '@/hooks/useFormatters';
import { useTranslation } from '@/localization/useTranslation';

import { listSilentDevices } from './listSilentDevices';
import type { RoomWithThermostat } from './useBridgedRooms';

/** The banners for a room's silent devices and low batteries. */
export const RoomNotices = memo(function RoomNotices({
  bridge,
  room,
  thermostat,
}: RoomWithThermostat & { bridge: Bridge }): ReactElement {
  const t = useTranslation();
  const format = useFormatters();
  const hasSensorBanner = thermostat.online && thermostat.sensorFault !== null;
  const silentNames = listSilentDevices(bridge, room)
    .filter(({ kind }) => kind !== 'sensor' || !hasSensorBanner)
    .map(({ name }) => name);

  return (
    <>
      {silentNames.length > 0 && (
        <NoticeBanner
          tone="warning"
          title={t('devices.notices.silentTitle', { name: thermostat.name })}
          message={t('devices.notices.silent', { devices: format.formatList(silentNames) })}
        />
      )}
      <DeviceHealthBanners thermostat={thermostat} />
    </>
  );
});
