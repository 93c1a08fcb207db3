import { router } from 'expo-router';
import Flame from 'lucide-react-native/icons/flame';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { AppIcon } from '@/components/AppIcon/AppIcon';
import { AppText } from '@/components/AppText/AppText';
import { GradientPanel } from '@/components/GradientPanel/GradientPanel';
import { PressableSurface } from '@/components/PressableSurface/PressableSurface';
import { StatusBadge } from '@/components/StatusBadge/StatusBadge';
import { useFormatters } from '@/hooks/useFormatters';
import { useServerTime } from '@/hooks/useServerTime';
import { useThermostat } from '@/hooks/useThermostat';
import { useTranslation } from '@/localization/useTranslation';
import { layoutSizes } from '@/styles/layoutSizes';
import { getThermostatGradient, isHeating, isResponding } from '@/utils/thermostatAppearance';

import { getCardContent } from './cardContent';
import { MeasuredTemperature } from './MeasuredTemperature';
import { styles } from './ThermostatCard.styles';

interface ThermostatCardProps {
  thermostatId: string;
  timeZone: string;
}

export const ThermostatCard = memo(function ThermostatCard({
  thermostatId,
  timeZone,
}: ThermostatCardProps): ReactElement | null {
  const t = useTranslation();
  const format = useFormatters(timeZone);
  const now = useServerTime();
  const thermostat = useThermostat(thermostatId);
  if (!thermostat) return null;

  const content = getCardContent({ thermostat, t, format, now });
  const color = thermostat.online ? 'text' : 'textMuted';

  return (
    <PressableSurface
      aria-label={content.accessibilityLabel}
      onPress={() => router.navigate(`/thermostats/${thermostatId}`)}
    >
      <GradientPanel gradient={getThermostatGradient(thermostat)} style={styles.panel}>
        <View style={[styles.row, styles.header]}>
          <View style={styles.identity}>
            <AppText variant="bodyLarge" color={color} style={styles.wrappingText}>
              {thermostat.name}
            </AppText>
            <View style={[styles.dot, isResponding(thermostat) && styles.onlineDot]} />
          </View>
          <StatusBadge {...content.badge} color={color} />
        </View>

        <View style={styles.values}>
          <MeasuredTemperature measuredC={thermostat.measuredC} color={color} />
          <View style={styles.setpoint}>
            <View style={styles.row}>
              {isHeating(thermostat) && (
                <AppIcon icon={Flame} size={layoutSizes.icon.sm} color="warning" />
              )}
              <AppText variant="bodyLarge" color={color} style={styles.wrappingText}>
                {content.setpointText}
              </AppText>
            </View>
            {content.caption !== null && (
              <AppText variant="secondary" color={color} align="end">
                {content.caption}
              </AppText>
            )}
          </View>
        </View>

        {content.footnotes.map(({ icon, label }) => (
          <View key={label} style={[styles.row, styles.footnote]}>
            <AppIcon icon={icon} size={layoutSizes.icon.sm} color={color} />
            <AppText variant="secondary" color={color} style={styles.wrappingText}>
              {label}
            </AppText>
          </View>
        ))}
      </GradientPanel>
    </PressableSurface>
  );
});
