// Expo compiles only this file, and tsx the TypeScript that it imports.
import 'tsx/cjs';

import { createAppConfig } from './appConfig/createAppConfig';

// A release build refuses cleartext HTTP, and both stores require a privacy policy.
const requiredUrls = {
  EXPO_PUBLIC_API_URL: process.env.EXPO_PUBLIC_API_URL,
  EXPO_PUBLIC_PRIVACY_POLICY_URL: process.env.EXPO_PUBLIC_PRIVACY_POLICY_URL,
};
for (const [name, url] of Object.entries(requiredUrls)) {
  if (process.env.NODE_ENV === 'production' && !url?.startsWith('https://')) {
    throw new Error(`${name} must be an https:// URL for a production bundle.`);
  }
}

export default createAppConfig(
  process.env.APP_VARIANT === 'development' ? 'development' : 'production',
  './assets',
);
