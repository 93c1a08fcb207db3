import Flame from 'lucide-react-native/icons/flame';

import { EmptyState } from '@/components/EmptyState/EmptyState';
import { ScreenLayout } from '@/components/ScreenLayout/ScreenLayout';
import { useTranslation } from '@/localization/useTranslation';

/** Replaces the splash screen when the stored session takes too long to read. */
export function StartupScreen() {
  const t = useTranslation();
  return (
    <ScreenLayout>
      <EmptyState
        icon={Flame}
        gradient="heating"
        title={t('common.appName')}
        message={t('common.loading')}
      />
    </ScreenLayout>
  );
}
