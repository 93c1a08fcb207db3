import type { ReactElement } from 'react';

import { DiscardChangesGuard } from '@/components/DiscardChangesGuard/DiscardChangesGuard';
import type { DisabledProps } from '@/components/PressableSurface/PressableSurface';

import { ActionFields } from './ActionFields';
import { heatsDuringHoliday } from './holidayDraft';
import { HolidayRooms } from './HolidayRooms';
import { HolidaySummary } from './HolidaySummary';
import { PeriodFields } from './PeriodFields';
import type { HolidayForm } from './useHolidayForm';

export function HolidayFields({
  form,
  ...disabledProps
}: { form: HolidayForm } & DisabledProps): ReactElement {
  const { timeZone } = form.home;
  const hasHeatingAction = form.rooms.some(({ actions }) =>
    actions.some((action) => heatsDuringHoliday(action, form.draft)),
  );
  return (
    <>
      <HolidaySummary thermostat={form.sourceRoom} timeZone={timeZone} now={form.now} />
      <PeriodFields form={form} timeZone={timeZone} {...disabledProps} />
      <ActionFields form={form} {...disabledProps} />
      {(form.rooms.length > 1 || hasHeatingAction) && (
        <HolidayRooms form={form} {...disabledProps} />
      )}
      <DiscardChangesGuard hasChanges={form.hasChanges && !form.isSaving} />
    </>
  );
}
