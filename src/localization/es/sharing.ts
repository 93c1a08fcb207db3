import type { Catalog } from '../types';

export const sharing: Catalog<'es'>['sharing'] = {
  title: 'Compartir',
  members: 'Miembros',
  roles: {
    owner: 'Propietario',
    member: 'Miembro',
  },
  ownerOnly: 'Solo el propietario puede invitar o quitar a personas.',
  homeRemovedTitle: 'Esta casa ya no está disponible',
  homeRemovedMessage: 'Se ha eliminado o ya no se comparte contigo.',
  form: {
    title: 'Comparte esta casa',
    message:
      'Los miembros ven y controlan todos los termostatos. Solo tú puedes invitar o desvincular.',
    emailLabel: 'Correo electrónico',
    send: 'Enviar invitación',
    sent: 'Has invitado a {{email}}.',
  },
  invited: {
    title: 'Invitados',
    loadFailed: 'No se han podido cargar las invitaciones',
    expiresIn: {
      one: 'Caduca en {{count}} día',
      other: 'Caduca en {{count}} días',
    },
    expiresSoon: 'Caduca en menos de un día',
    expired: 'Caducada',
    declined: 'Rechazada',
    revoke: 'Anular',
    revokeLabel: 'Anular la invitación a {{email}}',
    revoked: 'Se ha anulado la invitación a {{email}}.',
    resend: 'Volver a invitar',
    dismiss: 'Quitar de la lista',
    mail: {
      sending: 'Enviando el correo…',
      delayed: 'Correo aún no enviado. Tepore lo sigue intentando.',
      refused: 'El correo fue rechazado. Revisa la dirección.',
    },
  },
  remove: {
    action: 'Quitar de la casa',
    title: '¿Quitar a {{member}}?',
    message: 'Ya no podrá ver ni controlar los termostatos de «{{home}}».',
    done: 'Has quitado a {{member}}.',
  },
  transfer: {
    action: 'Transferir propiedad',
    message:
      'Seguirás siendo miembro de «{{home}}». Solo el nuevo propietario podrá invitar, desvincular termostatos o devolverte la casa.',
    newOwner: 'Nuevo propietario',
    chooseOwner: 'Elige primero al nuevo propietario.',
    done: '«{{home}}» ahora es de {{member}}.',
  },
};
