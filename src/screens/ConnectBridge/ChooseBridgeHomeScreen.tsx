import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';

import { createHome } from '@/api/generated';
import { getErrorMessage } from '@/api/getErrorMessage';
import { ActionButton } from '@/components/ActionButton/ActionButton';
import { ConnectionBanner } from '@/components/ConnectionBanner/ConnectionBanner';
import {
  homeChoiceSchema,
  useDefaultHomeChoice,
  type HomeChoice,
} from '@/components/HomeFields/homeChoice';
import { HomeFields } from '@/components/HomeFields/HomeFields';
import { NoticeBanner } from '@/components/NoticeBanner/NoticeBanner';
import { ScreenLayout } from '@/components/ScreenLayout/ScreenLayout';
import { TopBar } from '@/components/TopBar/TopBar';
import { useConnectionBlock } from '@/hooks/useConnectionBlock';
import { useOwnedHomes } from '@/hooks/useOwnedHomes';
import { useSnapshotStatus } from '@/hooks/useSnapshotStatus';
import { useTranslation } from '@/localization/useTranslation';
import { applyHome, selectHome } from '@/store/useSnapshotStore';

import { BridgeIntroduction } from './BridgeIntroduction';

/** Chooses or creates the home to which a bridge is then connected. */
export function ChooseBridgeHomeScreen(): ReactElement {
  const t = useTranslation();
  const connectionBlock = useConnectionBlock();
  const snapshotStatus = useSnapshotStatus();
  const ownedHomes = useOwnedHomes();
  const form = useForm<HomeChoice>({
    resolver: zodResolver(homeChoiceSchema),
    defaultValues: useDefaultHomeChoice(),
  });
  const [isRetry, setIsRetry] = useState(false);

  async function resolveHomeId({ homeId, homeName, timeZone }: HomeChoice): Promise<string> {
    if (homeId !== null) return homeId;
    // An earlier attempt may have succeeded, and its response been lost.
    const existingHome = ownedHomes.find(
      (home) => home.name === homeName && home.timeZone === timeZone && !home.bridge,
    );
    if (existingHome && isRetry) return existingHome.id;
    const { data: home } = await createHome({ body: { name: homeName, timeZone } });
    applyHome(home);
    return home.id;
  }

  const { mutate, isPending, error } = useMutation({
    mutationFn: resolveHomeId,
    onSuccess: (homeId) => selectHome(homeId),
    onError: () => setIsRetry(true),
  });
  const submitForm = form.handleSubmit((choice) =>
    mutate(choice, { onSuccess: (homeId) => router.replace(`/homes/${homeId}/connect-bridge`) }),
  );

  return (
    <ScreenLayout
      header={<TopBar title={t('bridge.title')} />}
      footer={
        <>
          {error && <NoticeBanner announced tone="danger" message={getErrorMessage(error)} />}
          <ActionButton
            label={t('common.continue')}
            loading={isPending || snapshotStatus === 'loading'}
            {...connectionBlock}
            onPress={submitForm}
          />
        </>
      }
    >
      <ConnectionBanner />
      <BridgeIntroduction />
      <FormProvider {...form}>
        <HomeFields />
      </FormProvider>
    </ScreenLayout>
  );
}
