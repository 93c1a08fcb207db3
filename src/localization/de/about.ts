import type { Catalog } from '../types';

export const about: Catalog<'de'>['about'] = {
  title: 'Info',
  appVersion: 'App-Version',
  privacyPolicy: 'Datenschutz',
  openFailed: '{{url}} ließ sich nicht öffnen.',
};
