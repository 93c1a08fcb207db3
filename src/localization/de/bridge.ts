import type { Catalog } from '../types';

export const bridge: Catalog<'de'>['bridge'] = {
  title: 'Zigbee-Bridge',
  introTitle: 'Nutze deine Ventile',
  introMessage: 'Die Bridge läuft neben Zigbee2MQTT.',
  loadFailed: 'Die Bridge wurde nicht geladen',
  add: {
    title: 'Hinzufügen',
    room: 'Raum',
    roomHint: 'Aus den Ventilen, die deine Bridge gefunden hat',
    thermostatHint: 'Mit dem Code auf dem Etikett',
    bridgeHint: 'Für Heizkörperventile, Sensoren und ein Kesselrelais',
    fromEmptyState: 'Ich habe Zigbee-Ventile',
  },
  none: {
    title: 'Keine Zigbee-Bridge',
    message: 'Eine Bridge bringt Ventile, Sensoren und den Heizkessel in dieses Zuhause.',
    action: 'Bridge verbinden',
  },
  connect: {
    commandTitle: 'Auf dem Computer dort ausführen',
    share: 'Befehl teilen',
    shareFailed: 'Teilen ist nicht verfügbar. Tippe den Befehl ab.',
    waiting: 'Warte auf die Bridge…',
    codeLifetime: 'Der Code gilt einmal, bis {{time}}.',
    expired: 'Der Code ist abgelaufen.',
    newCode: 'Neuer Code',
    accepted: 'Code angenommen. Start…',
    acceptedHint: 'Startet die Bridge nicht von selbst, führe den Befehl oben aus.',
    connected: 'Bridge verbunden',
    found: 'Sie hat {{valves}} gefunden.',
    againTitle: 'Dieses Zuhause hat schon eine Bridge',
    again: 'Stoppe sie, bevor du den Befehl ausführst. Räume, Programme und Verlauf bleiben.',
    otherHome: 'Anderes Zuhause wählen',
  },
  install: {
    title: 'Bridge installieren',
    before:
      'Du brauchst zu Hause einen Computer, der immer läuft, mit Zigbee2MQTT ab 2.15 und Python ab 3.11. Führe dort in einer Kopie von Tepores Quellcode aus:',
    after:
      'Führe dann den Befehl mit deinem Code aus. Die Datei docs/first-room.md erklärt den automatischen Start.',
  },
  faults: {
    offline: {
      title: 'Die Bridge ist offline',
      message:
        'Falls sie läuft, heizt sie weiter nach Programm. Prüfe, ob ihr Computer läuft und verbunden ist.',
    },
    zigbeeDown: {
      title: 'Zigbee2MQTT antwortet nicht',
      message: 'Die Bridge erreicht weder Ventile noch Heizkessel. Starte Zigbee2MQTT neu.',
    },
    boilerNotFollowing: {
      title: 'Prüfe den Heizkessel',
      message:
        'Sein Relais schaltet nicht wie vorgesehen. Prüfe Stromversorgung und Zigbee-Empfang.',
    },
  },
  remove: {
    action: 'Bridge entfernen',
    title: 'Zigbee-Bridge entfernen?',
    rooms:
      'Das löscht {{rooms}} für alle in diesem Zuhause, samt Programmen und Verlauf. Es lässt sich nicht rückgängig machen.',
    noRooms: 'Du kannst sie später mit einem neuen Code wieder verbinden.',
    valves:
      'Die Ventile in den Räumen der Bridge werden auf {{temperature}} gestellt und folgen keinem Programm mehr.',
    offline: 'Die Bridge ist offline und heizt wie bisher weiter, bis sie wieder verbunden ist.',
    done: 'Die Bridge wurde entfernt.',
  },
};
