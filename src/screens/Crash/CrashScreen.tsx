import type { ErrorBoundaryProps } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { ActionButton } from '@/components/ActionButton/ActionButton';
import { EmptyState } from '@/components/EmptyState/EmptyState';
import { ScreenLayout } from '@/components/ScreenLayout/ScreenLayout';
import { useTranslation } from '@/localization/useTranslation';

export function CrashScreen({ retry }: ErrorBoundaryProps) {
  const t = useTranslation();
  return (
    <ScreenLayout>
      <EmptyState
        icon={TriangleAlert}
        title={t('common.crash.title')}
        message={t('common.crash.message')}
      >
        <ActionButton label={t('common.tryAgain')} onPress={retry} />
      </EmptyState>
    </ScreenLayout>
  );
}
