/** A release takes its own from EXPO_PUBLIC_PRIVACY_POLICY_URL. */
export const DEV_PRIVACY_POLICY_URL = 'https://example.com/privacy';
