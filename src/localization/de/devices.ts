import type { Catalog } from '../types';

export const devices: Catalog<'de'>['devices'] = {
  title: 'Geräte',
  rooms: 'Räume',
  unassigned: 'Noch in keinem Raum',
  addToRoom: '{{name}} einem Raum hinzufügen',
  addToNamedRoom: 'Zu {{name}} hinzufügen',
  ownerOnly: 'Nur der Eigentümer kann Räume, Heizkessel und Bridge ändern.',
  valveCount: {
    one: '{{count}} Ventil',
    other: '{{count}} Ventile',
  },
  sensor: 'Sensor',
  window: 'Fenster',
  state: {
    battery: 'Batterie {{percent}}',
    batteryLow: 'Batterie schwach',
    unreachable: 'antwortet nicht',
    open: 'offen',
    closed: 'geschlossen',
    on: 'an',
    off: 'aus',
  },
  boiler: {
    on: 'Heizkessel an',
    off: 'Heizkessel aus',
    unknown: 'Kein Status vom Heizkessel',
    none: 'Kein Kesselrelais',
    noneHint: 'Mit einem Relais startet Tepore den Kessel, wenn ein Raum Wärme braucht.',
    relay: 'Geschaltet von „{{name}}“',
    forRooms: 'Für {{rooms}}, seit {{time}}',
    startsSoon: 'Startet bald für {{rooms}}',
  },
  relay: {
    title: 'Kesselrelais',
    hint: 'Wähle das Relais, das mit dem Heizkessel verdrahtet ist.',
    noneFound: 'Kein Relais gefunden. Kopple eines in Zigbee2MQTT, dann erscheint es hier.',
    confirmTitle: 'Schaltet „{{name}}“ den Heizkessel?',
    confirmMessage:
      'Tepore schaltet es ein, sobald ein Raum Wärme braucht, auch nachts und wenn niemand da ist, und hält es sonst aus. Stelle sicher, dass es nichts anderes versorgt.',
    confirm: 'Ja, es schaltet den Kessel',
    replaceNote: 'Das bisherige Relais wird zuerst ausgeschaltet.',
    remove: 'Relais entfernen',
    removeTitle: 'Heizkessel nicht mehr schalten?',
    removeMessage:
      'Das Kesselrelais wird ausgeschaltet. Startet nichts anderes den Kessel, bleiben die Heizkörper kalt und es gibt keinen Frostschutz.',
  },
  bridge: {
    title: 'Bridge',
    connected: {
      one: 'Verbunden · {{count}} Gerät',
      other: 'Verbunden · {{count}} Geräte',
    },
    lastSeen: 'Offline · zuletzt {{time}}',
    unconfirmed: 'Letzte Änderung noch nicht bestätigt',
    reconnect: 'Neu verbinden',
    reconnectHint: 'Für einen neuen Computer oder eine verlorene Konfiguration',
  },
  childLock: {
    title: 'Kindersicherung',
    label: 'Kindersicherung von {{name}}',
    hint: 'Sperrt den Drehregler am Ventil',
    pending: 'Warte auf das Ventil…',
  },
  notices: {
    silentTitle: 'Keine Antwort in {{name}}',
    silent: 'Prüfe Batterien und Empfang von {{devices}}.',
  },
};
