import { router } from 'expo-router';
import ScanLine from 'lucide-react-native/icons/scan-line';
import type { ReactElement } from 'react';

import { FeaturePanel } from '@/components/FeaturePanel/FeaturePanel';
import { useTranslation } from '@/localization/useTranslation';

export function ScanButton(): ReactElement {
  const t = useTranslation();

  return (
    <FeaturePanel
      icon={ScanLine}
      title={t('addThermostat.scan')}
      message={t('addThermostat.scanAlternative')}
      accessibilityLabel={t('addThermostat.scan')}
      onPress={() => router.navigate('/scan-label')}
    />
  );
}
