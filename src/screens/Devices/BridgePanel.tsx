import { router } from 'expo-router';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import { BottomSheet } from '@/components/BottomSheet/BottomSheet';
import type { LoadedBridge } from '@/components/BridgeLoader/BridgeLoader';
import { DeviceIcon } from '@/components/DeviceIcon/DeviceIcon';
import { ListRow } from '@/components/ListRow/ListRow';
import { SurfacePanel } from '@/components/SurfacePanel/SurfacePanel';
import { useConnectionBlock } from '@/hooks/useConnectionBlock';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsOwner } from '@/hooks/useIsOwner';
import { useServerTime } from '@/hooks/useServerTime';
import { useSheetState } from '@/hooks/useSheetState';
import { useTranslation } from '@/localization/useTranslation';

import { RemoveBridgeSheet } from './RemoveBridgeSheet';

export function BridgePanel({ home, bridge }: LoadedBridge): ReactElement {
  const t = useTranslation();
  const format = useFormatters();
  const now = useServerTime();
  const isOwner = useIsOwner(home);
  const connectionBlock = useConnectionBlock();
  const actionsSheet = useSheetState();
  const removalSheet = useSheetState();

  function formatStatus(): string {
    if (!bridge.online) {
      if (bridge.lastSeen === null) return t('thermostat.offline');
      return t('devices.bridge.lastSeen', {
        time: format.formatRelativeTime(bridge.lastSeen, now),
      });
    }
    if (!bridge.layoutConfirmed) return t('devices.bridge.unconfirmed');
    return t('devices.bridge.connected', { count: bridge.devices.length });
  }

  function openConnectScreen(): void {
    actionsSheet.props.onClose();
    router.navigate(`/homes/${home.id}/connect-bridge`);
  }

  function openRemovalSheet(): void {
    actionsSheet.props.onClose();
    removalSheet.open();
  }

  return (
    <>
      <SurfacePanel>
        <ListRow
          leading={<DeviceIcon kind="bridge" />}
          title={t('bridge.title')}
          subtitle={formatStatus()}
          subtitleColor={bridge.online && bridge.layoutConfirmed ? 'textMuted' : 'warning'}
          onPress={isOwner ? actionsSheet.open : undefined}
        />
      </SurfacePanel>
      <BottomSheet
        {...actionsSheet.props}
        title={t('bridge.title')}
        subtitle={connectionBlock.disabledReason ?? formatStatus()}
      >
        <SurfacePanel>
          <ListRow
            icon={RefreshCw}
            title={t('devices.bridge.reconnect')}
            subtitle={t('devices.bridge.reconnectHint')}
            {...connectionBlock}
            onPress={openConnectScreen}
          />
          <ListRow
            destructive
            icon={Trash}
            title={t('bridge.remove.action')}
            {...connectionBlock}
            onPress={openRemovalSheet}
          />
        </SurfacePanel>
      </BottomSheet>
      <RemoveBridgeSheet home={home} bridge={bridge} {...removalSheet.props} />
    </>
  );
}
