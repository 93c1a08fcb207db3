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
    untilReturn: 'fino al primo rientro',
    lastSeen: 'visto {{time}}',
    holidayScheduled: 'Vacanza da {{time}}',
  },
};
