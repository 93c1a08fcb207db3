import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Plus from 'lucide-react-native/icons/plus';
import { useEffect, type ReactElement } from 'react';

import { ActionButton } from '@/components/ActionButton/ActionButton';
import { BridgeAlert } from '@/components/BridgeAlert/BridgeAlert';
import type { LoadedBridge } from '@/components/BridgeLoader/BridgeLoader';
import { EmptyState } from '@/components/EmptyState/EmptyState';
import { ScreenLayout } from '@/components/ScreenLayout/ScreenLayout';
import { TopBar } from '@/components/TopBar/TopBar';
import { useTranslation } from '@/localization/useTranslation';
import { listDevices } from '@/utils/bridgeDevices';
import { playSuccessHaptic } from '@/utils/haptics';

export function BridgeConnected({ home, bridge }: LoadedBridge): ReactElement {
  const t = useTranslation();
  const valveCount = listDevices(bridge, 'valve').length;
  const needsFirstRoom = valveCount > 0 && bridge.rooms.length === 0;

  useEffect(() => playSuccessHaptic(), []);

  return (
    <ScreenLayout
      header={<TopBar title={t('bridge.title')} subtitle={home.name} />}
      footer={
        needsFirstRoom ? (
          <ActionButton
            icon={Plus}
            label={t('rooms.addFirst')}
            onPress={() => router.replace(`/homes/${home.id}/rooms/new`)}
          />
        ) : (
          <ActionButton
            label={t('common.done')}
            onPress={() => router.dismissTo(`/homes/${home.id}/devices`)}
          />
        )
      }
    >
      <BridgeAlert bridge={bridge} />
      <EmptyState
        icon={CircleCheck}
        title={t('bridge.connect.connected')}
        message={
          valveCount === 0
            ? t('rooms.noValves')
            : t('bridge.connect.found', { valves: t('devices.valveCount', { count: valveCount }) })
        }
      />
    </ScreenLayout>
  );
}
