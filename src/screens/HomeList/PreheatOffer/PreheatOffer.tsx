import Sunrise from 'lucide-react-native/icons/sunrise';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { Thermostat } from '@/api/generated';
import { submitCommand } from '@/commands/submitCommand';
import { ActionButton } from '@/components/ActionButton/ActionButton';
import { AppIcon } from '@/components/AppIcon/AppIcon';
import { AppText } from '@/components/AppText/AppText';
import { SurfacePanel } from '@/components/SurfacePanel/SurfacePanel';
import { useControlBlock } from '@/hooks/useControlBlock';
import { useTranslation } from '@/localization/useTranslation';
import { dismissPreheatOffer, usePreheatOfferStore } from '@/store/usePreheatOfferStore';
import { useSnapshotStore } from '@/store/useSnapshotStore';

import { styles } from './PreheatOffer.styles';

function OfferPanel({ thermostat }: { thermostat: Thermostat }): ReactElement {
  const t = useTranslation();
  const block = useControlBlock(thermostat);

  function acceptOffer(): void {
    dismissPreheatOffer();
    void submitCommand(thermostat.id, { kind: 'preheat', payload: { preheatEnabled: true } });
  }

  return (
    <SurfacePanel padded>
      <View style={styles.content}>
        <View style={styles.header}>
          <AppIcon icon={Sunrise} color="warning" />
          <AppText role="heading" weight="bold" style={styles.title}>
            {t('room.offer.title', { name: thermostat.name })}
          </AppText>
        </View>
        <AppText variant="secondary" color="textMuted">
          {t('room.offer.message')}
        </AppText>
        <View style={styles.actions}>
          <ActionButton
            compact
            variant="text"
            label={t('common.notNow')}
            onPress={dismissPreheatOffer}
          />
          <ActionButton
            compact
            label={t('room.offer.accept')}
            disabled={block !== null}
            disabledReason={block?.message}
            onPress={acceptOffer}
          />
        </View>
      </View>
    </SurfacePanel>
  );
}

/** Offers preheat for the home's thermostat that this phone has just added. */
export function PreheatOffer({ homeId }: { homeId: string }): ReactNode {
  const thermostatId = usePreheatOfferStore((state) => state.thermostatId);
  const thermostat = useSnapshotStore(({ thermostats }) =>
    thermostats.find((room) => room.id === thermostatId && room.homeId === homeId),
  );
  if (!thermostat || thermostat.needsUpdate || thermostat.preheatEnabled) return null;
  return <OfferPanel thermostat={thermostat} />;
}
