import type { Catalog } from '../types';

export const notifications: Catalog<'de'>['notifications'] = {
  channelName: 'Heizungswarnungen und Einladungen',
};
