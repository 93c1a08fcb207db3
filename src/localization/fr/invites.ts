import type { Catalog } from '../types';

export const invites: Catalog<'fr'>['invites'] = {
  title: 'Invitations',
  buttonLabel: {
    one: 'Invitations, {{count}} en attente',
    other: 'Invitations, {{count}} en attente',
  },
  emptyTitle: 'Aucune invitation',
  emptyMessage: 'Pour rejoindre un domicile, demandez à son propriétaire d’inviter {{email}}.',
  loadFailed: 'Impossible de charger vos invitations',
  badge: 'Invitation',
  invitedBy: '{{owner}} vous invite à piloter le chauffage.',
  namedOwner: '{{name}} ({{email}})',
  accept: 'Accepter',
  acceptLabel: 'Accepter l’invitation pour {{home}}',
  accepted: 'Vous avez rejoint « {{home}} ».',
  decline: 'Refuser',
  declineLabel: 'Refuser l’invitation pour {{home}}',
  declined: 'Vous avez refusé l’invitation pour « {{home}} ».',
};
