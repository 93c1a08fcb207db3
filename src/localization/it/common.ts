import type { Catalog } from '../types';

export const common: Catalog<'it'>['common'] = {
  appName: 'Tepore',
  back: 'Indietro',
  cancel: 'Annulla',
  close: 'Chiudi',
  continue: 'Continua',
  done: 'Fine',
  loading: 'Caricamento',
  notNow: 'Non ora',
  off: 'Spento',
  retry: 'Riprova',
  save: 'Salva',
  search: 'Cerca',
  today: 'Oggi',
  tomorrow: 'Domani',
  tryAgain: 'Riprova',
  you: 'Tu',
  increase: 'Aumenta {{label}}',
  decrease: 'Riduci {{label}}',
  atMinimum: 'Questo è il valore minimo.',
  atMaximum: 'Questo è il valore massimo.',
  timeZone: 'Fuso orario',
  timesInZone: 'Orari nel fuso di {{zone}}',
  noTimeZoneFound:
    'Nessun fuso orario trovato. Prova con il nome inglese della grande città più vicina.',
  discardTitle: 'Scartare le modifiche?',
  discardMessage: 'Le modifiche non sono state salvate.',
  discard: 'Scarta modifiche',
  keepEditing: 'Continua a modificare',
  tabs: {
    homes: 'Case',
    geolocation: 'Posizione',
    account: 'Account',
  },
  units: {
    minutes: '{{minutes}} min',
    hours: '{{hours}} h',
    hoursAndMinutes: '{{hours}} h {{minutes}} min',
    meters: '{{distance}} m',
    kilometers: '{{distance}} km',
  },
  relativeTime: {
    justNow: 'poco fa',
    minutesAgo: {
      one: '{{count}} min fa',
      other: '{{count}} min fa',
    },
    hoursAgo: {
      one: '{{count}} h fa',
      other: '{{count}} h fa',
    },
    daysAgo: {
      one: '{{count}} giorno fa',
      other: '{{count}} giorni fa',
    },
  },
  list: {
    separator: ', ',
    withLastItem: '{{items}} e {{lastItem}}',
    withMoreRooms: '{{items}} e altre {{more}}',
    showMore: 'Mostra altri {{more}}',
  },
  dayAndTime: '{{day}}, {{time}}',
  nearbyTime: {
    withWeekday: '{{time}} di {{weekday}}',
    withDate: '{{time}} ({{day}})',
  },
  camera: {
    title: 'Consenti la fotocamera',
    message: 'Tepore usa la fotocamera solo per leggere il codice sull’etichetta del termostato.',
    openSettings: 'Apri Impostazioni',
    unavailableTitle: 'La fotocamera non si è avviata',
    unavailableMessage: 'Torna indietro e digita il codice dell’etichetta.',
  },
  crash: {
    title: 'Qualcosa è andato storto',
    message:
      'Il riscaldamento non ne risente: ogni termostato continua a seguire le sue impostazioni.',
  },
};
