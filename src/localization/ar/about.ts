import type { Catalog } from '../types';

export const about: Catalog<'ar'>['about'] = {
  title: 'حول',
  appVersion: 'إصدار التطبيق',
  privacyPolicy: 'سياسة الخصوصية',
  openFailed: 'تعذّر فتح {{url}}.',
};
