import type { Catalog } from '../types';

export const devices: Catalog<'es'>['devices'] = {
  title: 'Dispositivos',
  rooms: 'Habitaciones',
  unassigned: 'Aún sin habitación',
  addToRoom: 'Añadir {{name}} a una habitación',
  addToNamedRoom: 'Añadir a {{name}}',
  ownerOnly: 'Solo el propietario puede cambiar las habitaciones, la caldera y el puente.',
  valveCount: {
    one: '{{count}} válvula',
    other: '{{count}} válvulas',
  },
  sensor: 'sensor',
  window: 'ventana',
  state: {
    battery: 'pila {{percent}}',
    batteryLow: 'pila baja',
    unreachable: 'no responde',
    open: 'abierta',
    closed: 'cerrada',
    on: 'encendido',
    off: 'apagado',
  },
  boiler: {
    on: 'Caldera encendida',
    off: 'Caldera apagada',
    unknown: 'Sin datos de la caldera',
    none: 'Sin relé de caldera',
    noneHint: 'Con uno, Tepore enciende la caldera cuando una habitación lo necesita.',
    relay: 'Controlada por «{{name}}»',
    forRooms: 'Para {{rooms}}, desde las {{time}}',
    startsSoon: 'Se encenderá para {{rooms}}',
  },
  relay: {
    title: 'Relé de la caldera',
    hint: 'Elige el relé conectado a la caldera.',
    noneFound: 'No hay ningún relé. Vincula uno en Zigbee2MQTT y aparecerá aquí.',
    confirmTitle: '¿«{{name}}» controla la caldera?',
    confirmMessage:
      'Tepore lo encenderá cuando una habitación necesite calor, también de noche o sin nadie en casa, y si no lo mantendrá apagado. Asegúrate de que no alimenta nada más.',
    confirm: 'Sí, es el de la caldera',
    replaceNote: 'Antes se apaga el relé actual.',
    remove: 'Quitar el relé',
    removeTitle: '¿Dejar de controlar la caldera?',
    removeMessage:
      'El relé de la caldera se apaga. Si nada más la enciende, los radiadores quedan fríos y no hay protección antihielo.',
  },
  bridge: {
    title: 'Puente',
    connected: {
      one: 'Conectado · {{count}} dispositivo',
      other: 'Conectado · {{count}} dispositivos',
    },
    lastSeen: 'Desconectado · visto {{time}}',
    unconfirmed: 'Aún no ha confirmado el último cambio',
    reconnect: 'Volver a conectar',
    reconnectHint: 'Para un ordenador nuevo o una configuración perdida',
  },
  childLock: {
    title: 'Bloqueo infantil',
    label: 'Bloqueo infantil de {{name}}',
    hint: 'Bloquea la rueda de la válvula',
    pending: 'Esperando a la válvula…',
  },
  notices: {
    silentTitle: 'Sin respuesta en {{name}}',
    silent: 'Revisa las pilas y la señal de {{devices}}.',
  },
};
