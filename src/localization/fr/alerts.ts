import type { Catalog } from '../types';

export const alerts: Catalog<'fr'>['alerts'] = {
  frostRisk: {
    title: 'Risque de gel : {{name}}',
    message: 'Proche du gel depuis {{time}}. Chauffez la pièce pour protéger les canalisations.',
    poweredOffMessage:
      'Proche du gel depuis {{time}}, et le thermostat est éteint. Allumez-le pour protéger les canalisations.',
  },
  notWarming: {
    title: '{{name}} ne se réchauffe pas',
    message:
      'Le chauffage fonctionne depuis plus de 2 heures sans effet. Vérifiez la chaudière et les fenêtres.',
  },
  backOnline: {
    title: '{{name}} est de nouveau en ligne',
    message: 'Connexion rétablie à {{time}}.',
  },
};
