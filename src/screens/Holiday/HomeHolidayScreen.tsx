import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ConnectionBanner } from '@/components/ConnectionBanner/ConnectionBanner';
import { MissingHome } from '@/components/MissingHome/MissingHome';
import { ScreenLayout } from '@/components/ScreenLayout/ScreenLayout';
import { TopBar } from '@/components/TopBar/TopBar';
import { useConnectionBlock } from '@/hooks/useConnectionBlock';
import { useHome } from '@/hooks/useHome';
import { useTranslation } from '@/localization/useTranslation';

import { HolidayButtons } from './HolidayButtons';
import { HolidayFields } from './HolidayFields';
import { HolidaySkeleton } from './HolidaySkeleton';
import { useHolidayForm, type HolidayScope } from './useHolidayForm';

export function HomeHolidayScreen(): ReactElement {
  const t = useTranslation();
  const { homeId, actionId } = useLocalSearchParams<{ homeId: string; actionId?: string }>();
  const home = useHome(homeId);
  if (home) return <HomeHolidayEditor home={home} actionId={actionId} />;

  return (
    <ScreenLayout header={<TopBar title={t('holiday.title')} />}>
      <MissingHome skeleton={<HolidaySkeleton />} />
    </ScreenLayout>
  );
}

function HomeHolidayEditor(scope: HolidayScope): ReactElement {
  const t = useTranslation();
  const form = useHolidayForm(scope);
  const connectionBlock = useConnectionBlock();
  const disabledProps = {
    disabled: connectionBlock.disabled || form.isSaving,
    disabledReason: connectionBlock.disabledReason ?? t('commands.sending'),
  };

  return (
    <ScreenLayout
      header={<TopBar title={t('holiday.title')} subtitle={scope.home.name} />}
      footer={<HolidayButtons form={form} {...disabledProps} />}
    >
      <ConnectionBanner />
      <HolidayFields form={form} {...disabledProps} />
    </ScreenLayout>
  );
}
