import type { Catalog } from '../types';

export const invites: Catalog<'es'>['invites'] = {
  title: 'Invitaciones',
  buttonLabel: {
    one: 'Invitaciones, {{count}} pendiente',
    other: 'Invitaciones, {{count}} pendientes',
  },
  emptyTitle: 'No hay invitaciones',
  emptyMessage: 'Para unirte a una casa, pide a su propietario que invite a {{email}}.',
  loadFailed: 'No se han podido cargar tus invitaciones',
  badge: 'Invitación',
  invitedBy: '{{owner}} te invita a controlar la calefacción.',
  namedOwner: '{{name}} ({{email}})',
  accept: 'Aceptar',
  acceptLabel: 'Aceptar la invitación a {{home}}',
  accepted: 'Te has unido a «{{home}}».',
  decline: 'Rechazar',
  declineLabel: 'Rechazar la invitación a {{home}}',
  declined: 'Has rechazado la invitación a «{{home}}».',
};
