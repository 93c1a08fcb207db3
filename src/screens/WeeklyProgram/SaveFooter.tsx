import type { ReactElement } from 'react';

import { ActionButton } from '@/components/ActionButton/ActionButton';
import { AppText } from '@/components/AppText/AppText';
import type { DisabledProps } from '@/components/PressableSurface/PressableSurface';
import { useTranslation } from '@/localization/useTranslation';
import type { ColorName } from '@/styles/colors';

import type { DraftStatus } from './useProgramDraft';

const STATUS_COLORS: Record<DraftStatus, ColorName> = {
  saved: 'textMuted',
  unsaved: 'warning',
  saving: 'textMuted',
  confirmed: 'success',
  failed: 'danger',
  unconfirmed: 'warning',
};

const UNCHANGED_STATUSES: DraftStatus[] = ['saved', 'confirmed', 'unconfirmed'];

interface SaveFooterProps extends DisabledProps {
  status: DraftStatus;
  onSave: () => void;
}

export function SaveFooter({
  status,
  disabled,
  disabledReason,
  onSave,
}: SaveFooterProps): ReactElement {
  const t = useTranslation();
  const statusText = t(`program.status.${status}`);

  return (
    <>
      <AppText role="status" variant="caption" align="center" color={STATUS_COLORS[status]}>
        {statusText}
      </AppText>
      <ActionButton
        label={t('program.save')}
        loading={status === 'saving'}
        disabled={disabled || UNCHANGED_STATUSES.includes(status)}
        disabledReason={disabledReason ?? statusText}
        onPress={onSave}
      />
    </>
  );
}
