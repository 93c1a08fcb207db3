import { useState, type ReactElement } from 'react';

import { applyHomeBridge } from '@/api/bridgeQueries';
import { chooseBoilerRelay, type ZigbeeDevice } from '@/api/generated';
import { ActionButton } from '@/components/ActionButton/ActionButton';
import { AppText } from '@/components/AppText/AppText';
import { BottomSheet } from '@/components/BottomSheet/BottomSheet';
import type { LoadedBridge } from '@/components/BridgeLoader/BridgeLoader';
import { ConfirmRequestSheet } from '@/components/ConfirmRequestSheet/ConfirmRequestSheet';
import { DeviceRow } from '@/components/DeviceRow/DeviceRow';
import { SurfacePanel } from '@/components/SurfacePanel/SurfacePanel';
import { useBridgeBlock } from '@/hooks/useBridgeBlock';
import { useSheetState, type SheetProps } from '@/hooks/useSheetState';
import { useTranslation } from '@/localization/useTranslation';
import { listDevices } from '@/utils/bridgeDevices';

/** Lists the bridge's relays, and confirms the choice or the removal of the boiler's. */
export function RelaySheet({
  home,
  bridge,
  ...sheetProps
}: LoadedBridge & SheetProps): ReactElement {
  const t = useTranslation();
  const bridgeBlock = useBridgeBlock(bridge);
  const confirmation = useSheetState();
  /** Null while the removal of the relay is being confirmed. */
  const [chosenRelay, setChosenRelay] = useState<ZigbeeDevice | null>(null);
  const relays = listDevices(bridge, 'relay');
  const hint = t(relays.length === 0 ? 'devices.relay.noneFound' : 'devices.relay.hint');

  function chooseRelay(relay: ZigbeeDevice | null): void {
    sheetProps.onClose();
    if (relay?.id === bridge.boilerRelayId) return;
    setChosenRelay(relay);
    confirmation.open();
  }

  async function saveRelay(): Promise<void> {
    const body = { relayId: chosenRelay?.id ?? null };
    applyHomeBridge((await chooseBoilerRelay({ path: { homeId: home.id }, body })).data);
  }

  const confirmationTexts = chosenRelay
    ? {
        title: t('devices.relay.confirmTitle', { name: chosenRelay.name }),
        message: t('devices.relay.confirmMessage'),
        confirmLabel: t('devices.relay.confirm'),
      }
    : {
        title: t('devices.relay.removeTitle'),
        message: t('devices.relay.removeMessage'),
        confirmLabel: t('devices.relay.remove'),
      };
  const isReplacement = chosenRelay && ![null, chosenRelay.id].includes(bridge.boilerRelayId);

  return (
    <>
      <BottomSheet
        {...sheetProps}
        title={t('devices.relay.title')}
        subtitle={bridgeBlock.disabledReason ?? hint}
      >
        {relays.length > 0 && (
          <SurfacePanel role="radiogroup">
            {relays.map((relay) => (
              <DeviceRow
                key={relay.id}
                device={relay}
                checked={relay.id === bridge.boilerRelayId}
                {...bridgeBlock}
                onPress={() => chooseRelay(relay)}
              />
            ))}
          </SurfacePanel>
        )}
        {bridge.boilerRelayId !== null && (
          <ActionButton
            variant="dangerText"
            label={t('devices.relay.remove')}
            {...bridgeBlock}
            onPress={() => chooseRelay(null)}
          />
        )}
      </BottomSheet>
      <ConfirmRequestSheet
        {...confirmation.props}
        {...confirmationTexts}
        destructive={chosenRelay === null}
        sendRequest={saveRelay}
      >
        {isReplacement && <AppText color="warning">{t('devices.relay.replaceNote')}</AppText>}
      </ConfirmRequestSheet>
    </>
  );
}
