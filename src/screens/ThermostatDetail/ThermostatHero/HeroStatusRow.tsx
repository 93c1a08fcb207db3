import Flame from 'lucide-react-native/icons/flame';
import Power from 'lucide-react-native/icons/power';
import Thermometer from 'lucide-react-native/icons/thermometer';
import Wifi from 'lucide-react-native/icons/wifi';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import Wind from 'lucide-react-native/icons/wind';
import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';

import type { Thermostat } from '@/api/generated';
import { AppText } from '@/components/AppText/AppText';
import { StatusBadge } from '@/components/StatusBadge/StatusBadge';
import { useFormatters } from '@/hooks/useFormatters';
import { useServerTime } from '@/hooks/useServerTime';
import type { Translate } from '@/localization/types';
import { useTranslation } from '@/localization/useTranslation';
import { getPreheat } from '@/utils/deviceStates';
import { MODE_ICONS } from '@/utils/thermostatAppearance';

import { BatteryLevel } from './BatteryLevel';
import { styles } from './ThermostatHero.styles';

function getBadgeProps(thermostat: Thermostat, t: Translate): ComponentProps<typeof StatusBadge> {
  const { online, powered, heatingActive, mode } = thermostat;
  if (!online) return { icon: WifiOff, label: t('thermostat.offline') };
  if (thermostat.fault === 'unreachable') {
    return { icon: WifiOff, iconColor: 'warning', label: t('detail.hero.notResponding') };
  }
  if (!powered) return { icon: Power, label: t('common.off') };
  if (thermostat.windowPause)
    return { icon: Wind, iconColor: 'warning', label: t('room.windowOpen') };
  if (getPreheat(thermostat))
    return { icon: Flame, iconColor: 'warning', label: t('room.preheating') };
  if (heatingActive) return { icon: Flame, iconColor: 'warning', label: t('thermostat.heating') };
  if (mode === 'holiday' || mode === 'geoAway') {
    return { icon: MODE_ICONS[mode], label: t(`thermostat.modes.${mode}`) };
  }
  // Some devices do not report whether they are heating.
  if (heatingActive === null) return { icon: Wifi, label: t('thermostat.online') };
  return { icon: Thermometer, label: t('detail.hero.idle') };
}

export function HeroStatusRow({ thermostat }: { thermostat: Thermostat }): ReactElement {
  const t = useTranslation();
  const format = useFormatters();
  const now = useServerTime();

  return (
    <View style={styles.statusRow}>
      <StatusBadge {...getBadgeProps(thermostat, t)} />
      {thermostat.battery && <BatteryLevel battery={thermostat.battery} />}
      {/* For an unreachable valve, lastSeen is the time of its bridge's report, not of a reading. */}
      {thermostat.fault !== 'unreachable' && (
        <AppText variant="caption">
          {t('detail.hero.updated', { time: format.formatRelativeTime(thermostat.lastSeen, now) })}
        </AppText>
      )}
    </View>
  );
}
