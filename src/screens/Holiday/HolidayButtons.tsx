import { useState } from 'react';

import { ActionButton } from '@/components/ActionButton/ActionButton';
import { useActionSheets } from '@/components/ActionSheets/useActionSheets';
import { ConfirmSheet } from '@/components/ConfirmSheet/ConfirmSheet';
import type { DisabledProps } from '@/components/PressableSurface/PressableSurface';
import { useSheetState } from '@/hooks/useSheetState';
import { useTranslation } from '@/localization/useTranslation';

import type { HolidayForm } from './useHolidayForm';
import { useSaveWarnings } from './useSaveWarnings';

export function HolidayButtons({ form, ...disabledProps }: { form: HolidayForm } & DisabledProps) {
  const t = useTranslation();
  const { openSheet, sheets } = useActionSheets(form.home);
  const confirmSheet = useSheetState();
  const warnings = useSaveWarnings(form);
  // The sheet keeps its texts while it closes, although the save changes `warnings`.
  const [shownWarnings, setShownWarnings] = useState(warnings);
  const { savedAction } = form;

  function findSaveError(): string | null {
    if (form.periodError) return t(`holiday.${form.periodError}`);
    if (form.targetRooms.length === 0) return t('actions.rooms.choose');
    return form.savedHoliday && !form.hasChanges && !form.addsRooms ? t('holiday.unchanged') : null;
  }

  function saveHoliday(): void {
    confirmSheet.props.onClose();
    void form.saveHoliday();
  }

  function confirmSave(): void {
    setShownWarnings(warnings);
    confirmSheet.open();
  }

  const saveError = findSaveError();
  return (
    <>
      <ActionButton
        label={t('common.save')}
        loading={form.isSaving}
        disabled={disabledProps.disabled || saveError !== null}
        disabledReason={
          disabledProps.disabled ? disabledProps.disabledReason : (saveError ?? undefined)
        }
        onPress={warnings ? confirmSave : saveHoliday}
      />
      {savedAction && (
        <ActionButton
          label={t('holiday.cancel')}
          variant="dangerText"
          onPress={() => openSheet('end', savedAction)}
          {...disabledProps}
        />
      )}
      {shownWarnings && (
        <ConfirmSheet
          {...confirmSheet.props}
          {...shownWarnings}
          destructive
          onConfirm={saveHoliday}
        />
      )}
      {sheets}
    </>
  );
}
