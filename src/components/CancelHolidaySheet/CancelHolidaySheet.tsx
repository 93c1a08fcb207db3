import { ConfirmSheet } from '@/components/ConfirmSheet/ConfirmSheet';
import type { SheetProps } from '@/hooks/useSheetState';
import { useTranslation } from '@/localization/useTranslation';

interface CancelHolidaySheetProps extends SheetProps {
  /** Names the rooms that are affected. */
  message: string;
  onConfirm: () => void;
}

export function CancelHolidaySheet(props: CancelHolidaySheetProps) {
  const t = useTranslation();
  return (
    <ConfirmSheet
      {...props}
      title={t('holiday.cancelTitle')}
      confirmLabel={t('holiday.confirmCancel')}
      cancelLabel={t('holiday.keep')}
      destructive
    />
  );
}
