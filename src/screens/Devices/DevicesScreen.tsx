import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import { BridgeAlert } from '@/components/BridgeAlert/BridgeAlert';
import { BridgeLoader, type LoadedBridge } from '@/components/BridgeLoader/BridgeLoader';
import { ConnectionBanner } from '@/components/ConnectionBanner/ConnectionBanner';
import { IconButton } from '@/components/IconButton/IconButton';
import { NoticeBanner } from '@/components/NoticeBanner/NoticeBanner';
import { ScreenLayout } from '@/components/ScreenLayout/ScreenLayout';
import { SectionTitle } from '@/components/SectionTitle/SectionTitle';
import { SurfacePanel } from '@/components/SurfacePanel/SurfacePanel';
import { TimeZoneNotice } from '@/components/TimeZoneNotice/TimeZoneNotice';
import { TopBar } from '@/components/TopBar/TopBar';
import { useIsOwner } from '@/hooks/useIsOwner';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { useTranslation } from '@/localization/useTranslation';

import { BoilerPanel } from './BoilerPanel';
import { BridgePanel } from './BridgePanel';
import { RoomNotices } from './RoomNotices';
import { RoomRow } from './RoomRow';
import { UnassignedDevices } from './UnassignedDevices';
import { useBridgedRooms } from './useBridgedRooms';

export function DevicesScreen(): ReactElement {
  const t = useTranslation();
  return (
    <BridgeLoader title={t('devices.title')}>
      {(loaded) => <HomeDevices {...loaded} />}
    </BridgeLoader>
  );
}

function HomeDevices(loaded: LoadedBridge): ReactElement {
  const { home, bridge } = loaded;
  const t = useTranslation();
  const isOwner = useIsOwner(home);
  const rooms = useBridgedRooms(loaded);
  const pullToRefresh = usePullToRefresh();

  const addButton = (
    <IconButton
      icon={Plus}
      label={t('rooms.newTitle')}
      onPress={() => router.navigate(`/homes/${home.id}/rooms/new`)}
    />
  );

  return (
    <ScreenLayout
      header={
        <TopBar title={t('devices.title')} subtitle={home.name} trailing={isOwner && addButton} />
      }
      {...pullToRefresh}
    >
      <ConnectionBanner />
      <BoilerPanel {...loaded} />
      <BridgeAlert bridge={bridge} />
      {rooms.map((room) => (
        <RoomNotices key={room.thermostat.id} bridge={bridge} {...room} />
      ))}
      <SectionTitle title={t('devices.bridge.title')} />
      <BridgePanel {...loaded} />
      {rooms.length > 0 && (
        <>
          <SectionTitle title={t('devices.rooms')} />
          <SurfacePanel>
            {rooms.map((room) => (
              <RoomRow key={room.thermostat.id} bridge={bridge} {...room} />
            ))}
          </SurfacePanel>
        </>
      )}
      <UnassignedDevices {...loaded} />
      {!isOwner && <NoticeBanner message={t('devices.ownerOnly')} />}
      <TimeZoneNotice timeZone={home.timeZone} />
    </ScreenLayout>
  );
}
