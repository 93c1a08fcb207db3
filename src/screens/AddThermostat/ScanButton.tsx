import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ScanLine from 'lucide-react-native/icons/scan-line';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppIcon } from '@/components/AppIcon/AppIcon';
import { AppText } from '@/components/AppText/AppText';
import { GradientPanel } from '@/components/GradientPanel/GradientPanel';
import { PressableSurface } from '@/components/PressableSurface/PressableSurface';
import { useTranslation } from '@/localization/useTranslation';

import { styles } from './AddThermostatScreen.styles';

export function ScanButton(): ReactElement {
  const t = useTranslation();

  return (
    <PressableSurface
      aria-label={t('addThermostat.scan')}
      onPress={() => router.navigate('/scan-label')}
    >
      <GradientPanel gradient="idle" style={styles.scanPanel}>
        <AppIcon icon={ScanLine} size={40} />
        <View style={styles.scanText}>
          <AppText variant="bodyLarge">{t('addThermostat.scan')}</AppText>
          <AppText variant="secondary">{t('addThermostat.scanAlternative')}</AppText>
        </View>
        <AppIcon icon={ChevronRight} directional />
      </GradientPanel>
    </PressableSurface>
  );
}
