import type { Catalog } from '../types';

export const homeList: Catalog<'de'>['homeList'] = {
  title: 'Zuhause',
  needsAttention: '{{name}}, bitte prüfen',
  emptyTitle: 'Noch keine Thermostate',
  emptyMessage: 'Du brauchst den 12-stelligen Code, der auf dem Gerät steht.',
  emptySharedMessage:
    'Hier kann nur der Eigentümer eines hinzufügen. Deines kannst du einem eigenen Zuhause hinzufügen.',
  addFirst: 'Erstes Thermostat koppeln',
  addAnother: 'Thermostat hinzufügen',
  card: {
    inside: '{{temperature}} innen',
    setTo: 'Soll {{temperature}}',
    heatingOff: 'Heizung aus',
    noFrostProtection: 'kein Frostschutz',
    until: 'bis {{time}}',
    untilChanged: 'bis du es änderst',
    lastSeen: 'zuletzt {{time}}',
  },
  summary: {
    heating: {
      one: '{{count}} Raum heizt',
      other: '{{count}} Räume heizen',
    },
    turnedDown: {
      one: '{{count}} Raum abgesenkt',
      other: '{{count}} Räume abgesenkt',
    },
    idle: 'Es wird nicht geheizt',
    offline: 'Kein Raum ist online',
    range: 'Innen {{minimum}} bis {{maximum}}',
    end: {
      setback: 'Bin zurück',
      boost: 'Beenden',
      holiday: 'Urlaub beenden',
      holidayPause: 'Pause beenden',
    },
  },
  plan: {
    title: 'Planen',
    message: 'Einmalige Änderungen. Das Wochenprogramm bleibt, wie es ist.',
  },
  otherHome: {
    show: 'Anzeigen',
    frostMessage: 'Nahe am Gefrierpunkt: {{names}}.',
  },
  order: {
    title: 'Räume sortieren',
    message: 'Alle Mitglieder sehen diese Reihenfolge.',
    moveUp: '{{name}} nach oben',
    moveDown: '{{name}} nach unten',
  },
};
