import Flame from 'lucide-react-native/icons/flame';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppIcon } from '@/components/AppIcon/AppIcon';
import { AppText } from '@/components/AppText/AppText';
import { GradientPanel } from '@/components/GradientPanel/GradientPanel';
import { StatusBadge } from '@/components/StatusBadge/StatusBadge';
import { layoutSizes } from '@/styles/layoutSizes';
import { getThermostatGradient, isHeating } from '@/utils/thermostatAppearance';

import type { CardBodyProps } from './cardContent';
import { MeasuredTemperature } from './MeasuredTemperature';
import { OnlineDot } from './OnlineDot';
import { styles } from './ThermostatCard.styles';

export function RoomCard({ thermostat, content, children }: CardBodyProps): ReactElement {
  const color = thermostat.online ? 'text' : 'textMuted';

  return (
    <GradientPanel gradient={getThermostatGradient(thermostat)} style={styles.panel}>
      <View style={[styles.row, styles.header]}>
        <View style={styles.identity}>
          <AppText variant="bodyLarge" color={color} style={styles.wrappingText}>
            {thermostat.name}
          </AppText>
          <OnlineDot thermostat={thermostat} />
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
      {children}
    </GradientPanel>
  );
}
