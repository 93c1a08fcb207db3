import { router } from 'expo-router';
import BatteryLow from 'lucide-react-native/icons/battery-low';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo, type ReactElement } from 'react';

import type { Bridge } from '@/api/generated';
import { AppIcon } from '@/components/AppIcon/AppIcon';
import { DeviceIcon } from '@/components/DeviceIcon/DeviceIcon';
import { ListRow } from '@/components/ListRow/ListRow';
import { useTranslation } from '@/localization/useTranslation';
import { listRoomDevices } from '@/utils/bridgeDevices';

import { listSilentDevices } from './listSilentDevices';
import type { RoomWithThermostat } from './useBridgedRooms';

export const RoomRow = memo(function RoomRow({
  bridge,
  room,
  thermostat,
}: RoomWithThermostat & { bridge: Bridge }): ReactElement {
  const t = useTranslation();
  const devices = listRoomDevices(bridge, room);
  const summary = [
    t('devices.valveCount', { count: room.valveIds.length }),
    room.sensorId !== null && t('devices.sensor'),
    room.contactIds.length > 0 && t('devices.window'),
  ];

  return (
    <ListRow
      leading={<DeviceIcon kind="valve" />}
      title={thermostat.name}
      subtitle={summary.filter(Boolean).join(' · ')}
      trailing={
        <>
          {devices.some(({ batteryLow }) => batteryLow) && (
            <AppIcon icon={BatteryLow} color="warning" />
          )}
          {listSilentDevices(bridge, room).length > 0 && (
            <AppIcon icon={TriangleAlert} color="warning" />
          )}
        </>
      }
      showChevron
      onPress={() => router.navigate(`/homes/${thermostat.homeId}/rooms/${thermostat.id}`)}
    />
  );
});
