import Constants from 'expo-constants';

import { createNativeServices } from '@/native/createNativeServices';
import { startApp } from '@/startApp';

import { getDevApiUrl } from './getDevApiUrl';

startApp(createNativeServices(getDevApiUrl(`http://${Constants.expoConfig?.hostUri}`)));
