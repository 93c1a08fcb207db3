import type { Catalog } from '../types';

export const notifications: Catalog<'ar'>['notifications'] = {
  channelName: 'تنبيهات التدفئة والدعوات',
};
