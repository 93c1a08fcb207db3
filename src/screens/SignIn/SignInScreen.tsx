import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import Flame from 'lucide-react-native/icons/flame';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import * as z from 'zod';

import { getErrorMessage } from '@/api/getErrorMessage';
import { emailSchema } from '@/api/inputSchemas';
import { ActionButton } from '@/components/ActionButton/ActionButton';
import { EmptyState } from '@/components/EmptyState/EmptyState';
import { EMAIL_FIELD_PROPS } from '@/components/FormTextField/emailFieldProps';
import { FormTextField } from '@/components/FormTextField/FormTextField';
import { ScreenLayout } from '@/components/ScreenLayout/ScreenLayout';
import { useTranslation } from '@/localization/useTranslation';
import { sendSignInCode } from '@/session/signIn';

import { SignInLinks } from './SignInLinks';

import { useResumeSignIn } from './useResumeSignIn';

const formSchema = z.object({ email: emailSchema });

export function SignInScreen(): ReactElement {
  const t = useTranslation();
  useResumeSignIn();
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { email: '' },
  });
  const codeRequest = useMutation({
    mutationFn: sendSignInCode,
    onSuccess: () => router.navigate('/verify-code'),
    onError: (error) => setError('email', { message: getErrorMessage(error) }),
  });
  const submitForm = handleSubmit(({ email }) => {
    if (!codeRequest.isPending) codeRequest.mutate(email);
  });

  return (
    <ScreenLayout
      footer={
        <>
          <FormTextField
            control={control}
            name="email"
            label={t('signIn.emailLabel')}
            hideLabel
            placeholder={t('signIn.emailLabel')}
            autoComplete="email"
            {...EMAIL_FIELD_PROPS}
            onSubmitEditing={() => submitForm()}
          />
          <ActionButton
            label={t(codeRequest.isError ? 'common.tryAgain' : 'signIn.requestCode')}
            loading={codeRequest.isPending}
            onPress={submitForm}
          />
          <SignInLinks />
        </>
      }
    >
      <EmptyState
        icon={Flame}
        gradient="heating"
        title={t('common.appName')}
        message={t('signIn.tagline')}
      />
    </ScreenLayout>
  );
}
