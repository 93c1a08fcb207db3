import type { Catalog } from '../types';

export const devices: Catalog<'it'>['devices'] = {
  title: 'Dispositivi',
  rooms: 'Stanze',
  unassigned: 'Non ancora in una stanza',
  addToRoom: 'Aggiungi {{name}} a una stanza',
  addToNamedRoom: 'Aggiungi a {{name}}',
  ownerOnly: 'Solo il proprietario può modificare stanze, caldaia e bridge.',
  valveCount: {
    one: '{{count}} valvola',
    other: '{{count}} valvole',
  },
  sensor: 'sensore',
  window: 'finestra',
  state: {
    battery: 'batteria {{percent}}',
    batteryLow: 'batteria scarica',
    unreachable: 'non risponde',
    open: 'aperta',
    closed: 'chiusa',
    on: 'acceso',
    off: 'spento',
  },
  boiler: {
    on: 'Caldaia accesa',
    off: 'Caldaia spenta',
    unknown: 'Nessun dato dalla caldaia',
    none: 'Nessun relè per la caldaia',
    noneHint: 'Con un relè, Tepore accende la caldaia quando una stanza lo richiede.',
    relay: 'Comandata da «{{name}}»',
    forRooms: 'Per {{rooms}}, dalle {{time}}',
    startsSoon: 'Sta per accendersi per {{rooms}}',
  },
  relay: {
    title: 'Relè della caldaia',
    hint: 'Scegli il relè collegato alla caldaia.',
    noneFound: 'Nessun relè trovato. Abbinane uno in Zigbee2MQTT e comparirà qui.',
    confirmTitle: '«{{name}}» comanda la caldaia?',
    confirmMessage:
      'Tepore lo accenderà quando una stanza lo richiede, anche di notte o a casa vuota, e altrimenti lo terrà spento. Assicurati che non alimenti altro.',
    confirm: 'Sì, è della caldaia',
    replaceNote: 'Il relè attuale viene prima spento.',
    remove: 'Rimuovi il relè',
    removeTitle: 'Non comandare più la caldaia?',
    removeMessage:
      'Il relè della caldaia viene spento. Se nient’altro la accende, i radiatori restano freddi e non c’è protezione antigelo.',
  },
  bridge: {
    title: 'Bridge',
    connected: {
      one: 'Collegato · {{count}} dispositivo',
      other: 'Collegato · {{count}} dispositivi',
    },
    lastSeen: 'Offline · visto {{time}}',
    unconfirmed: 'Non ha ancora confermato l’ultima modifica',
    reconnect: 'Ricollega',
    reconnectHint: 'Per un nuovo computer o una configurazione persa',
  },
  childLock: {
    title: 'Blocco bambini',
    label: 'Blocco bambini di {{name}}',
    hint: 'Blocca la ghiera della valvola',
    pending: 'In attesa della valvola…',
  },
  notices: {
    silentTitle: 'Nessuna risposta in {{name}}',
    silent: 'Controlla batterie e segnale di {{devices}}.',
  },
};
