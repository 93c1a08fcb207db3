import { use, useState, type ReactNode } from 'react';

import { ActionButton } from '@/components/ActionButton/ActionButton';
import { BottomSheet } from '@/components/BottomSheet/BottomSheet';
import { NestedSheet } from '@/components/BottomSheet/NestedSheet';
import { OpenSheetPickerContext } from '@/components/BottomSheet/useDateTimePicker';
import { useTranslation } from '@/localization/useTranslation';
import type { DateTimePickerProps } from '@/services/DateTimePicker';

interface DateTimeSheetProps extends DateTimePickerProps {
  children: (draft: Date, setDraft: (draft: Date) => void) => ReactNode;
}

/** The sheet around a picker. It holds the picked value as a draft until Done. */
export function DateTimeSheet(props: DateTimeSheetProps) {
  const Sheet = use(OpenSheetPickerContext) ? NestedSheet : BottomSheet;
  return (
    <Sheet visible={props.visible} title={props.title} onClose={props.onClose}>
      <DraftEditor {...props} />
    </Sheet>
  );
}

function DraftEditor({ value, onConfirm, children }: DateTimeSheetProps) {
  const t = useTranslation();
  const [draft, setDraft] = useState(value);
  return (
    <>
      {children(draft, setDraft)}
      <ActionButton label={t('common.done')} onPress={() => onConfirm(draft)} />
    </>
  );
}
