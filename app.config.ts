// Expo compiles only this file, and tsx the TypeScript that it imports.
import 'tsx/cjs';

import { createAppConfig } from './appConfig/createAppConfig';

if (process.env.NODE_ENV === 'production' && !process.env.EXPO_PUBLIC_API_URL) {
  throw new Error('EXPO_PUBLIC_API_URL must be set for a production bundle.');
}

export default createAppConfig(
  process.env.APP_VARIANT === 'development' ? 'development' : 'production',
  './assets',
);
