import type { ReactElement } from 'react';

import { NoticeBanner } from '@/components/NoticeBanner/NoticeBanner';
import { useTranslation } from '@/localization/useTranslation';

export function UnconfirmedBanner(): ReactElement {
  const t = useTranslation();
  return (
    <NoticeBanner
      tone="warning"
      title={t('thermostat.unconfirmed.title')}
      message={t('thermostat.unconfirmed.message')}
    />
  );
}
