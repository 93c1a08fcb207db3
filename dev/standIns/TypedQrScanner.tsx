import QrCode from 'lucide-react-native/icons/qr-code';
import { View } from 'react-native';

import { AppIcon } from '@/components/AppIcon/AppIcon';
import { ScannerFrame } from '@/components/ScannerFrame/ScannerFrame';
import { TextField } from '@/components/TextField/TextField';
import { useTranslation } from '@/localization/useTranslation';
import type { QrScannerProps } from '@/services/QrScanner';
import { layoutSizes } from '@/styles/layoutSizes';

/** Stands in for the camera: text that is typed and submitted counts as a scanned code. */
export function TypedQrScanner({ onScan }: QrScannerProps) {
  const t = useTranslation();
  return (
    <View style={{ flex: 1, gap: layoutSizes.gap.md }}>
      <ScannerFrame>
        <AppIcon icon={QrCode} size={140} color="border" />
      </ScannerFrame>
      <TextField
        label="QR code content"
        placeholder={t('addThermostat.codeLabel')}
        hideLabel
        icon={QrCode}
        onSubmitEditing={({ nativeEvent }) => onScan(nativeEvent.text)}
      />
    </View>
  );
}
