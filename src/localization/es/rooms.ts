import type { Catalog } from '../types';

export const rooms: Catalog<'es'>['rooms'] = {
  newTitle: 'Nueva habitación',
  add: 'Añadir habitación',
  addFirst: 'Añade tu primera habitación',
  added: 'Se ha añadido {{name}}.',
  edit: 'Cambiar dispositivos',
  editHint:
    'Se conservan el programa y el historial. Una válvula que quites pasa a {{temperature}} y deja de controlarse.',
  saved: 'Dispositivos de {{name}} guardados.',
  missing: 'Esta habitación ya no existe',
  radiators: 'Radiadores',
  noValves: 'No hay válvulas libres. Vincula una en Zigbee2MQTT y aparecerá aquí.',
  valveRequired: 'Elige al menos una válvula.',
  tooManyDevices: 'Elige {{limit}} como máximo.',
  sensors: 'Sensores, opcionales',
  temperature: 'Temperatura',
  temperatureHint:
    'Con un sensor, alcanza el objetivo la habitación, no solo el aire junto al radiador.',
  window: 'Ventana',
  windowHint: 'La calefacción se pausa mientras alguna esté abierta.',
  none: 'Ninguno',
  noneFound: 'No hay ninguno',
  remove: {
    action: 'Quitar habitación',
    title: '¿Quitar {{name}}?',
    message:
      'Su programa semanal, vacaciones, historial y actividad se eliminan para todos en esta casa. Sus válvulas pasan a {{temperature}}, no siguen ningún programa y ya no encienden la caldera. Puedes añadirlas a otra habitación.',
    confirm: 'Quitar y eliminar',
    done: 'Se ha quitado {{name}}.',
  },
};
