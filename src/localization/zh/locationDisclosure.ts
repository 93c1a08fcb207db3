import type { Catalog } from '../types';

export const locationDisclosure: Catalog<'zh'>['locationDisclosure'] = {
  title: 'Tepore 需要你的位置信息',
  message: '即使应用已关闭或未在使用，Tepore 也会使用位置数据，在你离家时调低供暖，回家时恢复。',
};
