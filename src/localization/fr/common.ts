import type { Catalog } from '../types';

export const common: Catalog<'fr'>['common'] = {
  appName: 'Tepore',
  back: 'Retour',
  cancel: 'Annuler',
  close: 'Fermer',
  continue: 'Continuer',
  done: 'Terminé',
  loading: 'Chargement',
  notNow: 'Plus tard',
  off: 'Arrêt',
  retry: 'Réessayer',
  save: 'Enregistrer',
  search: 'Rechercher',
  today: 'Aujourd’hui',
  tomorrow: 'Demain',
  tryAgain: 'Réessayer',
  you: 'Vous',
  increase: 'Augmenter : {{label}}',
  decrease: 'Diminuer : {{label}}',
  atMinimum: 'C’est la valeur minimale.',
  atMaximum: 'C’est la valeur maximale.',
  timeZone: 'Fuseau horaire',
  timesInZone: 'Heure locale : {{zone}}',
  noTimeZoneFound:
    'Aucun fuseau horaire trouvé. Essayez le nom anglais de la grande ville la plus proche.',
  discardTitle: 'Abandonner les modifications ?',
  discardMessage: 'Vos modifications n’ont pas été enregistrées.',
  discard: 'Abandonner',
  keepEditing: 'Continuer à modifier',
  tabs: {
    homes: 'Domiciles',
    geolocation: 'Localisation',
    account: 'Compte',
  },
  units: {
    minutes: '{{minutes}} min',
    hours: '{{hours}} h',
    hoursAndMinutes: '{{hours}} h {{minutes}} min',
    meters: '{{distance}} m',
    kilometers: '{{distance}} km',
  },
  relativeTime: {
    justNow: 'à l’instant',
    minutesAgo: {
      one: 'il y a {{count}} min',
      other: 'il y a {{count}} min',
    },
    hoursAgo: {
      one: 'il y a {{count}} h',
      other: 'il y a {{count}} h',
    },
    daysAgo: {
      one: 'il y a {{count}} jour',
      other: 'il y a {{count}} jours',
    },
  },
  list: {
    separator: ', ',
    withLastItem: '{{items}} et {{lastItem}}',
    withMoreRooms: '{{items}} et {{more}} autres',
    showMore: 'Afficher les {{more}} autres',
  },
  dayAndTime: '{{day}}, {{time}}',
  nearbyTime: {
    withWeekday: '{{weekday}} {{time}}',
    withDate: '{{time}} le {{day}}',
  },
  camera: {
    title: 'Autorisez l’appareil photo',
    message:
      'Tepore n’utilise l’appareil photo que pour lire le code sur l’étiquette de votre thermostat.',
    openSettings: 'Ouvrir les réglages',
    unavailableTitle: 'L’appareil photo n’a pas démarré',
    unavailableMessage: 'Revenez en arrière et saisissez le code de l’étiquette.',
  },
  crash: {
    title: 'Un problème est survenu',
    message:
      'Votre chauffage n’est pas affecté : chaque thermostat continue de suivre ses réglages.',
  },
};
