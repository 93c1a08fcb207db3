import { PoweredOffBanner } from '@/components/PoweredOffBanner/PoweredOffBanner';
import {
  ThermostatLoader,
  type LoadedThermostat,
} from '@/components/ThermostatLoader/ThermostatLoader';
import { ThermostatScreenLayout } from '@/components/ThermostatScreenLayout/ThermostatScreenLayout';
import { useControlBlock } from '@/hooks/useControlBlock';
import { useTranslation } from '@/localization/useTranslation';

import { HolidayButtons } from './HolidayButtons';
import { HolidayFields } from './HolidayFields';
import { HolidaySkeleton } from './HolidaySkeleton';
import { useHolidayForm } from './useHolidayForm';

export function HolidayScreen() {
  const t = useTranslation();
  return (
    <ThermostatLoader title={t('holiday.title')} skeleton={<HolidaySkeleton />}>
      {(loaded) => <RoomHolidayEditor {...loaded} />}
    </ThermostatLoader>
  );
}

function RoomHolidayEditor({ thermostat, home }: LoadedThermostat) {
  const t = useTranslation();
  const form = useHolidayForm({ home, currentRoom: thermostat });
  const block = useControlBlock(thermostat);
  const disabledProps = {
    disabled: block !== null || form.isSaving,
    disabledReason: block?.message ?? t('commands.sending'),
  };

  return (
    <ThermostatScreenLayout
      thermostat={thermostat}
      title={t('holiday.title')}
      footer={<HolidayButtons form={form} {...disabledProps} />}
    >
      <PoweredOffBanner thermostat={thermostat} />
      <HolidayFields form={form} {...disabledProps} />
    </ThermostatScreenLayout>
  );
}
