// Expo compiles only this file, and tsx the TypeScript that it imports.
import 'tsx/cjs';

import { createAppConfig } from './appConfig/createAppConfig';

// A release build refuses cleartext HTTP, so it would only ever show "No connection".
if (
  process.env.NODE_ENV === 'production' &&
  !process.env.EXPO_PUBLIC_API_URL?.startsWith('https://')
) {
  throw new Error('EXPO_PUBLIC_API_URL must be an https:// URL for a production bundle.');
}

export default createAppConfig(
  process.env.APP_VARIANT === 'development' ? 'development' : 'production',
  './assets',
);
