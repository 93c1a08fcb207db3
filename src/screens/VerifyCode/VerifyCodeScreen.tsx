import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { Redirect, useNavigation } from 'expo-router';
import MailOpen from 'lucide-react-native/icons/mail-open';
import { useEffect, useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import * as z from 'zod';

import { getErrorMessage } from '@/api/getErrorMessage';
import { signInCodeSchema } from '@/api/inputSchemas';
import { ActionButton } from '@/components/ActionButton/ActionButton';
import { AppIcon } from '@/components/AppIcon/AppIcon';
import { AppText } from '@/components/AppText/AppText';
import { FormTextField } from '@/components/FormTextField/FormTextField';
import { GradientPanel } from '@/components/GradientPanel/GradientPanel';
import { ScreenLayout } from '@/components/ScreenLayout/ScreenLayout';
import { TopBar } from '@/components/TopBar/TopBar';
import { useTranslation } from '@/localization/useTranslation';
import { cancelSignIn, signInWithCode } from '@/session/signIn';
import { useSessionStore, type PendingSignIn } from '@/store/useSessionStore';
import { playErrorHaptic } from '@/utils/haptics';

import { ResendButton } from './ResendButton';
import { styles } from './VerifyCodeScreen.styles';

const formSchema = z.object({ code: signInCodeSchema });

export function VerifyCodeScreen(): ReactElement {
  const navigation = useNavigation();
  // Read once, so that the screen keeps its content while it slides out.
  const [signIn] = useState(() => useSessionStore.getState().pendingSignIn);
  useEffect(() => navigation.addListener('beforeRemove', cancelSignIn), [navigation]);
  return signIn === null ? <Redirect href="/sign-in" /> : <CodeForm {...signIn} />;
}

function CodeForm({ email, sentAt }: PendingSignIn): ReactElement {
  const t = useTranslation();
  const { control, handleSubmit, setError, reset } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { code: '' },
  });
  const verification = useMutation({
    mutationFn: (code: string) => signInWithCode(email, code),
    onError: (error) => {
      playErrorHaptic();
      setError('code', { message: getErrorMessage(error) });
    },
  });
  const submitForm = handleSubmit(({ code }) => {
    if (!verification.isPending) verification.mutate(code);
  });

  function submitIfComplete(text: string): void {
    if (signInCodeSchema.safeParse(text).success) void submitForm();
  }

  return (
    <ScreenLayout
      header={<TopBar title={t('signIn.verifyTitle')} />}
      footer={
        <ActionButton
          label={t('signIn.submitCode')}
          loading={verification.isPending}
          onPress={submitForm}
        />
      }
    >
      <GradientPanel gradient="idle" style={styles.instructions}>
        <AppIcon icon={MailOpen} size={36} />
        <View style={styles.instructionText}>
          <AppText variant="section">{t('signIn.checkInbox')}</AppText>
          <AppText variant="secondary">{t('signIn.codeSent', { email })}</AppText>
        </View>
      </GradientPanel>
      <FormTextField
        control={control}
        name="code"
        label={t('signIn.codeLabel')}
        variant="code"
        placeholder="••••••"
        style={styles.codeInput}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onChangeText={submitIfComplete}
        onSubmitEditing={() => submitForm()}
      />
      <ResendButton email={email} initialSentAt={sentAt} onResent={() => reset()} />
    </ScreenLayout>
  );
}
