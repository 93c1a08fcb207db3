import { type ReactElement, type ReactNode, useState } from 'react';

import type { Thermostat } from '@/api/generated';
import { submitCommand } from '@/commands/submitCommand';
import { ActionButton } from '@/components/ActionButton/ActionButton';
import { BottomSheet } from '@/components/BottomSheet/BottomSheet';
import {
  StartingWeekPicker,
  type WeekSelection,
} from '@/components/StartingWeekPicker/StartingWeekPicker';
import { useControlBlock } from '@/hooks/useControlBlock';
import { useThermostat } from '@/hooks/useThermostat';
import { useTranslation } from '@/localization/useTranslation';
import {
  dismissStartingWeekOffer,
  useStartingWeekOfferStore,
} from '@/store/useStartingWeekOfferStore';
import { showToast } from '@/store/useToastStore';

function StartingWeekSheet({ thermostat }: { thermostat: Thermostat }): ReactElement {
  const t = useTranslation();
  const block = useControlBlock(thermostat);
  const visible = useStartingWeekOfferStore((state) => state.visible);
  const [selection, setSelection] = useState<WeekSelection | null>(null);
  const { id, name, homeId } = thermostat;

  async function saveWeek(): Promise<void> {
    if (!selection) return;
    dismissStartingWeekOffer();
    const { status } = await submitCommand(id, { kind: 'program', payload: selection.program });
    if (status === 'acked')
      showToast({ tone: 'success', message: t('program.startingWeek.saved', { name }) });
  }

  const footer = (
    <>
      <ActionButton
        label={t(selection ? 'program.startingWeek.use' : 'program.startingWeek.choose')}
        disabled={block !== null || selection === null}
        disabledReason={block?.message}
        onPress={() => void saveWeek()}
      />
      <ActionButton variant="text" label={t('common.notNow')} onPress={dismissStartingWeekOffer} />
    </>
  );

  return (
    <BottomSheet
      visible={visible}
      title={t('program.startingWeek.offerTitle', { name })}
      subtitle={block?.message ?? t('program.startingWeek.offerMessage')}
      footer={footer}
      onClose={dismissStartingWeekOffer}
    >
      <StartingWeekPicker
        homeId={homeId}
        excludedThermostatId={id}
        value={selection}
        onChange={setSelection}
      />
    </BottomSheet>
  );
}

/** Offers a starting week for the thermostat that this phone has just paired. */
export function StartingWeekOffer(): ReactNode {
  const thermostat = useThermostat(useStartingWeekOfferStore((state) => state.thermostatId) ?? '');
  return thermostat && <StartingWeekSheet key={thermostat.id} thermostat={thermostat} />;
}
