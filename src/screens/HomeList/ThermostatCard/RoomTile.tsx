import Flame from 'lucide-react-native/icons/flame';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppIcon } from '@/components/AppIcon/AppIcon';
import { AppText } from '@/components/AppText/AppText';
import { GradientPanel } from '@/components/GradientPanel/GradientPanel';
import { useFormatters } from '@/hooks/useFormatters';
import { useTranslation } from '@/localization/useTranslation';
import type { ColorName } from '@/styles/colors';
import { getHeldSetpoint } from '@/utils/deviceStates';
import { isHeating, isResponding } from '@/utils/thermostatAppearance';

import type { CardBodyProps, IconLabel } from './cardContent';
import { OnlineDot } from './OnlineDot';
import { styles } from './RoomTile.styles';

function TileLabel({ icon, label, color }: IconLabel & { color: ColorName }): ReactElement {
  return (
    <View style={styles.label}>
      <AppIcon icon={icon} size={14} color={color} />
      <AppText color={color} style={styles.smallText}>
        {label}
      </AppText>
    </View>
  );
}

export function RoomTile({ thermostat, content, children }: CardBodyProps): ReactElement {
  const t = useTranslation();
  const format = useFormatters();
  const { name, measuredC, isPending } = thermostat;
  const setpointC = getHeldSetpoint(thermostat);
  const hasGradient = isHeating(thermostat) && isResponding(thermostat);
  const color = thermostat.online ? 'text' : 'textMuted';
  const detailColor = hasGradient ? 'text' : 'textMuted';

  return (
    <GradientPanel gradient={hasGradient ? 'heating' : 'flat'} style={styles.panel}>
      <View style={styles.row}>
        <AppText weight="medium" color={color} style={styles.wrappingText}>
          {name}
        </AppText>
        <OnlineDot thermostat={thermostat} />
      </View>
      <View style={styles.row}>
        <AppText variant="title" color={color} style={styles.reading}>
          {measuredC === null ? '–' : format.formatDegrees(measuredC)}
        </AppText>
        {hasGradient && <AppIcon icon={Flame} color="warning" />}
      </View>
      <View style={[styles.row, styles.footer]}>
        <AppText color={detailColor} style={styles.smallText}>
          {setpointC === null
            ? content.setpointText
            : t('homeList.card.setTo', { temperature: format.formatCompactDegrees(setpointC) })}
        </AppText>
        {isPending ? (
          <AppText color={detailColor} style={styles.smallText}>
            {t('commands.sending')}
          </AppText>
        ) : (
          <TileLabel {...content.badge} color={detailColor} />
        )}
      </View>
      {content.footnotes.map((footnote) => (
        <TileLabel key={footnote.label} {...footnote} color={hasGradient ? 'text' : 'warning'} />
      ))}
      {children}
    </GradientPanel>
  );
}
