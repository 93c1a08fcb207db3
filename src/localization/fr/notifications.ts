import type { Catalog } from '../types';

export const notifications: Catalog<'fr'>['notifications'] = {
  channelName: 'Alertes de chauffage et invitations',
};
