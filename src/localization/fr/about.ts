import type { Catalog } from '../types';

export const about: Catalog<'fr'>['about'] = {
  title: 'À propos',
  appVersion: 'Version de l’app',
  privacyPolicy: 'Confidentialité',
  openFailed: 'Impossible d’ouvrir {{url}}.',
};
