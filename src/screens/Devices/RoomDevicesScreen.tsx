import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';

import { ActionButton } from '@/components/ActionButton/ActionButton';
import { BridgeAlert } from '@/components/BridgeAlert/BridgeAlert';
import { BridgedRoomLoader, type LoadedRoom } from '@/components/BridgeLoader/BridgedRoomLoader';
import { ConnectionBanner } from '@/components/ConnectionBanner/ConnectionBanner';
import { DeviceRow } from '@/components/DeviceRow/DeviceRow';
import { ScreenLayout } from '@/components/ScreenLayout/ScreenLayout';
import { SurfacePanel } from '@/components/SurfacePanel/SurfacePanel';
import { TopBar } from '@/components/TopBar/TopBar';
import { UnpairButton } from '@/components/UnpairButton/UnpairButton';
import { useBridgeBlock } from '@/hooks/useBridgeBlock';
import { useIsOwner } from '@/hooks/useIsOwner';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { useTranslation } from '@/localization/useTranslation';
import { getDeviceKey, listRoomDevices } from '@/utils/bridgeDevices';

import { ChildLockRow } from './ChildLockRow';
import { RoomNotices } from './RoomNotices';

export function RoomDevicesScreen(): ReactElement {
  const t = useTranslation();
  return (
    <BridgedRoomLoader title={t('devices.title')}>
      {(loaded) => <RoomDeviceList {...loaded} />}
    </BridgedRoomLoader>
  );
}

function RoomDeviceList({ home, bridge, thermostat, room }: LoadedRoom): ReactElement {
  const t = useTranslation();
  const isOwner = useIsOwner(home);
  const bridgeBlock = useBridgeBlock(bridge);
  const pullToRefresh = usePullToRefresh();

  const ownerButtons = (
    <>
      <ActionButton
        icon={Pencil}
        label={t('rooms.edit')}
        {...bridgeBlock}
        onPress={() => router.navigate(`/homes/${home.id}/rooms/${thermostat.id}/edit`)}
      />
      <UnpairButton thermostat={thermostat} exitRoute={`/homes/${home.id}/devices`} />
    </>
  );

  return (
    <ScreenLayout
      header={<TopBar title={thermostat.name} subtitle={t('devices.title')} />}
      footer={isOwner && ownerButtons}
      {...pullToRefresh}
    >
      <ConnectionBanner />
      <BridgeAlert bridge={bridge} />
      <RoomNotices bridge={bridge} room={room} thermostat={thermostat} />
      {listRoomDevices(bridge, room).map((device) => (
        <SurfacePanel key={getDeviceKey(device)}>
          <DeviceRow device={device} />
          {device.hasChildLock && <ChildLockRow home={home} bridge={bridge} valve={device} />}
        </SurfacePanel>
      ))}
    </ScreenLayout>
  );
}
