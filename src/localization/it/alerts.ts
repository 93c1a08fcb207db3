import type { Catalog } from '../types';

export const alerts: Catalog<'it'>['alerts'] = {
  frostRisk: {
    title: 'Rischio di gelo: {{name}}',
    message: 'Temperatura vicina al gelo dalle {{time}}. Scalda la stanza per proteggere i tubi.',
    poweredOffMessage:
      'Temperatura vicina al gelo dalle {{time}} e termostato spento. Accendilo per proteggere i tubi.',
  },
  notWarming: {
    title: '{{name}} non si scalda',
    message:
      'Il riscaldamento è acceso da oltre 2 ore senza effetto. Controlla la caldaia e le finestre.',
  },
  backOnline: {
    title: '{{name}} è di nuovo online',
    message: 'Connessione ripristinata alle {{time}}.',
  },
};
