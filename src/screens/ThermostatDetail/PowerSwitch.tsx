import Power from 'lucide-react-native/icons/power';
import { type ReactElement, useState } from 'react';

import type { Thermostat } from '@/api/generated';
import { submitCommand } from '@/commands/submitCommand';
import { ConfirmSheet } from '@/components/ConfirmSheet/ConfirmSheet';
import { IconButton } from '@/components/IconButton/IconButton';
import { useControlBlock } from '@/hooks/useControlBlock';
import { useTranslation } from '@/localization/useTranslation';

export function PowerSwitch({ thermostat }: { thermostat: Thermostat }): ReactElement {
  const t = useTranslation();
  const block = useControlBlock(thermostat);
  const [isConfirming, setIsConfirming] = useState(false);

  function submitPower(powered: boolean): void {
    setIsConfirming(false);
    void submitCommand(thermostat.id, { kind: 'power', payload: { powered } });
  }

  return (
    <>
      <IconButton
        icon={Power}
        label={t('detail.power.label')}
        variant={thermostat.powered ? 'selected' : 'surface'}
        checked={thermostat.powered}
        disabled={block !== null && block.reason !== 'poweredOff'}
        disabledReason={block?.message}
        onPress={() => (thermostat.powered ? setIsConfirming(true) : submitPower(true))}
      />
      <ConfirmSheet
        visible={isConfirming}
        title={t('detail.power.confirmTitle', { name: thermostat.name })}
        message={t('detail.power.confirmMessage')}
        confirmLabel={t('detail.power.turnOff')}
        destructive
        disabled={block !== null}
        disabledReason={block?.message}
        error={block?.reason === 'offline' ? block.message : undefined}
        onConfirm={() => submitPower(false)}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
