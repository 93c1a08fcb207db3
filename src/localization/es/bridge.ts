import type { Catalog } from '../types';

export const bridge: Catalog<'es'>['bridge'] = {
  title: 'Puente Zigbee',
  introTitle: 'Usa las válvulas que tienes',
  introMessage: 'El puente funciona junto a Zigbee2MQTT.',
  loadFailed: 'No se pudo cargar el puente',
  add: {
    title: 'Añadir',
    room: 'Habitación',
    roomHint: 'Con las válvulas que ha encontrado tu puente',
    thermostatHint: 'Con el código de su etiqueta',
    bridgeHint: 'Para válvulas, sensores y el relé de la caldera',
    fromEmptyState: 'Tengo válvulas Zigbee',
  },
  none: {
    title: 'Sin puente Zigbee',
    message: 'Un puente conecta válvulas, sensores y la caldera a esta casa.',
    action: 'Conectar un puente',
  },
  connect: {
    commandTitle: 'Ejecútalo en ese ordenador',
    share: 'Compartir el comando',
    shareFailed: 'No se puede compartir. Escribe el comando.',
    waiting: 'Esperando al puente…',
    codeLifetime: 'El código sirve una vez, hasta las {{time}}.',
    expired: 'El código ha caducado.',
    newCode: 'Nuevo código',
    accepted: 'Código aceptado. Iniciando…',
    acceptedHint: 'Si el puente no arranca solo, ejecuta el comando de arriba.',
    connected: 'Puente conectado',
    found: 'Ha encontrado {{valves}}.',
    againTitle: 'Esta casa ya tiene un puente',
    again:
      'Detenlo antes de ejecutar el comando. Se conservan habitaciones, programas e historial.',
    otherHome: 'Usar otra casa',
  },
  install: {
    title: 'Cómo instalar el puente',
    before:
      'Necesitas en casa un ordenador siempre encendido, con Zigbee2MQTT 2.15 y Python 3.11 o posteriores. Allí, en una copia del código fuente de Tepore, ejecuta:',
    after:
      'Después ejecuta el comando con tu código. El archivo docs/first-room.md explica el arranque automático.',
  },
  faults: {
    offline: {
      title: 'El puente está desconectado',
      message:
        'Si está en marcha, sigue el programa. Comprueba que su ordenador esté encendido y conectado.',
    },
    zigbeeDown: {
      title: 'Zigbee2MQTT no responde',
      message: 'El puente no llega a las válvulas ni a la caldera. Reinicia Zigbee2MQTT.',
    },
    boilerNotFollowing: {
      title: 'Revisa la caldera',
      message: 'Su relé no conmuta como debería. Revisa su alimentación y su señal Zigbee.',
    },
  },
  remove: {
    action: 'Quitar el puente',
    title: '¿Quitar el puente Zigbee?',
    rooms:
      'Se elimina {{rooms}} para todos en esta casa, con programas e historial. No se puede deshacer.',
    noRooms: 'Podrás volver a conectarlo con un código nuevo.',
    valves:
      'Las válvulas de las habitaciones del puente pasan a {{temperature}} y ya no siguen ningún programa.',
    offline: 'El puente está desconectado, así que calienta como antes hasta que se reconecte.',
    done: 'Se ha quitado el puente.',
  },
};
