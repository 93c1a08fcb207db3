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
    lastSeen: 'visto {{time}}',
  },
  summary: {
    heating: {
      one: '{{count}} habitación calentando',
      other: '{{count}} habitaciones calentando',
    },
    turnedDown: {
      one: '{{count}} habitación más baja',
      other: '{{count}} habitaciones más bajas',
    },
    idle: 'Nada está calentando',
    offline: 'Ninguna habitación en línea',
    range: 'De {{minimum}} a {{maximum}} dentro',
    end: {
      setback: 'Ya he vuelto',
      boost: 'Parar',
      holiday: 'Terminar',
      holidayPause: 'Terminar pausa',
    },
  },
  plan: {
    title: 'Planificar',
    message: 'Cambios puntuales. El programa semanal no cambia.',
  },
  otherHome: {
    show: 'Ver',
    frostMessage: 'Cerca de la congelación en {{names}}.',
  },
  order: {
    title: 'Ordenar habitaciones',
    message: 'Todos los miembros ven este orden.',
    moveUp: 'Subir {{name}}',
    moveDown: 'Bajar {{name}}',
  },
};
