import Constants from 'expo-constants';

import { createNativeServices } from '@/native/createNativeServices';
import { startApp } from '@/startApp';

import { getDevApiUrl } from './getDevApiUrl';
import { DEV_PRIVACY_POLICY_URL } from './privacyPolicyUrl';

const apiUrl = getDevApiUrl(`http://${Constants.expoConfig?.hostUri}`);

startApp(createNativeServices({ apiUrl, privacyPolicyUrl: DEV_PRIVACY_POLICY_URL }));
