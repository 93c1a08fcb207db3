import type { Catalog } from '../types';

export const room: Catalog<'es'>['room'] = {
  health: {
    noReading: {
      title: '{{name}} no mide la temperatura',
      message:
        'Revisa el sensor y sus pilas. Hasta que vuelva a funcionar, la habitación puede estar demasiado fría o caliente.',
    },
    roomSensorSilent: {
      title: 'El sensor de ambiente de {{name}} no responde',
      message:
        'Por ahora las válvulas usan sus propias lecturas. Revisa las pilas y la señal del sensor.',
    },
    lowBattery: {
      title: '{{name}} necesita pilas nuevas',
      level: 'Están al {{level}}. Cámbialas pronto para que la calefacción siga funcionando.',
      advice: 'Cámbialas pronto para que la calefacción siga funcionando.',
      device: '{{title}}: {{device}}',
    },
    labels: {
      noReading: 'Sin lectura',
      roomSensorSilent: 'Sensor sin señal',
      lowBattery: 'Pilas bajas',
      battery: 'Pilas',
      batteryLevel: 'Pilas {{level}}',
      batteryGood: 'Bien',
    },
  },
  settings: {
    preheat: {
      title: 'Precalentamiento',
      label: 'Caliente a tiempo',
      help: 'Empieza a calentar antes y aprende cuánto tarda esta habitación.',
    },
    windowPause: {
      title: 'Ventana abierta',
      label: 'Pausar la calefacción',
      help: 'Cuando un contacto, una válvula o una caída rápida de temperatura indica una ventana abierta.',
    },
    allOn: 'Activar en todas las habitaciones',
    allOff: 'Desactivar en todas las habitaciones',
    needsUpdate: 'Actualiza este termostato para usar esta función.',
  },
  offer: {
    title: '¿Quieres {{name}} caliente a tiempo?',
    message:
      'El precalentamiento empieza antes para que la habitación esté caliente al comenzar un tramo. Puedes cambiarlo en Ajustes.',
    accept: 'Activar',
  },
  preheating: 'Precalentando',
  preheatingFor: 'Precalentando para las {{time}}',
  warmBy: '{{temperature}} para las {{time}}',
  startedEarly: 'Empezó {{duration}} antes',
  expected: '{{temperature}} hacia las {{time}}',
  lateForDue: 'No llegará a tiempo: previsto hacia las {{time}}',
  lateForChange: 'No alcanzará {{temperature}} antes del próximo cambio',
  windowOpen: 'Ventana abierta',
  pausedUntil: 'En pausa hasta las {{time}}',
  pausedUntilClosed: 'En pausa hasta cerrar la ventana',
  heatNow: 'Calentar ya',
  heatNowIn: 'Calentar ya en {{name}}',
};
