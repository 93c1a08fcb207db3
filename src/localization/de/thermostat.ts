import type { Catalog } from '../types';

export const thermostat: Catalog<'de'>['thermostat'] = {
  title: 'Thermostat',
  modes: {
    auto: 'Auto',
    tempManual: 'Befristet',
    permManual: 'Dauerhaft',
    holiday: 'Urlaub',
    geoAway: 'Abwesend',
    unknown: 'Anderer Modus',
  },
  heating: 'Heizt',
  online: 'Online',
  offline: 'Offline',
  noReading: 'Kein Messwert',
  faults: {
    notFollowing:
      'Das Gerät folgt seinem Sollwert nicht. Prüfe die Batterien und ob es richtig montiert ist.',
    unreachable: 'Das Gerät antwortet nicht. Prüfe Batterien und Empfang.',
    wrongClock:
      'Die Uhr des Geräts geht falsch. Die Heizung kann daher von dieser Anzeige abweichen. Prüfe seine Internetverbindung.',
    unknown: 'Das Gerät meldet ein Problem. Aktualisiere Tepore, um zu sehen, welches.',
  },
  offlineTitle: 'Thermostat offline',
  offlineMessage: 'Zuletzt online: {{time}}. Prüfe Stromversorgung und WLAN.',
  removedTitle: 'Dieses Thermostat ist nicht mehr da',
  removedMessage: 'Es wurde entkoppelt, oder sein Zuhause wird nicht mehr mit dir geteilt.',
  backToHomes: 'Zur Übersicht',
  unconfirmed: {
    title: 'Einstellungen nicht bestätigt',
    message: 'Das Thermostat nutzt womöglich andere Einstellungen als die hier gezeigten.',
  },
};
