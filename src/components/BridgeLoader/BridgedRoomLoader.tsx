import { router, useLocalSearchParams } from 'expo-router';
import Unplug from 'lucide-react-native/icons/unplug';
import type { ReactElement } from 'react';

import type { BridgedRoom, Thermostat } from '@/api/generated';
import { ActionButton } from '@/components/ActionButton/ActionButton';
import { EmptyState } from '@/components/EmptyState/EmptyState';
import { ScreenLayout } from '@/components/ScreenLayout/ScreenLayout';
import { TopBar } from '@/components/TopBar/TopBar';
import { useTranslation } from '@/localization/useTranslation';
import { findThermostat, useSnapshotStore } from '@/store/useSnapshotStore';

import { BridgeLoader, type LoadedBridge } from './BridgeLoader';
import type { HomeBridgeLoaderProps } from './HomeBridgeLoader';

export interface LoadedRoom extends LoadedBridge {
  thermostat: Thermostat;
  room: BridgedRoom;
}

/** A `BridgeLoader` that also resolves the route's `thermostatId` to a room of the bridge. */
export function BridgedRoomLoader({
  title,
  children,
}: HomeBridgeLoaderProps<LoadedRoom>): ReactElement {
  const t = useTranslation();
  const { thermostatId } = useLocalSearchParams<{ thermostatId: string }>();
  const thermostat = useSnapshotStore((snapshot) => findThermostat(snapshot, thermostatId));

  function renderRoom({ home, bridge }: LoadedBridge): ReactElement {
    const room = bridge.rooms.find(({ serial }) => serial === thermostat?.serial);
    if (thermostat && room) return children({ home, bridge, thermostat, room });

    return (
      <ScreenLayout header={<TopBar title={title} subtitle={home.name} />}>
        <EmptyState icon={Unplug} title={t('rooms.missing')}>
          <ActionButton
            label={t('devices.title')}
            onPress={() => router.dismissTo(`/homes/${home.id}/devices`)}
          />
        </EmptyState>
      </ScreenLayout>
    );
  }

  return <BridgeLoader title={title}>{renderRoom}</BridgeLoader>;
}
