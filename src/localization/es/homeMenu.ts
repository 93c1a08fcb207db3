import type { Catalog } from '../types';

export const homeMenu: Catalog<'es'>['homeMenu'] = {
  open: 'Opciones de {{home}}',
  ownedBy: '{{owner}} la comparte contigo',
  memberCount: {
    one: '{{count}} miembro',
    other: '{{count}} miembros',
  },
  rename: 'Cambiar nombre',
  nameLabel: 'Nombre de la casa',
  timeZone: {
    title: '¿Cambiar a la hora de {{zone}}?',
    message:
      'Todos los programas de esta casa seguirán la hora de {{zone}}, donde son las {{time}}.',
    confirm: 'Cambiar zona horaria',
  },
  leave: {
    action: 'Abandonar casa',
    title: '¿Abandonar «{{home}}»?',
    message:
      'Ya no podrás ver ni controlar sus termostatos. Para volver necesitarás otra invitación.',
    done: 'Has abandonado «{{home}}».',
  },
  delete: {
    action: 'Eliminar casa',
    title: '¿Eliminar «{{home}}»?',
    message:
      'Todos los miembros pierden esta casa. Cada habitación pierde su programa y su historial. Los termostatos de pared se desvinculan y seguirán el programa predeterminado. No se puede deshacer.',
    done: 'Se ha eliminado «{{home}}».',
    offlineNote: 'Un termostato sin conexión conserva sus ajustes hasta que se reconecte.',
  },
};
