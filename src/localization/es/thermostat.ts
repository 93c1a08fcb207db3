import type { Catalog } from '../types';

export const thermostat: Catalog<'es'>['thermostat'] = {
  title: 'Termostato',
  modes: {
    auto: 'Auto',
    tempManual: 'Temporal',
    permManual: 'Fijo',
    holiday: 'Vacaciones',
    geoAway: 'Fuera',
    unknown: 'Otro modo',
  },
  heating: 'Calentando',
  online: 'En línea',
  offline: 'Sin conexión',
  noReading: 'Sin lectura',
  faults: {
    notFollowing: 'El dispositivo no sigue su objetivo. Revisa las pilas y que esté bien montado.',
    unreachable: 'El dispositivo no responde. Revisa las pilas y la señal.',
    wrongClock:
      'La hora del dispositivo es incorrecta, así que la calefacción puede no coincidir con lo que ves aquí. Revisa su conexión a internet.',
    unknown: 'El dispositivo informa de un problema. Actualiza Tepore para saber cuál.',
  },
  offlineTitle: 'Termostato sin conexión',
  offlineMessage: 'Última conexión: {{time}}. Revisa la alimentación y el wifi.',
  removedTitle: 'Este termostato ya no está aquí',
  removedMessage: 'Se ha desvinculado o su casa ya no se comparte contigo.',
  backToHomes: 'Volver a Casas',
  unconfirmed: {
    title: 'Ajustes sin confirmar',
    message: 'Puede que el termostato use ajustes distintos de los que se muestran aquí.',
  },
};
