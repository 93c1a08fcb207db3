import type { Catalog } from '../types';

export const alerts: Catalog<'de'>['alerts'] = {
  frostRisk: {
    title: 'Frostgefahr: {{name}}',
    message: 'Seit {{time}} nahe am Gefrierpunkt. Heize den Raum, um die Rohre zu schützen.',
    poweredOffMessage:
      'Seit {{time}} nahe am Gefrierpunkt, und das Thermostat ist aus. Schalte es ein, um die Rohre zu schützen.',
  },
  notWarming: {
    title: '{{name}} wird nicht warm',
    message: 'Die Heizung läuft seit über 2 Stunden ohne Wirkung. Prüfe Heizkessel und Fenster.',
  },
  backOnline: {
    title: '{{name}} ist wieder online',
    message: 'Seit {{time}} wieder verbunden.',
  },
};
