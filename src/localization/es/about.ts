import type { Catalog } from '../types';

export const about: Catalog<'es'>['about'] = {
  title: 'Información',
  appVersion: 'Versión de la app',
  privacyPolicy: 'Privacidad',
  openFailed: 'No se pudo abrir {{url}}.',
};
