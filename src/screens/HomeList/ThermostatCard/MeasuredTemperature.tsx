import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText/AppText';
import { useFormatters } from '@/hooks/useFormatters';
import { useTranslation } from '@/localization/useTranslation';
import type { ColorName } from '@/styles/colors';

import { styles } from './ThermostatCard.styles';

interface MeasuredTemperatureProps {
  measuredC: number | null;
  color: ColorName;
}

export function MeasuredTemperature({ measuredC, color }: MeasuredTemperatureProps): ReactElement {
  const t = useTranslation();
  const format = useFormatters();

  return (
    <View style={styles.reading}>
      <AppText variant="reading" color={color}>
        {measuredC === null ? '–' : format.formatDegrees(measuredC)}
      </AppText>
      <AppText variant="secondary" color={color}>
        {measuredC === null ? t('thermostat.noReading') : format.formatAlternateDegrees(measuredC)}
      </AppText>
    </View>
  );
}
