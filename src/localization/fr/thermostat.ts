import type { Catalog } from '../types';

export const thermostat: Catalog<'fr'>['thermostat'] = {
  title: 'Thermostat',
  modes: {
    auto: 'Auto',
    tempManual: 'Temporaire',
    permManual: 'Permanent',
    holiday: 'Vacances',
    geoAway: 'Absence',
    unknown: 'Autre mode',
  },
  heating: 'Chauffe',
  online: 'En ligne',
  offline: 'Hors ligne',
  noReading: 'Aucune mesure',
  faults: {
    notFollowing: 'L’appareil ne suit pas sa consigne. Vérifiez ses piles et son montage.',
    unreachable: 'L’appareil ne répond pas. Vérifiez ses piles et le signal.',
    wrongClock:
      'L’appareil n’est pas à l’heure : le chauffage peut différer de ce qui est affiché ici. Vérifiez sa connexion à Internet.',
    unknown: 'L’appareil signale un problème. Mettez à jour Tepore pour savoir lequel.',
  },
  offlineTitle: 'Thermostat hors ligne',
  offlineMessage: 'Dernier contact {{time}}. Vérifiez son alimentation et le Wi-Fi.',
  removedTitle: 'Ce thermostat n’est plus là',
  removedMessage: 'Il a été dissocié, ou son domicile n’est plus partagé avec vous.',
  backToHomes: 'Retour aux domiciles',
  unconfirmed: {
    title: 'Réglages non confirmés',
    message: 'Le thermostat utilise peut-être d’autres réglages que ceux affichés ici.',
  },
};
