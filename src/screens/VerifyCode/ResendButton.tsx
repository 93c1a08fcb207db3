import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';

import { ActionButton } from '@/components/ActionButton/ActionButton';
import { AppText } from '@/components/AppText/AppText';
import { useFormatters } from '@/hooks/useFormatters';
import { useServerTime } from '@/hooks/useServerTime';
import { useTranslation } from '@/localization/useTranslation';
import { sendSignInCode } from '@/session/signIn';
import { showErrorToast } from '@/store/showErrorToast';
import { showToast } from '@/store/useToastStore';

import { styles } from './VerifyCodeScreen.styles';

/** A new code voids the previous one, so the previous e-mail gets time to arrive. */
const RESEND_DELAY_SECONDS = 30;

interface ResendButtonProps {
  email: string;
  initialSentAt: number;
  onResent: () => void;
}

export function ResendButton({ email, initialSentAt, onResent }: ResendButtonProps): ReactElement {
  const t = useTranslation();
  const format = useFormatters();
  const now = useServerTime(1000);
  const [sentAt, setSentAt] = useState(initialSentAt);
  const codeRequest = useMutation({
    mutationFn: sendSignInCode,
    onSuccess: () => {
      setSentAt(now);
      showToast({ tone: 'success', message: t('signIn.codeResent') });
      onResent();
    },
    onError: showErrorToast,
  });
  const secondsLeft = RESEND_DELAY_SECONDS - Math.round((now - sentAt) / 1000);

  if (secondsLeft > 0) {
    return (
      <AppText variant="secondary" color="textMuted" align="center" style={styles.countdown}>
        {t('signIn.resendCountdown', { seconds: format.formatNumber(secondsLeft) })}
      </AppText>
    );
  }

  return (
    <ActionButton
      variant="text"
      label={t('signIn.resend')}
      loading={codeRequest.isPending}
      onPress={() => codeRequest.mutate(email)}
    />
  );
}
