import Flame from 'lucide-react-native/icons/flame';
import type { ReactElement } from 'react';

import type { LoadedBridge } from '@/components/BridgeLoader/BridgeLoader';
import { FeaturePanel } from '@/components/FeaturePanel/FeaturePanel';
import { useIsOwner } from '@/hooks/useIsOwner';
import { useSheetState } from '@/hooks/useSheetState';
import { isBoilerRunning } from '@/utils/bridgeDevices';

import { RelaySheet } from './RelaySheet';
import { useBoilerText } from './useBoilerText';

export function BoilerPanel({ home, bridge }: LoadedBridge): ReactElement {
  const isOwner = useIsOwner(home);
  const text = useBoilerText({ home, bridge });
  const sheet = useSheetState();

  return (
    <>
      <FeaturePanel
        icon={Flame}
        gradient={isBoilerRunning(bridge) ? 'heating' : 'flat'}
        {...text}
        onPress={isOwner ? sheet.open : undefined}
      />
      <RelaySheet home={home} bridge={bridge} {...sheet.props} />
    </>
  );
}
