import type { Catalog } from '../types';

export const notices: Catalog<'it'>['notices'] = {
  dismiss: 'Ho capito',
  titles: {
    membershipRemoved: 'Non fai più parte di {{home}}',
    homeDeleted: 'La casa {{home}} è stata eliminata',
    ownershipReceived: 'Ora {{home}} è tua',
    ecoEnded: 'Eco terminato in {{home}}',
  },
  messages: {
    membershipRemoved: 'Il proprietario non condivide più i termostati con te.',
    homeDeleted:
      'L’ha eliminata il proprietario. I termostati a parete seguono il programma predefinito appena sono connessi.',
    ownershipReceived: 'Puoi invitare persone, abbinare termostati e impostarne la posizione.',
    participationEnded:
      'Un telefono non partecipa più ({{member}}). Il programma continua finché non escono di nuovo tutti.',
    locationOff:
      'Su un telefono è stata disattivata la posizione ({{member}}). Il programma continua finché non escono di nuovo tutti.',
    presenceExpired:
      'Un telefono non si è aggiornato per 48 ore ({{member}}). Il programma continua finché non escono di nuovo tutti.',
  },
};
