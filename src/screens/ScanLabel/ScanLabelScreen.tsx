import { router } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { pairingCodeSchema } from '@/api/inputSchemas';
import { ActionButton } from '@/components/ActionButton/ActionButton';
import { AppText } from '@/components/AppText/AppText';
import { NoticeBanner } from '@/components/NoticeBanner/NoticeBanner';
import { ScreenLayout } from '@/components/ScreenLayout/ScreenLayout';
import { TopBar } from '@/components/TopBar/TopBar';
import { useTranslation } from '@/localization/useTranslation';
import { getServices } from '@/services/services';
import { playSuccessHaptic } from '@/utils/haptics';

import { styles } from './ScanLabelScreen.styles';

export function ScanLabelScreen(): ReactElement {
  const t = useTranslation();
  const { QrScanner } = getServices();
  const [scannedCode, setScannedCode] = useState<string | null>(null);
  const [hasUnrecognizedScan, setHasUnrecognizedScan] = useState(false);

  // The camera reports a code on every frame; going through state navigates once.
  useEffect(() => {
    if (scannedCode === null) return;
    playSuccessHaptic();
    router.dismissTo({ pathname: '/add-thermostat', params: { scannedCode } });
  }, [scannedCode]);

  function handleScan(text: string): void {
    const result = pairingCodeSchema.safeParse(text);
    if (result.success) setScannedCode((firstCode) => firstCode ?? result.data);
    else setHasUnrecognizedScan(true);
  }

  return (
    <ScreenLayout
      header={<TopBar title={t('addThermostat.scan')} />}
      footer={
        <ActionButton
          variant="outline"
          label={t('addThermostat.typeInstead')}
          onPress={() => router.dismissTo('/add-thermostat')}
        />
      }
    >
      <View style={styles.viewfinder}>
        <QrScanner onScan={handleScan} />
      </View>
      {hasUnrecognizedScan && (
        <NoticeBanner announced tone="warning" message={t('addThermostat.scanUnrecognized')} />
      )}
      <AppText color="textMuted" align="center">
        {t('addThermostat.scanInstruction')}
      </AppText>
    </ScreenLayout>
  );
}
