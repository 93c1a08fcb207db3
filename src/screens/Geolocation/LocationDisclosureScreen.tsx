import { useMutation } from '@tanstack/react-query';
import { router, Stack, useLocalSearchParams } from 'expo-router';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { Platform } from 'react-native';

import { ActionButton } from '@/components/ActionButton/ActionButton';
import { EmptyState } from '@/components/EmptyState/EmptyState';
import { PrivacyPolicyLink } from '@/components/PrivacyPolicyLink/PrivacyPolicyLink';
import { ScreenLayout } from '@/components/ScreenLayout/ScreenLayout';
import { SurfacePanel } from '@/components/SurfacePanel/SurfacePanel';
import { useTranslation } from '@/localization/useTranslation';
import { requestParticipation } from '@/presence/participation';
import { showErrorToast } from '@/store/showErrorToast';

import { PositionPrivacyRow, PromptAnswerRow } from './PermissionRows';

function returnToGeolocation(): void {
  router.dismissTo('/geolocation');
}

/**
 * Directly precedes every request for background location. Google Play requires its wording and a
 * way to decline. App Review requires that the only way on is the system's prompt.
 */
export function LocationDisclosureScreen() {
  const t = useTranslation();
  const { homeId } = useLocalSearchParams<{ homeId: string }>();
  const { mutate, isPending } = useMutation({
    mutationFn: () => requestParticipation(homeId),
    onError: showErrorToast,
  });

  return (
    <ScreenLayout>
      <Stack.Screen options={{ gestureEnabled: false }} />
      <EmptyState
        icon={LocateFixed}
        title={t('locationDisclosure.title')}
        message={t('locationDisclosure.message')}
      >
        <SurfacePanel>
          <PositionPrivacyRow />
          <PromptAnswerRow />
        </SurfacePanel>
        {/* Not in a footer: on a small screen it would hide the terms that Continue accepts. */}
        <ActionButton
          label={t('common.continue')}
          loading={isPending}
          onPress={() => mutate(undefined, { onSettled: returnToGeolocation })}
        />
        {Platform.OS !== 'ios' && (
          <ActionButton variant="text" label={t('common.notNow')} onPress={returnToGeolocation} />
        )}
        <PrivacyPolicyLink />
      </EmptyState>
    </ScreenLayout>
  );
}
