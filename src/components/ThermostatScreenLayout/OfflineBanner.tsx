import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';

import { NoticeBanner } from '@/components/NoticeBanner/NoticeBanner';
import { useFormatters } from '@/hooks/useFormatters';
import { useServerTime } from '@/hooks/useServerTime';
import { useTranslation } from '@/localization/useTranslation';

export function OfflineBanner({ lastSeen }: { lastSeen: string }): ReactElement {
  const t = useTranslation();
  const format = useFormatters();
  const now = useServerTime();

  return (
    <NoticeBanner
      tone="warning"
      icon={WifiOff}
      title={t('thermostat.offlineTitle')}
      message={t('thermostat.offlineMessage', { time: format.formatRelativeTime(lastSeen, now) })}
    />
  );
}
