import type { Catalog } from '../types';

export const common: Catalog<'es'>['common'] = {
  appName: 'Tepore',
  back: 'Atrás',
  cancel: 'Cancelar',
  close: 'Cerrar',
  continue: 'Continuar',
  done: 'Listo',
  loading: 'Cargando',
  notNow: 'Ahora no',
  off: 'Apagado',
  retry: 'Reintentar',
  save: 'Guardar',
  search: 'Buscar',
  today: 'Hoy',
  tomorrow: 'Mañana',
  tryAgain: 'Reintentar',
  you: 'Tú',
  increase: 'Aumentar {{label}}',
  decrease: 'Reducir {{label}}',
  atMinimum: 'Es el valor mínimo.',
  atMaximum: 'Es el valor máximo.',
  timeZone: 'Zona horaria',
  timesInZone: 'Horario de {{zone}}',
  noTimeZoneFound:
    'No se encuentra la zona horaria. Prueba con el nombre en inglés de la gran ciudad más cercana.',
  discardTitle: '¿Descartar los cambios?',
  discardMessage: 'Tus cambios no se han guardado.',
  discard: 'Descartar cambios',
  keepEditing: 'Seguir editando',
  tabs: {
    homes: 'Casas',
    geolocation: 'Ubicación',
    account: 'Cuenta',
  },
  units: {
    minutes: '{{minutes}} min',
    hours: '{{hours}} h',
    hoursAndMinutes: '{{hours}} h {{minutes}} min',
    meters: '{{distance}} m',
    kilometers: '{{distance}} km',
  },
  relativeTime: {
    justNow: 'ahora mismo',
    minutesAgo: {
      one: 'hace {{count}} min',
      other: 'hace {{count}} min',
    },
    hoursAgo: {
      one: 'hace {{count}} h',
      other: 'hace {{count}} h',
    },
    daysAgo: {
      one: 'hace {{count}} día',
      other: 'hace {{count}} días',
    },
  },
  list: {
    separator: ', ',
    withLastItem: '{{items}} y {{lastItem}}',
  },
  dayAndTime: '{{day}}, {{time}}',
  nearbyTime: {
    withWeekday: '{{time}} del {{weekday}}',
    withDate: '{{time}} del {{day}}',
  },
  camera: {
    title: 'Permite usar la cámara',
    message: 'Tepore solo usa la cámara para leer el código de la etiqueta del termostato.',
    openSettings: 'Abrir Ajustes',
    unavailableTitle: 'La cámara no se ha iniciado',
    unavailableMessage: 'Vuelve atrás y escribe el código de la etiqueta.',
  },
  crash: {
    title: 'Algo ha salido mal',
    message: 'No afecta a tu calefacción: cada termostato sigue con sus ajustes.',
  },
};
