import BatteryLow from 'lucide-react-native/icons/battery-low';
import BatteryMedium from 'lucide-react-native/icons/battery-medium';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Battery } from '@/api/generated';
import { AppIcon } from '@/components/AppIcon/AppIcon';
import { AppText } from '@/components/AppText/AppText';
import { useFormatters } from '@/hooks/useFormatters';
import { useTranslation } from '@/localization/useTranslation';

import { styles } from './ThermostatHero.styles';

export function BatteryLevel({ battery }: { battery: Battery }): ReactNode {
  const t = useTranslation();
  const { formatPercent } = useFormatters();
  if (battery.levelPercent === null) return null;
  const level = formatPercent(battery.levelPercent);

  return (
    <View
      accessible
      role="img"
      aria-label={t('room.health.labels.batteryLevel', { level })}
      style={styles.battery}
    >
      <AppIcon icon={battery.isLow ? BatteryLow : BatteryMedium} size={16} />
      <AppText variant="caption">{level}</AppText>
    </View>
  );
}
