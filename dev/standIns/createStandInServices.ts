import type { Services } from '@/services/services';

import { version } from '../../package.json';
import { DEV_PRIVACY_POLICY_URL } from '../privacyPolicyUrl';
import { DrawnHomeMap } from './DrawnHomeMap';
import { FakeLocationService } from './FakeLocationService';
import { FakePushService } from './FakePushService';
import { plainTokenStorage } from './plainTokenStorage';
import { SteppingDateTimePicker } from './SteppingDateTimePicker';
import { TypedQrScanner } from './TypedQrScanner';

export function createStandInServices(apiUrl: string) {
  return {
    apiUrl,
    privacyPolicyUrl: DEV_PRIVACY_POLICY_URL,
    appVersion: version,
    tokenStorage: plainTokenStorage,
    location: new FakeLocationService(),
    push: new FakePushService(),
    DateTimePicker: SteppingDateTimePicker,
    HomeMap: DrawnHomeMap,
    QrScanner: TypedQrScanner,
  } satisfies Services;
}
