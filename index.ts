import { createNativeServices } from '@/native/createNativeServices';
import { startApp } from '@/startApp';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
const privacyPolicyUrl = process.env.EXPO_PUBLIC_PRIVACY_POLICY_URL;
if (!apiUrl || !privacyPolicyUrl) {
  throw new Error('The bundle lacks EXPO_PUBLIC_API_URL or EXPO_PUBLIC_PRIVACY_POLICY_URL.');
}

startApp(createNativeServices({ apiUrl, privacyPolicyUrl }));
