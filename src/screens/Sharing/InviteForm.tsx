import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import * as z from 'zod';

import { getErrorMessage } from '@/api/getErrorMessage';
import { emailSchema } from '@/api/inputSchemas';
import { refreshInvites } from '@/api/inviteQueries';
import { ActionButton } from '@/components/ActionButton/ActionButton';
import { AppText } from '@/components/AppText/AppText';
import { EMAIL_FIELD_PROPS } from '@/components/FormTextField/emailFieldProps';
import { FormTextField } from '@/components/FormTextField/FormTextField';
import { GradientPanel } from '@/components/GradientPanel/GradientPanel';
import { useConnectionBlock } from '@/hooks/useConnectionBlock';
import { useTranslation } from '@/localization/useTranslation';

import { styles } from './InviteForm.styles';
import { sendInvite } from './inviteRequests';

const formSchema = z.object({ email: emailSchema });

export function InviteForm({ homeId }: { homeId: string }): ReactElement {
  const t = useTranslation();
  const connectionBlock = useConnectionBlock();
  const { control, handleSubmit, reset, setError } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { email: '' },
  });
  const inviteRequest = useMutation({
    mutationFn: (email: string) => sendInvite(homeId, email).then(refreshInvites),
    onSuccess: () => reset(),
    onError: (error) => setError('email', { message: getErrorMessage(error) }),
  });
  const submitForm = handleSubmit(({ email }) => {
    if (!inviteRequest.isPending) inviteRequest.mutate(email);
  });

  return (
    <GradientPanel gradient="idle" style={styles.panel}>
      <AppText role="heading" variant="section">
        {t('sharing.form.title')}
      </AppText>
      <AppText variant="secondary">{t('sharing.form.message')}</AppText>
      <FormTextField
        control={control}
        name="email"
        variant="onGradient"
        label={t('sharing.form.emailLabel')}
        hideLabel
        placeholder={t('sharing.form.emailLabel')}
        {...EMAIL_FIELD_PROPS}
        autoComplete="off"
        onSubmitEditing={() => submitForm()}
      />
      <ActionButton
        variant="light"
        label={t('sharing.form.send')}
        loading={inviteRequest.isPending}
        onPress={submitForm}
        {...connectionBlock}
      />
    </GradientPanel>
  );
}
