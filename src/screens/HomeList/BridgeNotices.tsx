import { router } from 'expo-router';
import Flame from 'lucide-react-native/icons/flame';
import type { ReactElement } from 'react';

import type { Home } from '@/api/generated';
import { BridgeAlert } from '@/components/BridgeAlert/BridgeAlert';
import { ListRow } from '@/components/ListRow/ListRow';
import { SurfacePanel } from '@/components/SurfacePanel/SurfacePanel';
import { useTranslation } from '@/localization/useTranslation';
import { isBoilerRunning } from '@/utils/bridgeDevices';

/** Says that the boiler runs, or what is wrong with the bridge. Each leads to Devices. */
export function BridgeNotices({ home }: { home: Home }): ReactElement {
  const t = useTranslation();
  const openDevices = (): void => router.navigate(`/homes/${home.id}/devices`);

  return (
    <>
      <BridgeAlert
        bridge={home.bridge}
        action={{ label: t('devices.title'), onPress: openDevices }}
      />
      {isBoilerRunning(home.bridge) && (
        <SurfacePanel>
          <ListRow icon={Flame} title={t('devices.boiler.on')} onPress={openDevices} />
        </SurfacePanel>
      )}
    </>
  );
}
