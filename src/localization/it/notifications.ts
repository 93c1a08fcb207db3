import type { Catalog } from '../types';

export const notifications: Catalog<'it'>['notifications'] = {
  channelName: 'Avvisi del riscaldamento e inviti',
};
