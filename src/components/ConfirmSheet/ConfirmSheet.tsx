import type { ReactNode } from 'react';

import { ActionButton } from '@/components/ActionButton/ActionButton';
import { AppText } from '@/components/AppText/AppText';
import { BottomSheet } from '@/components/BottomSheet/BottomSheet';
import { FieldError } from '@/components/FieldError/FieldError';
import type { DisabledProps } from '@/components/PressableSurface/PressableSurface';
import { useTranslation } from '@/localization/useTranslation';

interface ConfirmSheetProps extends DisabledProps {
  visible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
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
  loading,
  error,
  disabled,
  disabledReason,
  onConfirm,
  children,
  ...sheetProps
}: ConfirmSheetProps) {
  const t = useTranslation();
  const footer = (
    <>
      <ActionButton
        label={confirmLabel}
        variant={destructive ? 'danger' : 'primary'}
        loading={loading}
        disabled={disabled}
        disabledReason={disabledReason}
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
      {error ? <FieldError message={error} /> : null}
    </BottomSheet>
  );
}
