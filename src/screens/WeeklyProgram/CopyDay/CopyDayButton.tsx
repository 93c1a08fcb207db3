import Copy from 'lucide-react-native/icons/copy';
import type { ReactElement } from 'react';

import { PillButton } from '@/components/PillButton/PillButton';
import type { DisabledProps } from '@/components/PressableSurface/PressableSurface';
import { useFormatters } from '@/hooks/useFormatters';
import { useSheetState } from '@/hooks/useSheetState';
import { useTranslation } from '@/localization/useTranslation';

import { type CopyDayProps, CopyDaySheet } from './CopyDaySheet';

export function CopyDayButton({
  disabled,
  disabledReason,
  ...copyProps
}: CopyDayProps & DisabledProps): ReactElement {
  const t = useTranslation();
  const { formatWeekday } = useFormatters();
  const sheet = useSheetState();

  return (
    <>
      <PillButton
        grow
        icon={Copy}
        label={t('program.copy.open', { day: formatWeekday(copyProps.sourceDay.weekday, 'long') })}
        disabled={disabled}
        disabledReason={disabledReason}
        onPress={sheet.open}
      />
      <CopyDaySheet key={sheet.key} {...sheet.props} {...copyProps} />
    </>
  );
}
