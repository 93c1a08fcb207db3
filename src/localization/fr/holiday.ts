import type { Catalog } from '../types';

export const holiday: Catalog<'fr'>['holiday'] = {
  title: 'Vacances',
  summary: {
    active: 'En cours',
    scheduled: 'Prévues',
    unplannedTitle: 'Vous partez ?',
    unplannedMessage: 'Baissez le chauffage pendant votre voyage. Il repart tout seul.',
    daysLeft: {
      one: 'Encore {{count}} jour',
      other: 'Encore {{count}} jours',
    },
    timeLeft: 'Encore {{duration}}',
    startsInDays: {
      one: 'Début dans {{count}} jour',
      other: 'Début dans {{count}} jours',
    },
    startsInTime: 'Début dans {{duration}}',
    resumes: 'Le mode {{mode}} reprend le {{day}} à {{time}}.',
    poweredOff:
      'Tant que le thermostat est éteint, le mode Vacances ne protège pas du gel et le chauffage ne repart pas.',
  },
  starts: 'Début',
  ends: 'Fin',
  startsNow: 'Ces vacances commencent dès l’enregistrement.',
  endBeforeStart: 'La fin doit être après le début.',
  endInPast: 'La fin doit être dans le futur.',
  action: 'En votre absence',
  antifreeze: 'Hors-gel',
  antifreezeTemperature: 'Température hors-gel',
  antifreezeRange: '{{minimum}} à {{maximum}}',
  lowestSetpoint: 'Le minimum de ce thermostat',
  noFrostProtection: 'Chauffage éteint, rien ne protège du gel et les canalisations peuvent geler.',
  unchanged: 'Ces vacances sont déjà enregistrées.',
  offTitle: 'Éteindre le chauffage ?',
  confirmOff: 'Enregistrer sans hors-gel',
  cancel: 'Annuler les vacances',
  cancelTitle: 'Annuler les vacances ?',
  cancelMessage: '{{names}} : le chauffage fonctionnera comme d’habitude.',
  confirmCancel: 'Oui, annuler',
  keep: 'Garder les vacances',
  saved: 'Vacances enregistrées',
  keepsHoliday: 'Garde ses vacances',
  replacesHoliday: 'Remplace ses vacances',
  replace: {
    title: 'Remplacer les vacances ?',
    message: 'Cela remplace « {{holiday}} » : {{names}}.',
    resumesHeating:
      'Le chauffage reprend dès maintenant, jusqu’au début des nouvelles vacances : {{names}}.',
    confirm: 'Remplacer les vacances',
  },
  offMessage: 'Sans protection hors-gel, les tuyaux peuvent geler : {{names}}.',
};
