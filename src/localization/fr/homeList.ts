import type { Catalog } from '../types';

export const homeList: Catalog<'fr'>['homeList'] = {
  title: 'Domiciles',
  needsAttention: '{{name}}, à vérifier',
  emptyTitle: 'Aucun thermostat',
  emptyMessage: 'Munissez-vous du code à 12 caractères imprimé sur l’appareil.',
  emptySharedMessage:
    'Seul le propriétaire peut en ajouter ici. Vous pouvez ajouter le vôtre à votre propre domicile.',
  addFirst: 'Ajouter un thermostat',
  addAnother: 'Ajouter un thermostat',
  card: {
    inside: '{{temperature}} à l’intérieur',
    setTo: 'Consigne {{temperature}}',
    heatingOff: 'Chauffage éteint',
    noFrostProtection: 'sans hors-gel',
    until: 'jusqu’à {{time}}',
    untilChanged: 'jusqu’à nouvel ordre',
    untilReturn: 'jusqu’au premier retour',
    lastSeen: 'vu {{time}}',
    holidayScheduled: 'Vacances dès le {{time}}',
  },
};
