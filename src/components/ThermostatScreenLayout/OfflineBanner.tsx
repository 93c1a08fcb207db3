import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';

import type { Thermostat } from '@/api/generated';
import { BridgeAlert } from '@/components/BridgeAlert/BridgeAlert';
import { NoticeBanner } from '@/components/NoticeBanner/NoticeBanner';
import { useFormatters } from '@/hooks/useFormatters';
import { useServerTime } from '@/hooks/useServerTime';
import { useThermostatBridge } from '@/hooks/useThermostatBridge';
import { useTranslation } from '@/localization/useTranslation';

export function OfflineBanner({ thermostat }: { thermostat: Thermostat }): ReactElement {
  const t = useTranslation();
  const format = useFormatters();
  const now = useServerTime();
  const bridge = useThermostatBridge(thermostat);
  if (bridge && !bridge.online) return <BridgeAlert bridge={bridge} />;

  const time = format.formatRelativeTime(thermostat.lastSeen, now);
  return (
    <NoticeBanner
      tone="warning"
      icon={WifiOff}
      title={t('thermostat.offlineTitle')}
      message={t('thermostat.offlineMessage', { time })}
    />
  );
}
