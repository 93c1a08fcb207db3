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
    lastSeen: 'vu {{time}}',
  },
  summary: {
    heating: {
      one: '{{count}} pièce chauffe',
      other: '{{count}} pièces chauffent',
    },
    turnedDown: {
      one: '{{count}} pièce baissée',
      other: '{{count}} pièces baissées',
    },
    idle: 'Rien ne chauffe',
    offline: 'Aucune pièce en ligne',
    range: 'De {{minimum}} à {{maximum}} à l’intérieur',
    end: {
      setback: 'De retour',
      boost: 'Arrêter',
      holiday: 'Terminer',
      holidayPause: 'Finir la pause',
    },
  },
  plan: {
    title: 'Planifier',
    message: 'Changements ponctuels. Le programme hebdomadaire ne change pas.',
  },
  otherHome: {
    show: 'Afficher',
    frostMessage: 'Proche du gel : {{names}}.',
  },
  order: {
    title: 'Réorganiser les pièces',
    message: 'Tous les membres voient cet ordre.',
    moveUp: 'Monter {{name}}',
    moveDown: 'Descendre {{name}}',
  },
};
