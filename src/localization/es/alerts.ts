import type { Catalog } from '../types';

export const alerts: Catalog<'es'>['alerts'] = {
  frostRisk: {
    title: 'Riesgo de helada: {{name}}',
    message:
      'Cerca del punto de congelación desde las {{time}}. Calienta la habitación para proteger las tuberías.',
    poweredOffMessage:
      'Cerca del punto de congelación desde las {{time}} y con el termostato apagado. Enciéndelo para proteger las tuberías.',
  },
  notWarming: {
    title: '{{name}} no se calienta',
    message:
      'La calefacción lleva más de 2 horas encendida sin efecto. Revisa la caldera y las ventanas.',
  },
  backOnline: {
    title: '{{name}} vuelve a estar en línea',
    message: 'Se reconectó a las {{time}}.',
  },
};
