import { CameraView, useCameraPermissions, type BarcodeScanningResult } from 'expo-camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import { useEffect, useRef, useState } from 'react';
import { AppState, Linking, ScrollView, StyleSheet } from 'react-native';

import { ActionButton } from '@/components/ActionButton/ActionButton';
import { EmptyState } from '@/components/EmptyState/EmptyState';
import { ScannerFrame } from '@/components/ScannerFrame/ScannerFrame';
import { useTranslation } from '@/localization/useTranslation';
import type { QrScannerProps } from '@/services/QrScanner';

export function CameraQrScanner({ onScan }: QrScannerProps) {
  const t = useTranslation();
  const [permission, requestPermission, readPermission] = useCameraPermissions({ request: true });
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  const lastScannedText = useRef<string>(null);

  // The user may have granted the permission in the system's settings.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      // iOS is inactive during its prompt, when a read would look like a refusal.
      if (appState === 'active') void readPermission();
    });
    return () => subscription.remove();
  }, [readPermission]);

  // The camera reports a code on every frame that shows it.
  function handleScan({ data }: BarcodeScanningResult) {
    if (data !== lastScannedText.current) onScan(data);
    lastScannedText.current = data;
  }

  if (hasCameraFailed) {
    return (
      <EmptyState
        icon={CameraOff}
        title={t('common.camera.unavailableTitle')}
        message={t('common.camera.unavailableMessage')}
      />
    );
  }

  if (permission?.granted === false) {
    return (
      <ScrollView contentContainerStyle={{ flexGrow: 1 }}>
        <EmptyState
          icon={CameraOff}
          title={t('common.camera.title')}
          message={t('common.camera.message')}
        >
          {permission.canAskAgain ? (
            <ActionButton label={t('common.continue')} onPress={requestPermission} />
          ) : (
            <ActionButton
              label={t('common.camera.openSettings')}
              onPress={() => Linking.openSettings()}
            />
          )}
        </EmptyState>
      </ScrollView>
    );
  }

  return (
    <ScannerFrame>
      {permission && (
        <CameraView
          barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
          onBarcodeScanned={handleScan}
          onMountError={() => setHasCameraFailed(true)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </ScannerFrame>
  );
}
