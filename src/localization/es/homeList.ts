import type { Catalog } from '../types';

export const homeList: Catalog<'es'>['homeList'] = {
  title: 'Casas',
  needsAttention: '{{name}}, requiere atención',
  emptyTitle: 'Aún no hay termostatos',
  emptyMessage: 'Necesitarás el código de 12 caracteres impreso en el dispositivo.',
  emptySharedMessage:
    'Aquí solo puede añadirlos el propietario. Puedes añadir el tuyo a una casa propia.',
  addFirst: 'Añade tu primer termostato',
  addAnother: 'Añadir termostato',
  card: {
    inside: '{{temperature}} en el interior',
    setTo: 'Objetivo {{temperature}}',
    heatingOff: 'Apagado',
    noFrostProtection: 'sin antihielo',
    until: 'hasta las {{time}}',
    untilChanged: 'hasta que lo cambies',
    untilReturn: 'hasta que vuelva alguien',
    lastSeen: 'visto {{time}}',
    holidayScheduled: 'Vacaciones desde el {{time}}',
  },
};
