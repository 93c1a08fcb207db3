import type { Catalog } from '../types';

export const about: Catalog<'zh'>['about'] = {
  title: '关于',
  appVersion: '应用版本',
  privacyPolicy: '隐私政策',
  openFailed: '无法打开 {{url}}。',
};
