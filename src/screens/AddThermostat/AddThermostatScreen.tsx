import { router } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';

import { MAX_NAME_LENGTH } from '@/api/inputSchemas';
import { ActionButton } from '@/components/ActionButton/ActionButton';
import { ConnectionBanner } from '@/components/ConnectionBanner/ConnectionBanner';
import { DiscardChangesGuard } from '@/components/DiscardChangesGuard/DiscardChangesGuard';
import { FormTextField } from '@/components/FormTextField/FormTextField';
import { HomeFields } from '@/components/HomeFields/HomeFields';
import { NoticeBanner } from '@/components/NoticeBanner/NoticeBanner';
import { ScreenLayout } from '@/components/ScreenLayout/ScreenLayout';
import { SkeletonBlock } from '@/components/SkeletonBlock/SkeletonBlock';
import { TopBar } from '@/components/TopBar/TopBar';
import { useConnectionBlock } from '@/hooks/useConnectionBlock';
import { useSnapshotStatus } from '@/hooks/useSnapshotStatus';
import { useTranslation } from '@/localization/useTranslation';

import { ScanButton } from './ScanButton';
import { usePairingForm } from './usePairingForm';

export function AddThermostatScreen(): ReactElement {
  const t = useTranslation();
  const connectionBlock = useConnectionBlock();
  const snapshotStatus = useSnapshotStatus();
  // Until the homes are known, a claim would create a second home.
  const submitBlock =
    snapshotStatus === 'loading'
      ? { disabled: true, disabledReason: t('addThermostat.loadingHomes') }
      : connectionBlock;
  const { form, status, submitForm } = usePairingForm();
  const { errors, isDirty } = form.formState;
  const isPaired = status === 'success';

  // Navigating from an effect lets DiscardChangesGuard release the screen first.
  useEffect(() => {
    if (isPaired) router.dismissTo('/');
  }, [isPaired]);

  return (
    <ScreenLayout
      header={<TopBar title={t('addThermostat.title')} />}
      footer={
        <>
          {errors.root?.message !== undefined && (
            <NoticeBanner announced tone="danger" message={errors.root.message} />
          )}
          <ActionButton
            label={t(status === 'error' ? 'common.tryAgain' : 'addThermostat.submit')}
            loading={status === 'pending'}
            {...submitBlock}
            onPress={submitForm}
          />
        </>
      }
    >
      <ConnectionBanner />
      <ScanButton />
      <FormTextField
        control={form.control}
        name="code"
        label={t('addThermostat.codeLabel')}
        variant="code"
        placeholder="XXXX-XXXX-XXXX"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('name')}
      />
      <FormTextField
        control={form.control}
        name="name"
        label={t('addThermostat.nameLabel')}
        placeholder={t('addThermostat.namePlaceholder')}
        characterLimit={MAX_NAME_LENGTH}
        enterKeyHint="done"
      />
      {snapshotStatus === 'loading' && <SkeletonBlock height={56} />}
      {snapshotStatus === 'ready' && (
        <FormProvider {...form}>
          <HomeFields />
        </FormProvider>
      )}
      <DiscardChangesGuard hasChanges={isDirty && !isPaired} />
    </ScreenLayout>
  );
}
