import Power from 'lucide-react-native/icons/power';

import type { Thermostat } from '@/api/generated';
import { submitCommand } from '@/commands/submitCommand';
import { NoticeBanner } from '@/components/NoticeBanner/NoticeBanner';
import { useControlBlock } from '@/hooks/useControlBlock';
import { useTranslation } from '@/localization/useTranslation';

/** `ThermostatScreenLayout` shows the banners of the other block reasons. */
export function PoweredOffBanner({ thermostat }: { thermostat: Thermostat }) {
  const t = useTranslation();
  const block = useControlBlock(thermostat);
  if (block?.reason !== 'poweredOff') return null;
  return (
    <NoticeBanner
      icon={Power}
      message={block.message}
      action={{
        label: t('detail.power.turnOn'),
        onPress: () =>
          void submitCommand(thermostat.id, { kind: 'power', payload: { powered: true } }),
      }}
    />
  );
}
