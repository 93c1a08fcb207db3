import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText/AppText';
import { useFormatters } from '@/hooks/useFormatters';
import { usePreferenceStore } from '@/localization/usePreferenceStore';
import { useTranslation } from '@/localization/useTranslation';

import { styles } from './ThermostatHero.styles';

// The readout has to fit inside the dial, whose size is fixed.
const MAX_LABEL_FONT_SCALE = 1.3;

interface HeroReadoutProps {
  label: string;
  temperatureC: number | null;
}

export function HeroReadout({ label, temperatureC }: HeroReadoutProps): ReactElement {
  const t = useTranslation();
  const format = useFormatters();
  const showsSecondScale = usePreferenceStore((state) => state.showsSecondScale);

  return (
    <View accessible style={styles.readout}>
      <AppText variant="secondary" maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}>
        {label}
      </AppText>
      <AppText variant="hero" maxFontSizeMultiplier={1}>
        {temperatureC === null ? '–' : format.formatDegrees(temperatureC)}
      </AppText>
      {(showsSecondScale || temperatureC === null) && (
        <AppText align="center" maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}>
          {temperatureC === null
            ? t('thermostat.noReading')
            : format.formatAlternateDegrees(temperatureC)}
        </AppText>
      )}
    </View>
  );
}
