import type { Catalog } from '../types';

export const notifications: Catalog<'es'>['notifications'] = {
  channelName: 'Avisos de calefacción e invitaciones',
};
