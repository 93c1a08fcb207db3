import type { ReactNode } from 'react';

import { ActionButton } from '@/components/ActionButton/ActionButton';
import { AppText } from '@/components/AppText/AppText';
import { BottomSheet } from '@/components/BottomSheet/BottomSheet';
import { FieldError } from '@/components/FieldError/FieldError';
import type { DisabledProps } from '@/components/PressableSurface/PressableSurface';
import { useConnectionBlock } from '@/hooks/useConnectionBlock';
import { useTranslation } from '@/localization/useTranslation';

interface ConfirmSheetProps extends DisabledProps {
  visible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  /** Otherwise the confirm button is disabled while there is no connection. */
  worksOffline?: boolean;
  loading?: boolean;
  error?: string;
  onConfirm: () => void;
  onClose: () => void;
  onClosed?: () => void;
  children?: ReactNode;
}

export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel,
  destructive = false,
  worksOffline = false,
  loading,
  error,
  disabled,
  disabledReason,
  onConfirm,
  children,
  ...sheetProps
}: ConfirmSheetProps) {
  const t = useTranslation();
  const connectionBlock = useConnectionBlock();
  const connectionReason = worksOffline ? undefined : connectionBlock.disabledReason;
  const displayedError = connectionReason ?? error;
  const footer = (
    <>
      <ActionButton
        label={confirmLabel}
        variant={destructive ? 'danger' : 'primary'}
        loading={loading}
        disabled={disabled || connectionReason !== undefined}
        disabledReason={connectionReason ?? disabledReason}
        onPress={onConfirm}
      />
      <ActionButton
        label={cancelLabel ?? t('common.cancel')}
        variant="text"
        onPress={sheetProps.onClose}
      />
    </>
  );
  return (
    <BottomSheet footer={footer} {...sheetProps}>
      <AppText color="textMuted">{message}</AppText>
      {children}
      {displayedError ? <FieldError message={displayedError} /> : null}
    </BottomSheet>
  );
}
