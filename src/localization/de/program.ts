import type { Catalog } from '../types';

export const program: Catalog<'de'>['program'] = {
  title: 'Wochenprogramm',
  scenarios: {
    label: 'Phasen pro Tag',
    option: {
      one: '{{count}} Phase',
      other: '{{count}} Phasen',
    },
    reduceTitle: 'Zu 4 Phasen wechseln?',
    reduceMessage:
      'Jeder Tag behält seine ersten vier Phasen, die vierte dauert dann bis Mitternacht. Am Thermostat ändert sich erst beim Speichern etwas.',
    reduce: 'Die ersten vier behalten',
  },
  day: 'Tag',
  editDay: '{{day}} bearbeiten',
  timeline: 'Zeitleiste für {{day}}',
  dragHint: 'Ziehe einen Punkt, um die Zeit zu ändern',
  band: {
    title: '{{day}}, Phase {{number}}',
    label: 'Phase {{number}}: {{temperature}} von {{start}} bis {{end}}',
    temperature: 'Temperatur',
    start: 'Beginn',
    end: 'Ende',
    alwaysMidnight: 'Immer um Mitternacht',
    limits:
      'Möglich von {{earliest}} bis {{latest}}. Für mehr verschiebe zuerst die Phasen daneben.',
  },
  copy: {
    open: '{{day}} kopieren',
    title: '{{day}} kopieren auf',
    presets: 'Gruppen von Tagen',
    weekdays: 'Mo–Fr',
    weekend: 'Sa–So',
    allDays: 'Alle Tage',
    confirm: {
      one: '{{count}} Tag überschreiben',
      other: '{{count}} Tage überschreiben',
    },
    chooseDay: 'Tag wählen',
  },
  load: {
    open: 'Von anderem Thermostat laden',
    message: 'Dessen Woche ersetzt die hier gezeigte. Erst beim Speichern ändert sich etwas.',
    loaded: 'Programm von „{{name}}“ geladen. Speichere es, um es zu nutzen.',
  },
  save: 'Programm speichern',
  status: {
    saved: 'Dieses Programm ist auf dem Thermostat',
    confirmed: 'Gespeichert und vom Thermostat bestätigt',
    unsaved: 'Änderungen nicht gespeichert',
    saving: 'Warten auf Bestätigung…',
    failed: 'Nicht bestätigt. Deine Änderungen sind noch da.',
    unconfirmed: 'Das Thermostat folgt womöglich einem anderen Programm',
  },
  conflict: {
    message: 'Jemand hat dieses Programm inzwischen geändert. Speichern ersetzt diese Änderungen.',
    discard: 'Meine verwerfen',
  },
  startingWeek: {
    title: 'Startwoche',
    kinds: {
      living: 'Wohnen',
      kitchen: 'Küche',
      bedroom: 'Schlafen',
      bathroom: 'Bad',
      kids: 'Kinder',
      office: 'Büro',
      guest: 'Gäste',
    },
    copy: 'Kopieren…',
    copyFrom: 'Woche kopieren von',
    range: 'Von {{min}} bis {{max}}. Du kannst sie später ändern.',
    offerTitle: 'Eine Woche für {{name}}',
    offerMessage: 'Wähle die Art des Raums. Jede Woche senkt nachts die Temperatur.',
    use: 'Diese Woche verwenden',
    choose: 'Woche wählen',
    saved: '{{name}} folgt der neuen Woche',
  },
};
