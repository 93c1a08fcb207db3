import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { applyHomeBridge, removeCachedBridgeCodes } from '@/api/bridgeQueries';
import { removeBridge } from '@/api/generated';
import type { LoadedBridge } from '@/components/BridgeLoader/BridgeLoader';
import { BridgeRemovalNote } from '@/components/BridgeRemovalNote/BridgeRemovalNote';
import { ConfirmRequestSheet } from '@/components/ConfirmRequestSheet/ConfirmRequestSheet';
import { useFormatters } from '@/hooks/useFormatters';
import type { SheetProps } from '@/hooks/useSheetState';
import { useTranslation } from '@/localization/useTranslation';
import { removeThermostat } from '@/store/useSnapshotStore';
import { showToast } from '@/store/useToastStore';
import { refreshSnapshot } from '@/sync/refreshSnapshot';

import { useBridgedRooms } from './useBridgedRooms';

export function RemoveBridgeSheet({
  home,
  bridge,
  ...sheetProps
}: LoadedBridge & SheetProps): ReactElement {
  const t = useTranslation();
  const format = useFormatters();
  const thermostats = useBridgedRooms({ home, bridge }).map(({ thermostat }) => thermostat);
  const rooms = format.formatRoomNames(thermostats);

  async function requestRemoval(): Promise<void> {
    const { data } = await removeBridge({ path: { homeId: home.id } });
    router.dismissTo('/');
    thermostats.forEach(({ id }) => removeThermostat(id));
    applyHomeBridge(data);
    removeCachedBridgeCodes(home.id);
    void refreshSnapshot();
    showToast({ tone: 'success', message: t('bridge.remove.done') });
  }

  return (
    <ConfirmRequestSheet
      {...sheetProps}
      destructive
      title={t('bridge.remove.title')}
      message={rooms ? t('bridge.remove.rooms', { rooms }) : t('bridge.remove.noRooms')}
      confirmLabel={t('bridge.remove.action')}
      sendRequest={requestRemoval}
    >
      <BridgeRemovalNote bridge={bridge} />
    </ConfirmRequestSheet>
  );
}
