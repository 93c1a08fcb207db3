import { Platform } from 'react-native';

import type { Services } from '@/services/services';

import { AndroidDateTimePicker } from './AndroidDateTimePicker';
import { getAppVersion } from './buildConfig';
import { CameraQrScanner } from './CameraQrScanner';
import { GoogleHomeMap } from './GoogleHomeMap';
import { IosDateTimePicker } from './IosDateTimePicker';
import { nativeLocationService } from './nativeLocationService';
import { nativePushService } from './nativePushService';
import { secureTokenStorage } from './secureTokenStorage';

export function createNativeServices(
  urls: Pick<Services, 'apiUrl' | 'privacyPolicyUrl'>,
): Services {
  return {
    ...urls,
    appVersion: getAppVersion(),
    tokenStorage: secureTokenStorage,
    location: nativeLocationService,
    push: nativePushService,
    DateTimePicker: Platform.OS === 'ios' ? IosDateTimePicker : AndroidDateTimePicker,
    HomeMap: GoogleHomeMap,
    QrScanner: CameraQrScanner,
  };
}
