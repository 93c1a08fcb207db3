import type { Thermostat } from '@/api/generated';
import { ActionButton } from '@/components/ActionButton/ActionButton';
import { CancelHolidaySheet } from '@/components/CancelHolidaySheet/CancelHolidaySheet';
import { ConfirmSheet } from '@/components/ConfirmSheet/ConfirmSheet';
import type { DisabledProps } from '@/components/PressableSurface/PressableSurface';
import { useSheetState } from '@/hooks/useSheetState';
import { useTranslation } from '@/localization/useTranslation';
import { getOpenHoliday } from '@/utils/getOpenHoliday';

import { BatchResultSheet } from './BatchResultSheet';
import type { HolidayCommand } from './useHolidayCommands';
import type { HolidayForm } from './useHolidayForm';

export function HolidayButtons({ form, ...disabledProps }: { form: HolidayForm } & DisabledProps) {
  const t = useTranslation();
  const offSheet = useSheetState();
  const cancelSheet = useSheetState();
  const resultSheet = useSheetState();
  const cancellableThermostats = form.targetThermostats.filter(getOpenHoliday);
  const isUnchanged = form.savedHoliday && !form.hasChanges && !form.appliesToEveryRoom;
  const saveError = form.periodError ?? (isUnchanged ? 'unchanged' : null);

  function sendCommand(command: HolidayCommand, thermostats: Thermostat[]) {
    if (form.appliesToEveryRoom || thermostats.length > 1) resultSheet.open();
    void form.sendBatch({ command, thermostats, outcomes: {} });
  }

  function saveHoliday() {
    offSheet.props.onClose();
    sendCommand({ kind: 'holiday', payload: form.draft }, form.targetThermostats);
  }

  function cancelHoliday(thermostats: Thermostat[]) {
    cancelSheet.props.onClose();
    sendCommand({ kind: 'cancelHoliday', payload: {} }, thermostats);
  }

  return (
    <>
      <ActionButton
        label={t('common.save')}
        loading={form.pendingKind === 'holiday'}
        disabled={disabledProps.disabled || saveError !== null}
        disabledReason={saveError ? t(`holiday.${saveError}`) : disabledProps.disabledReason}
        onPress={form.draft.action === 'off' ? offSheet.open : saveHoliday}
      />
      {cancellableThermostats.length > 0 && (
        <ActionButton
          label={t('holiday.cancel')}
          variant="dangerText"
          loading={form.pendingKind === 'cancelHoliday'}
          onPress={cancelSheet.open}
          {...disabledProps}
        />
      )}
      <ConfirmSheet
        {...offSheet.props}
        title={t('holiday.offTitle')}
        message={t('holiday.noFrostProtection')}
        confirmLabel={t('holiday.confirmOff')}
        destructive
        onConfirm={saveHoliday}
      />
      <CancelHolidaySheet
        key={cancelSheet.key}
        {...cancelSheet.props}
        currentRoom={form.thermostat}
        selectedRooms={cancellableThermostats}
        preselectsOtherRooms={form.everyRoomChoice}
        onConfirm={cancelHoliday}
      />
      {form.batch && (
        <BatchResultSheet {...resultSheet.props} batch={form.batch} onRetry={form.sendBatch} />
      )}
    </>
  );
}
