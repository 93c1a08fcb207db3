import ThermometerSnowflake from 'lucide-react-native/icons/thermometer-snowflake';
import Wifi from 'lucide-react-native/icons/wifi';
import type { ReactElement } from 'react';

import type { Alert, Thermostat } from '@/api/generated';
import { NoticeBanner } from '@/components/NoticeBanner/NoticeBanner';
import { useFormatters } from '@/hooks/useFormatters';
import { useHome } from '@/hooks/useHome';
import { useServerTime } from '@/hooks/useServerTime';
import { useTranslation } from '@/localization/useTranslation';

interface AlertBannerProps {
  thermostat: Thermostat;
  alert: Alert;
}

export function AlertBanner({ thermostat, alert }: AlertBannerProps): ReactElement {
  const { name, homeId, powered } = thermostat;
  const t = useTranslation();
  const format = useFormatters(useHome(homeId)?.timeZone);
  const now = useServerTime();

  switch (alert.kind) {
    case 'frostRisk':
      return (
        <NoticeBanner
          tone="danger"
          icon={ThermometerSnowflake}
          title={t('alerts.frostRisk.title', { name })}
          message={t(powered ? 'alerts.frostRisk.message' : 'alerts.frostRisk.poweredOffMessage', {
            time: format.formatNearbyTime(alert.since, now),
          })}
        />
      );
    case 'notWarming':
      return (
        <NoticeBanner
          tone="warning"
          title={t('alerts.notWarming.title', { name })}
          message={t('alerts.notWarming.message')}
        />
      );
    case 'unknown':
      return (
        <NoticeBanner
          tone="warning"
          title={t('update.unknownAlert.title', { name })}
          message={t('update.unknownAlert.message')}
        />
      );
    case 'backOnline':
      return (
        <NoticeBanner
          tone="success"
          icon={Wifi}
          title={t('alerts.backOnline.title', { name })}
          message={t('alerts.backOnline.message', { time: format.formatClockTime(alert.since) })}
        />
      );
  }
}
