import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/AppText/AppText';
import { useFormatters } from '@/hooks/useFormatters';
import { useTranslation } from '@/localization/useTranslation';
import type { ColorName } from '@/styles/colors';

import { styles } from './ThermostatCard.styles';

/** On a narrower screen the second scale goes below the first, leaving room for the setpoint. */
const MIN_INLINE_SCREEN_WIDTH = 375;

interface MeasuredTemperatureProps {
  measuredC: number | null;
  color: ColorName;
}

export function MeasuredTemperature({ measuredC, color }: MeasuredTemperatureProps): ReactElement {
  const t = useTranslation();
  const format = useFormatters();
  const isInline = useWindowDimensions().width >= MIN_INLINE_SCREEN_WIDTH;

  return (
    <View style={isInline && styles.inlineReading}>
      <AppText variant="reading" color={color}>
        {measuredC === null ? '–' : format.formatDegrees(measuredC)}
      </AppText>
      <AppText variant="secondary" color={color}>
        {measuredC === null ? t('thermostat.noReading') : format.formatAlternateDegrees(measuredC)}
      </AppText>
    </View>
  );
}
