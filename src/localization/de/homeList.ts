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
    untilReturn: 'bis jemand da ist',
    lastSeen: 'zuletzt {{time}}',
    holidayScheduled: 'Urlaub ab {{time}}',
  },
};
