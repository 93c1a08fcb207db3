import type { Catalog } from '../types';

export const server: Catalog<'es'>['server'] = {
  title: 'Servidor',
  useAnother: 'Usar otro servidor',
  current: 'Servidor: {{server}}',
  explanation:
    'Si tu hogar tiene su propio servidor Tepore, escribe su dirección. La encontrarás en el correo de invitación.',
  inUse: 'En uso',
  addressLabel: 'Dirección del servidor',
  submit: 'Usar este servidor',
  useDefault: 'Volver al servidor predeterminado',
  errors: {
    invalid: 'Escribe una dirección como heat.example.com.',
    notHttps: 'Tepore solo usa conexiones seguras. La dirección debe empezar por https://.',
    unreachable:
      '{{server}} no responde. Comprueba la dirección y tu conexión. El servidor también necesita un certificado HTTPS válido.',
    notTepore: '{{server}} responde, pero no es un servidor Tepore.',
    wrongPath: 'Tepore no está en {{server}}. Prueba la dirección sin su última parte.',
    failing: '{{server}} tiene un problema ahora mismo. Inténtalo más tarde.',
  },
  switch: {
    title: '¿Cambiar de servidor?',
    target: 'Servidor nuevo',
    message:
      'Cambia solo si confías en quien lo administra. Tu correo y los datos de tu casa se guardarán allí.',
    signOutEffect: 'Se cerrará aquí la sesión de este teléfono. La calefacción sigue funcionando.',
    confirm: 'Cambiar',
    signOutFailed:
      '{{server}} no pudo cerrar la sesión de este teléfono. Si cambias de todos modos, puede seguir enviando notificaciones y contarlo como en casa o fuera.',
    confirmAnyway: 'Cambiar de todos modos',
    invalidLinkTitle: 'Este enlace no funciona',
    invalidLinkMessage: 'No indica un servidor seguro (https). Pide una invitación nueva.',
  },
  noPush: {
    title: 'Los avisos llegan por correo',
    detail: 'Este servidor no puede enviar notificaciones a esta app.',
  },
};
