import BatteryLow from 'lucide-react-native/icons/battery-low';
import type { ReactElement, ReactNode } from 'react';

import type { Battery, Thermostat } from '@/api/generated';
import { NoticeBanner } from '@/components/NoticeBanner/NoticeBanner';
import { useFormatters } from '@/hooks/useFormatters';
import { useTranslation } from '@/localization/useTranslation';

function LowBatteryBanner({ name, battery }: { name: string; battery: Battery }): ReactElement {
  const t = useTranslation();
  const { formatPercent } = useFormatters();
  const { levelPercent, deviceName: device } = battery;
  const title = t('room.health.lowBattery.title', { name });

  return (
    <NoticeBanner
      tone="warning"
      icon={BatteryLow}
      title={device ? t('room.health.lowBattery.device', { title, device }) : title}
      message={
        levelPercent === null
          ? t('room.health.lowBattery.advice')
          : t('room.health.lowBattery.level', { level: formatPercent(levelPercent) })
      }
    />
  );
}

export function hasHealthBanner({ online, sensorFault, battery }: Thermostat): boolean {
  return Boolean((online && sensorFault) || battery?.isLow);
}

export function DeviceHealthBanners({ thermostat }: { thermostat: Thermostat }): ReactNode {
  const t = useTranslation();
  const { name, online, sensorFault, battery } = thermostat;

  return (
    <>
      {online && sensorFault && (
        <NoticeBanner
          tone={sensorFault === 'noReading' ? 'danger' : 'warning'}
          title={t(`room.health.${sensorFault}.title`, { name })}
          message={t(`room.health.${sensorFault}.message`)}
        />
      )}
      {/* Also while offline, which an empty battery may explain. */}
      {battery?.isLow && <LowBatteryBanner name={name} battery={battery} />}
    </>
  );
}
