import type { Catalog } from '../types';

export const settings: Catalog<'es'>['settings'] = {
  title: 'Ajustes',
  name: {
    label: 'Nombre',
    save: 'Guardar nombre',
    saved: 'Nombre guardado',
  },
  offset: {
    title: 'Corrección de temperatura',
    preview: 'Sensor {{raw}} · se muestra {{corrected}}',
    noReading: 'Aún no hay lectura del sensor',
  },
  eco: {
    title: 'Temperatura Eco',
    caption: 'cuando no hay nadie',
    adjusted: 'Este termostato no admite {{chosen}}, así que usa {{applied}}.',
  },
  device: {
    title: 'Dispositivo',
    serial: 'Número de serie',
    firmware: 'Firmware',
    unknownFirmware: 'No indicado',
  },
  unpair: {
    action: 'Desvincular termostato',
    title: '¿Desvincular «{{name}}»?',
    message:
      'Su programa semanal, vacaciones, historial y actividad se eliminan para todos en esta casa. El termostato seguirá el programa predeterminado y se podrá volver a vincular con su código.',
    confirm: 'Desvincular y eliminar',
    done: 'Se ha desvinculado «{{name}}».',
    offlineMessage:
      'Su programa semanal, vacaciones, historial y actividad se eliminan para todos en esta casa. Está sin conexión, así que por ahora conserva sus ajustes. Cuando se reconecte, seguirá el programa predeterminado y se podrá volver a vincular con su código.',
  },
};
