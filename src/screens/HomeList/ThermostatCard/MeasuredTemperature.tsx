import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText/AppText';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';
import { usePreferenceStore } from '@/localization/usePreferenceStore';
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
  const showsSecondScale = usePreferenceStore((state) => state.showsSecondScale);
  // In a narrow window the second scale goes below the first, leaving space for the setpoint.
  const isInline = !useIsNarrowWindow();

  if (measuredC === null) {
    return (
      <AppText variant="section" color={color}>
        {t('thermostat.noReading')}
      </AppText>
    );
  }

  return (
    <View style={isInline && styles.inlineReading}>
      <AppText variant="reading" color={color}>
        {format.formatDegrees(measuredC)}
      </AppText>
      {showsSecondScale && (
        <AppText variant="secondary" color={color}>
          {format.formatAlternateDegrees(measuredC)}
        </AppText>
      )}
    </View>
  );
}
