import 'tsx/cjs';

import { createAppConfig } from '../appConfig/createAppConfig';

export default {
  ...createAppConfig('development', '../assets'),
  platforms: ['ios', 'android', 'web'],
};
