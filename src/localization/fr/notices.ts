import type { Catalog } from '../types';

export const notices: Catalog<'fr'>['notices'] = {
  dismiss: 'Compris',
  titles: {
    membershipRemoved: 'Vous ne faites plus partie de {{home}}',
    homeDeleted: 'Le domicile {{home}} a été supprimé',
    ownershipReceived: 'Vous êtes propriétaire de {{home}}',
    ecoEnded: 'Fin du mode Éco pour {{home}}',
  },
  messages: {
    membershipRemoved: 'Le propriétaire ne partage plus ses thermostats avec vous.',
    homeDeleted:
      'Le propriétaire l’a supprimé. Ses thermostats muraux suivent le programme par défaut dès qu’ils sont connectés.',
    ownershipReceived:
      'Vous pouvez inviter des personnes, associer des thermostats et définir son emplacement.',
    participationEnded:
      'Un téléphone ne participe plus ({{member}}). Le programme s’applique jusqu’au prochain départ de tous.',
    locationOff:
      'La localisation a été désactivée sur un téléphone ({{member}}). Le programme s’applique jusqu’au prochain départ de tous.',
    presenceExpired:
      'Un téléphone n’a rien signalé pendant 48 heures ({{member}}). Le programme s’applique jusqu’au prochain départ de tous.',
  },
};
