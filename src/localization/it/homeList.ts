import type { Catalog } from '../types';

export const homeList: Catalog<'it'>['homeList'] = {
  title: 'Case',
  needsAttention: '{{name}}, richiede attenzione',
  emptyTitle: 'Ancora nessun termostato',
  emptyMessage: 'Ti servirà il codice di 12 caratteri stampato sul dispositivo.',
  emptySharedMessage:
    'Qui può aggiungerne solo il proprietario. Puoi aggiungere il tuo a una casa tua.',
  addFirst: 'Abbina il primo termostato',
  addAnother: 'Aggiungi termostato',
  card: {
    inside: '{{temperature}} all’interno',
    setTo: 'Impostata a {{temperature}}',
    heatingOff: 'Spento',
    noFrostProtection: 'senza antigelo',
    until: 'fino alle {{time}}',
    untilChanged: 'finché non la cambi',
    lastSeen: 'visto {{time}}',
  },
  summary: {
    heating: {
      one: '{{count}} stanza si scalda',
      other: '{{count}} stanze si scaldano',
    },
    turnedDown: {
      one: '{{count}} stanza abbassata',
      other: '{{count}} stanze abbassate',
    },
    idle: 'Riscaldamento a riposo',
    offline: 'Nessuna stanza è online',
    range: 'Da {{minimum}} a {{maximum}} in casa',
    end: {
      setback: 'Sono a casa',
      boost: 'Ferma',
      holiday: 'Termina vacanza',
      holidayPause: 'Termina pausa',
    },
  },
  plan: {
    title: 'Pianifica',
    message: 'Modifiche una tantum. Il programma settimanale non cambia.',
  },
  otherHome: {
    show: 'Mostra',
    frostMessage: 'Quasi gelo in {{names}}.',
  },
  order: {
    title: 'Riordina le stanze',
    message: 'Tutti i membri vedono questo ordine.',
    moveUp: 'Sposta {{name}} su',
    moveDown: 'Sposta {{name}} giù',
  },
};
