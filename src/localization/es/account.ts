import type { Catalog } from '../types';

export const account: Catalog<'es'>['account'] = {
  title: 'Cuenta',
  name: {
    add: 'Añade tu nombre',
    title: 'Tu nombre',
    explanation: 'Lo ven las personas con las que compartes una casa.',
    label: 'Nombre',
  },
  notifications: {
    title: 'Notificaciones',
    unavailable: 'No llegan a este teléfono',
    checkSettings: 'Permite las notificaciones en los ajustes del teléfono',
    kinds: {
      offline: 'Termostato sin conexión',
      backOnline: 'Termostato de nuevo en línea',
      frostRisk: 'Riesgo de helada',
      notWarming: 'La habitación no se calienta',
      sensorFault: 'Sensor averiado',
      lowBattery: 'Pilas bajas',
      windowOpen: 'Ventana abierta mucho tiempo',
      memberChanges: 'Otros cambian vacaciones o antihielo',
      geoAway: 'Salidas y llegadas',
      invite: 'Nuevas invitaciones',
    },
  },
  signOut: {
    action: 'Cerrar sesión',
    title: '¿Cerrar sesión?',
    confirm: 'Cerrar sesión aquí',
    message:
      'La calefacción sigue funcionando. Este teléfono dejará de recibir notificaciones y de contar para la geolocalización.',
  },
  deletion: {
    action: 'Eliminar cuenta',
    warningTitle: 'No se puede deshacer',
    warning:
      'Se borran tu nombre, tu correo y tus ajustes, y se cierra la sesión en todos los teléfonos.',
    sharedHomes: 'Casas que compartes',
    sharedHomeQuestion: '¿Qué quieres hacer con «{{home}}»?',
    transferTo: 'Transferir a {{member}}',
    transferEffect: 'Se conservan los programas y el historial.',
    deleteHome: 'Eliminarla para todos',
    deleteEffect:
      'Sus habitaciones se eliminan. Los termostatos de pared seguirán el programa predeterminado en cuanto tengan conexión.',
    deletedHomes: 'Se eliminan con tu cuenta',
    joinedHomes: 'Casas que abandonarás',
    leaveEffect: 'Los demás miembros la conservan.',
    confirmTitle: '¿Eliminar tu cuenta?',
    confirmMessage: 'La cuenta {{email}} se borrará para siempre.',
    confirm: 'Eliminar para siempre',
    done: 'Tu cuenta se ha eliminado.',
  },
};
