import Constants from 'expo-constants';
import * as Linking from 'expo-linking';
import { router } from 'expo-router';
import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { ActionButton } from '@/components/ActionButton/ActionButton';
import { EmptyState } from '@/components/EmptyState/EmptyState';
import { ScreenLayout } from '@/components/ScreenLayout/ScreenLayout';
import { TextLink } from '@/components/TextLink/TextLink';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { useTranslation } from '@/localization/useTranslation';
import { showErrorToast } from '@/store/showErrorToast';

function getStoreUrl(): string {
  return Platform.OS === 'android'
    ? `https://play.google.com/store/apps/details?id=${Constants.expoConfig?.android?.package}`
    : (Constants.expoConfig?.ios?.appStoreUrl ?? 'itms-apps://apps.apple.com');
}

export function UpdateRequiredScreen(): ReactElement {
  const t = useTranslation();
  const { refreshing, onRefresh } = usePullToRefresh();
  return (
    <ScreenLayout>
      <EmptyState icon={CircleArrowUp} title={t('update.title')} message={t('update.message')}>
        <ActionButton
          label={t('update.openStore')}
          onPress={() => void Linking.openURL(getStoreUrl()).catch(showErrorToast)}
        />
        <ActionButton
          variant="outline"
          label={t('common.tryAgain')}
          loading={refreshing}
          onPress={onRefresh}
        />
        <TextLink label={t('server.useAnother')} onPress={() => router.navigate('/server')} />
      </EmptyState>
    </ScreenLayout>
  );
}
