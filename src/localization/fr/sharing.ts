import type { Catalog } from '../types';

export const sharing: Catalog<'fr'>['sharing'] = {
  title: 'Partage',
  members: 'Membres',
  roles: {
    owner: 'Propriétaire',
    member: 'Membre',
  },
  ownerOnly: 'Seul le propriétaire peut inviter ou retirer des membres.',
  homeRemovedTitle: 'Ce domicile n’est plus disponible',
  homeRemovedMessage: 'Il a été supprimé ou n’est plus partagé avec vous.',
  form: {
    title: 'Partager ce domicile',
    message:
      'Les membres voient et pilotent tous les thermostats. Inviter et dissocier vous sont réservés.',
    emailLabel: 'Adresse e-mail',
    send: 'Envoyer l’invitation',
    sent: 'Vous avez invité {{email}}.',
  },
  invited: {
    title: 'Invités',
    loadFailed: 'Impossible de charger les invitations',
    expiresIn: {
      one: 'Expire dans {{count}} jour',
      other: 'Expire dans {{count}} jours',
    },
    expiresSoon: 'Expire sous 24 h',
    expired: 'Expirée',
    declined: 'Refusée',
    revoke: 'Révoquer',
    revokeLabel: 'Révoquer l’invitation envoyée à {{email}}',
    revoked: 'L’invitation envoyée à {{email}} a été révoquée.',
    resend: 'Réinviter',
    dismiss: 'Retirer de la liste',
    mail: {
      sending: 'Envoi de l’e-mail…',
      delayed: 'E-mail pas encore envoyé. Tepore réessaie.',
      refused: 'L’e-mail a été refusé. Vérifiez l’adresse.',
    },
  },
  remove: {
    action: 'Retirer du domicile',
    title: 'Retirer {{member}} ?',
    message: 'Cette personne ne pourra plus voir ni piloter les thermostats de « {{home}} ».',
    done: 'Vous avez retiré {{member}}.',
  },
  transfer: {
    action: 'Transférer le domicile',
    message:
      'Vous restez membre de « {{home}} ». Seul le nouveau propriétaire pourra inviter, dissocier des thermostats ou vous rendre le domicile.',
    newOwner: 'Nouveau propriétaire',
    chooseOwner: 'Choisissez d’abord le nouveau propriétaire.',
    done: '« {{home}} » appartient désormais à {{member}}.',
  },
};
