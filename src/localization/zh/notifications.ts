import type { Catalog } from '../types';

export const notifications: Catalog<'zh'>['notifications'] = {
  channelName: '供暖提醒和邀请',
};
