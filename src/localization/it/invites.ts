import type { Catalog } from '../types';

export const invites: Catalog<'it'>['invites'] = {
  title: 'Inviti',
  buttonLabel: {
    one: 'Inviti, {{count}} in sospeso',
    other: 'Inviti, {{count}} in sospeso',
  },
  emptyTitle: 'Nessun invito',
  emptyMessage: 'Per unirti a una casa, chiedi al proprietario di invitare {{email}}.',
  loadFailed: 'Impossibile caricare i tuoi inviti',
  badge: 'Invito',
  invitedBy: '{{owner}} ti invita a gestire il riscaldamento.',
  namedOwner: '{{name}} ({{email}})',
  accept: 'Accetta',
  acceptLabel: 'Accetta l’invito per {{home}}',
  accepted: 'Ora fai parte di «{{home}}».',
  decline: 'Rifiuta',
  declineLabel: 'Rifiuta l’invito per {{home}}',
  declined: 'Hai rifiutato l’invito per «{{home}}».',
};
