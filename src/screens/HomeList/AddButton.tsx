import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import type { Home } from '@/api/generated';
import { BottomSheet } from '@/components/BottomSheet/BottomSheet';
import { DeviceIcon } from '@/components/DeviceIcon/DeviceIcon';
import { IconButton } from '@/components/IconButton/IconButton';
import { ListRow } from '@/components/ListRow/ListRow';
import { SurfacePanel } from '@/components/SurfacePanel/SurfacePanel';
import { useIsOwner } from '@/hooks/useIsOwner';
import { useSheetState } from '@/hooks/useSheetState';
import { useTranslation } from '@/localization/useTranslation';

import { getAddBridgeRoute } from './getAddBridgeRoute';

/** Offers a thermostat, a bridge, and a room to the owner of a `home` that has a bridge. */
export function AddButton({ home }: { home: Home | undefined }): ReactElement {
  const t = useTranslation();
  const isOwner = useIsOwner(home);
  const sheet = useSheetState();

  function openRoute(route: Parameters<typeof router.navigate>[0]): void {
    sheet.props.onClose();
    router.navigate(route);
  }

  return (
    <>
      <IconButton variant="accent" icon={Plus} label={t('bridge.add.title')} onPress={sheet.open} />
      <BottomSheet {...sheet.props} title={t('bridge.add.title')}>
        <SurfacePanel>
          {home?.bridge && isOwner && (
            <ListRow
              leading={<DeviceIcon kind="valve" />}
              title={t('bridge.add.room')}
              subtitle={t('bridge.add.roomHint')}
              onPress={() => openRoute(`/homes/${home.id}/rooms/new`)}
            />
          )}
          <ListRow
            leading={<DeviceIcon kind="sensor" />}
            title={t('thermostat.title')}
            subtitle={t('bridge.add.thermostatHint')}
            onPress={() => openRoute('/add-thermostat')}
          />
          <ListRow
            leading={<DeviceIcon kind="bridge" />}
            title={t('bridge.title')}
            subtitle={t('bridge.add.bridgeHint')}
            onPress={() => openRoute(getAddBridgeRoute(home, isOwner))}
          />
        </SurfacePanel>
      </BottomSheet>
    </>
  );
}
