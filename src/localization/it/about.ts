import type { Catalog } from '../types';

export const about: Catalog<'it'>['about'] = {
  title: 'Informazioni',
  appVersion: 'Versione dell’app',
  privacyPolicy: 'Informativa privacy',
  openFailed: 'Impossibile aprire {{url}}.',
};
