import type { Catalog } from '../types';

export const holiday: Catalog<'es'>['holiday'] = {
  title: 'Vacaciones',
  summary: {
    active: 'En curso',
    scheduled: 'Previstas',
    unplannedTitle: '¿Te vas de viaje?',
    unplannedMessage: 'Baja la calefacción mientras viajas. Se reanuda sola.',
    daysLeft: {
      one: 'Queda {{count}} día',
      other: 'Quedan {{count}} días',
    },
    timeLeft: 'Terminan en {{duration}}',
    startsInDays: {
      one: 'Empiezan en {{count}} día',
      other: 'Empiezan en {{count}} días',
    },
    startsInTime: 'Empiezan en {{duration}}',
    resumes: 'El modo {{mode}} se reanuda el {{day}} a las {{time}}.',
    poweredOff:
      'Con el termostato apagado, las vacaciones no protegen de las heladas y la calefacción no se reanuda.',
  },
  starts: 'Inicio',
  ends: 'Fin',
  startsNow: 'Estas vacaciones empiezan en cuanto las guardes.',
  endBeforeStart: 'El fin debe ser posterior al inicio.',
  endInPast: 'El fin debe estar en el futuro.',
  action: 'Mientras no estás',
  antifreeze: 'Antihielo',
  antifreezeTemperature: 'Temperatura antihielo',
  antifreezeRange: 'de {{minimum}} a {{maximum}}',
  lowestSetpoint: 'El mínimo de este termostato',
  noFrostProtection:
    'Con la calefacción apagada no hay protección antihielo y las tuberías pueden congelarse.',
  unchanged: 'Estas vacaciones ya están guardadas.',
  offTitle: '¿Apagar la calefacción?',
  confirmOff: 'Guardar sin antihielo',
  cancel: 'Cancelar vacaciones',
  cancelTitle: '¿Cancelar las vacaciones?',
  cancelMessage: 'La calefacción de {{names}} funcionará como de costumbre.',
  confirmCancel: 'Sí, cancelarlas',
  keep: 'Mantener vacaciones',
  saved: 'Vacaciones guardadas',
  keepsHoliday: 'Mantiene sus vacaciones',
  replacesHoliday: 'Sustituye sus vacaciones',
  replace: {
    title: '¿Sustituir las vacaciones?',
    message: 'Esto sustituye «{{holiday}}» en {{names}}.',
    resumesHeating:
      'La calefacción de {{names}} se enciende ahora, hasta que empiecen las nuevas vacaciones.',
    confirm: 'Sustituir vacaciones',
  },
  offMessage: 'No habrá protección antihielo en {{names}} y las tuberías pueden congelarse.',
};
