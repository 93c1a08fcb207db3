import type { Catalog } from '../types';

export const program: Catalog<'es'>['program'] = {
  title: 'Programa',
  scenarios: {
    label: 'Tramos por día',
    option: {
      one: '{{count}} tramo',
      other: '{{count}} tramos',
    },
    reduceTitle: '¿Cambiar a 4 tramos?',
    reduceMessage:
      'Cada día conserva sus cuatro primeros tramos y el cuarto dura hasta medianoche. Nada cambia en el termostato hasta que guardes.',
    reduce: 'Conservar los 4 primeros',
    before: 'Antes',
    after: 'Después',
    changedFrom: 'Se queda en {{temperature}} desde las {{time}} hasta medianoche',
    unchanged: 'La calefacción queda igual todos los días.',
  },
  day: 'Día',
  editDay: 'Editar el {{day}}',
  timeline: 'Horario del {{day}}',
  dragHint: 'Arrastra un punto para cambiar la hora',
  band: {
    title: '{{day}}, tramo {{number}}',
    label: 'Tramo {{number}}: {{temperature}} de {{start}} a {{end}}',
    temperature: 'Temperatura',
    start: 'Inicio',
    end: 'Fin',
    alwaysMidnight: 'Siempre a medianoche',
    limits:
      'Puede ir de {{earliest}} a {{latest}}. Para alargarlo más, mueve antes los tramos contiguos.',
  },
  copy: {
    open: 'Copiar el {{day}}',
    title: 'Copiar el {{day}} a',
    presets: 'Grupos de días',
    weekdays: 'Lun–vie',
    weekend: 'Sáb–dom',
    allDays: 'Todos',
    confirm: {
      one: 'Sobrescribir {{count}} día',
      other: 'Sobrescribir {{count}} días',
    },
    chooseDay: 'Elige un día',
  },
  load: {
    open: 'Cargar de otro termostato',
    message: 'Su semana sustituye a la que ves aquí. Nada cambia hasta que guardes.',
    loaded: 'Programa de «{{name}}» cargado. Guárdalo para usarlo.',
  },
  save: 'Guardar programa',
  status: {
    saved: 'Este es el programa del termostato',
    confirmed: 'Guardado y confirmado por el termostato',
    unsaved: 'Tienes cambios sin guardar',
    saving: 'Esperando la confirmación…',
    failed: 'Sin confirmar. Tus cambios siguen aquí.',
    unconfirmed: 'Puede que el termostato siga otro programa',
  },
  conflict: {
    message:
      'Alguien ha cambiado este programa mientras lo editabas. Si guardas, sustituirás sus cambios.',
    discard: 'Descartar los míos',
  },
  startingWeek: {
    title: 'Semana inicial',
    kinds: {
      living: 'Salón',
      kitchen: 'Cocina',
      bedroom: 'Dormitorio',
      bathroom: 'Baño',
      kids: 'Niños',
      office: 'Despacho',
      guest: 'Invitados',
    },
    copy: 'Copiar…',
    copyFrom: 'Copiar la semana de',
    range: 'De {{min}} a {{max}}. Puedes cambiarla después.',
    offerTitle: 'Una semana para {{name}}',
    offerMessage: 'Elige el tipo de habitación. Todas bajan la calefacción por la noche.',
    use: 'Usar esta semana',
    choose: 'Elige una semana',
    saved: '{{name}} sigue su nueva semana',
  },
  copyToRooms: {
    open: 'Copiar a otras habitaciones',
    message: 'Toda la semana de {{name}} sustituye a la de cada habitación elegida.',
    savesDraft: 'Tus cambios también se guardan en {{name}}.',
    replaced: 'Se sustituye su semana',
    kept: 'Conserva su semana',
    identical: 'Ya tiene esta semana',
    confirm: {
      one: 'Copiar a {{count}} habitación',
      other: 'Copiar a {{count}} habitaciones',
    },
    copied: 'Semana copiada a {{names}}',
  },
};
