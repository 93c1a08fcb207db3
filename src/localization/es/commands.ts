import type { Catalog } from '../types';

export const commands: Catalog<'es'>['commands'] = {
  sending: 'Enviando…',
  outcomes: {
    acked: '{{name}} ha confirmado el cambio.',
    failed: 'El cambio ha fallado. {{name}} no ha respondido.',
    unknown: 'Resultado desconocido. Puede que «{{name}}» no haya recibido el cambio.',
    cancelled: 'Se ha interrumpido el cambio en «{{name}}».',
    undelivered: 'El cambio ha fallado. No llegó a {{name}}.',
  },
  roomsFailed: 'Cambio fallido o sin confirmar en {{names}}.',
  blocks: {
    noConnection: 'Los controles no están disponibles sin conexión.',
    offline: 'Los controles no están disponibles mientras el termostato esté sin conexión.',
    poweredOff: 'Enciende el termostato para ajustar la calefacción.',
  },
  submittedAt: 'Enviado: {{time}}.',
  resumeUnconfirmed:
    'Sin confirmar en {{names}}. Allí la calefacción puede seguir en eco hasta que el dispositivo responda.',
};
