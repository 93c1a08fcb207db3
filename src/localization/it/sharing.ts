import type { Catalog } from '../types';

export const sharing: Catalog<'it'>['sharing'] = {
  title: 'Condivisione',
  members: 'Membri',
  roles: {
    owner: 'Proprietario',
    member: 'Membro',
  },
  ownerOnly: 'Solo il proprietario può invitare o rimuovere persone.',
  homeRemovedTitle: 'Questa casa non è più disponibile',
  homeRemovedMessage: 'È stata eliminata o non è più condivisa con te.',
  form: {
    title: 'Condividi questa casa',
    message: 'I membri vedono e comandano tutti i termostati. Solo tu puoi invitare o dissociare.',
    emailLabel: 'Indirizzo e-mail',
    send: 'Invia invito',
    sent: 'Hai invitato {{email}}.',
  },
  invited: {
    title: 'Invitati',
    loadFailed: 'Impossibile caricare gli inviti',
    expiresIn: {
      one: 'Scade tra {{count}} giorno',
      other: 'Scade tra {{count}} giorni',
    },
    expiresSoon: 'Scade entro un giorno',
    expired: 'Scaduto',
    declined: 'Rifiutato',
    revoke: 'Revoca',
    revokeLabel: 'Revoca l’invito a {{email}}',
    revoked: 'L’invito a {{email}} è stato revocato.',
    resend: 'Invita di nuovo',
    dismiss: 'Rimuovi dall’elenco',
    mail: {
      sending: 'Invio dell’e-mail…',
      delayed: 'E-mail non ancora inviata. Tepore continua a provare.',
      refused: 'L’e-mail è stata rifiutata. Controlla l’indirizzo.',
    },
  },
  remove: {
    action: 'Rimuovi dalla casa',
    title: 'Rimuovere {{member}}?',
    message: 'Non potrà più vedere né comandare i termostati di «{{home}}».',
    done: 'Hai rimosso {{member}}.',
  },
  transfer: {
    action: 'Trasferisci proprietà',
    message:
      'Resti membro di «{{home}}». Solo il nuovo proprietario potrà invitare persone, dissociare termostati o restituirti la casa.',
    newOwner: 'Nuovo proprietario',
    chooseOwner: 'Prima scegli il nuovo proprietario.',
    done: '«{{home}}» ora appartiene a {{member}}.',
  },
};
