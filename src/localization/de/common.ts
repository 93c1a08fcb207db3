import type { Catalog } from '../types';

export const common: Catalog<'de'>['common'] = {
  appName: 'Tepore',
  back: 'Zurück',
  cancel: 'Abbrechen',
  close: 'Schließen',
  continue: 'Weiter',
  done: 'Fertig',
  loading: 'Wird geladen',
  notNow: 'Nicht jetzt',
  off: 'Aus',
  retry: 'Erneut',
  save: 'Speichern',
  search: 'Suchen',
  today: 'Heute',
  tomorrow: 'Morgen',
  tryAgain: 'Erneut versuchen',
  you: 'Du',
  increase: '{{label}} erhöhen',
  decrease: '{{label}} verringern',
  atMinimum: 'Das ist der niedrigste Wert.',
  atMaximum: 'Das ist der höchste Wert.',
  timeZone: 'Zeitzone',
  timesInZone: 'Zeiten in Ortszeit {{zone}}',
  noTimeZoneFound: 'Keine Zeitzone gefunden. Versuche den englischen Namen der nächsten Großstadt.',
  discardTitle: 'Änderungen verwerfen?',
  discardMessage: 'Deine Änderungen sind noch nicht gespeichert.',
  discard: 'Verwerfen',
  keepEditing: 'Weiter bearbeiten',
  tabs: {
    homes: 'Zuhause',
    geolocation: 'Geofencing',
    account: 'Konto',
  },
  units: {
    minutes: '{{minutes}} min',
    hours: '{{hours}} h',
    hoursAndMinutes: '{{hours}} h {{minutes}} min',
    meters: '{{distance}} m',
    kilometers: '{{distance}} km',
  },
  relativeTime: {
    justNow: 'gerade eben',
    minutesAgo: {
      one: 'vor {{count}} min',
      other: 'vor {{count}} min',
    },
    hoursAgo: {
      one: 'vor {{count}} h',
      other: 'vor {{count}} h',
    },
    daysAgo: {
      one: 'vor {{count}} Tag',
      other: 'vor {{count}} Tagen',
    },
  },
  list: {
    separator: ', ',
    withLastItem: '{{items}} und {{lastItem}}',
    withMoreRooms: '{{items}} und {{more}} mehr',
    showMore: '{{more}} weitere anzeigen',
  },
  dayAndTime: '{{day}}, {{time}}',
  nearbyTime: {
    withWeekday: '{{weekday}} {{time}}',
    withDate: '{{day}}, {{time}}',
  },
  camera: {
    title: 'Kamera erlauben',
    message:
      'Tepore nutzt die Kamera nur, um den Code auf dem Etikett deines Thermostats zu lesen.',
    openSettings: 'Einstellungen öffnen',
    unavailableTitle: 'Die Kamera startet nicht',
    unavailableMessage: 'Geh zurück und tippe den Code vom Etikett ein.',
  },
  crash: {
    title: 'Etwas ist schiefgelaufen',
    message:
      'Deine Heizung ist nicht betroffen: Jedes Thermostat folgt weiter seinen Einstellungen.',
  },
};
