import { DiscardChangesGuard } from '@/components/DiscardChangesGuard/DiscardChangesGuard';
import { PoweredOffBanner } from '@/components/PoweredOffBanner/PoweredOffBanner';
import { SkeletonBlock } from '@/components/SkeletonBlock/SkeletonBlock';
import {
  ThermostatLoader,
  type LoadedThermostat,
} from '@/components/ThermostatLoader/ThermostatLoader';
import { ThermostatScreenLayout } from '@/components/ThermostatScreenLayout/ThermostatScreenLayout';
import { useControlBlock } from '@/hooks/useControlBlock';
import { useTranslation } from '@/localization/useTranslation';
import { layoutSizes } from '@/styles/layoutSizes';

import { ActionFields } from './ActionFields';
import { EveryRoomSwitch } from './EveryRoomSwitch';
import { HolidayButtons } from './HolidayButtons';
import { HolidaySummary } from './HolidaySummary';
import { PeriodFields } from './PeriodFields';
import { useHolidayForm } from './useHolidayForm';

const skeleton = (
  <>
    <SkeletonBlock height={148} radius={layoutSizes.radius.card} />
    <SkeletonBlock height={108} />
    <SkeletonBlock height={48} />
    <SkeletonBlock height={90} radius={layoutSizes.radius.card} />
  </>
);

export function HolidayScreen() {
  const t = useTranslation();
  return (
    <ThermostatLoader title={t('holiday.title')} skeleton={skeleton}>
      {(loaded) => <HolidayEditor {...loaded} />}
    </ThermostatLoader>
  );
}

function HolidayEditor({ thermostat, home }: LoadedThermostat) {
  const t = useTranslation();
  const form = useHolidayForm({ thermostat, home });
  const block = useControlBlock(thermostat);
  const disabledProps = {
    disabled: block !== null || form.pendingKind !== null,
    disabledReason: block?.message ?? t('commands.sending'),
  };

  return (
    <ThermostatScreenLayout
      thermostat={thermostat}
      title={t('holiday.title')}
      footer={<HolidayButtons form={form} {...disabledProps} />}
    >
      <PoweredOffBanner thermostat={thermostat} />
      <HolidaySummary thermostat={thermostat} timeZone={home.timeZone} now={form.now} />
      <PeriodFields form={form} timeZone={home.timeZone} {...disabledProps} />
      <ActionFields form={form} setpointRange={thermostat.setpointRange} {...disabledProps} />
      {form.otherThermostats.length > 0 && <EveryRoomSwitch form={form} {...disabledProps} />}
      <DiscardChangesGuard hasChanges={form.hasChanges && form.pendingKind === null} />
    </ThermostatScreenLayout>
  );
}
