import type { Catalog } from '../types';

export const notifications: Catalog<'he'>['notifications'] = {
  channelName: 'התראות חימום והזמנות',
};
