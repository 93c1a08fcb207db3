import type { Catalog } from '../types';

export const commands: Catalog<'fr'>['commands'] = {
  sending: 'Envoi…',
  outcomes: {
    acked: '{{name}} a confirmé la modification.',
    failed: 'Échec de la modification. {{name}} n’a pas répondu.',
    unknown: 'Résultat inconnu. {{name}} n’a peut-être pas reçu la modification.',
    cancelled: '{{name}} : la modification a été interrompue.',
    undelivered: 'Échec de la modification. Elle n’a pas atteint {{name}}.',
  },
  roomsFailed: 'Échec ou absence de confirmation pour {{names}}.',
  blocks: {
    noConnection: 'Les commandes sont indisponibles sans connexion.',
    offline: 'Les commandes sont indisponibles tant que le thermostat est hors ligne.',
    poweredOff: 'Allumez le thermostat pour régler le chauffage.',
  },
  submittedAt: 'Envoi : {{time}}.',
  resumeUnconfirmed:
    'Pas de confirmation pour {{names}}. Le chauffage peut y rester en éco jusqu’à ce que l’appareil réponde.',
};
