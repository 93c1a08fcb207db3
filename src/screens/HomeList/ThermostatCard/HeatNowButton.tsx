import type { ReactElement } from 'react';

import type { Thermostat } from '@/api/generated';
import { submitHeatNow } from '@/commands/heatNow';
import { ActionButton } from '@/components/ActionButton/ActionButton';
import { useControlBlock } from '@/hooks/useControlBlock';
import { useTranslation } from '@/localization/useTranslation';

export function HeatNowButton({ thermostat }: { thermostat: Thermostat }): ReactElement {
  const t = useTranslation();
  const block = useControlBlock(thermostat);

  return (
    <ActionButton
      compact
      variant="outline"
      label={t('room.heatNow')}
      accessibilityLabel={t('room.heatNowIn', { name: thermostat.name })}
      disabled={block !== null}
      disabledReason={block?.message}
      onPress={() => submitHeatNow(thermostat.id)}
    />
  );
}
