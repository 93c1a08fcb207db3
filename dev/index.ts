// Fast Refresh in a browser needs this import to come first.
import '@expo/metro-runtime';

import { Platform } from 'react-native';

// `require`, so that each bundle leaves out the other branch: the map cannot be built for a browser.
/* eslint-disable @typescript-eslint/no-require-imports */
if (Platform.OS === 'web') require('./browserEntry');
else require('./phoneEntry');
