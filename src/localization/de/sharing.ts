import type { Catalog } from '../types';

export const sharing: Catalog<'de'>['sharing'] = {
  title: 'Teilen',
  members: 'Mitglieder',
  roles: {
    owner: 'Eigentümer',
    member: 'Mitglied',
  },
  ownerOnly: 'Nur der Eigentümer kann Personen einladen oder entfernen.',
  homeRemovedTitle: 'Dieses Zuhause ist nicht mehr verfügbar',
  homeRemovedMessage: 'Es wurde gelöscht oder wird nicht mehr mit dir geteilt.',
  form: {
    title: 'Dieses Zuhause teilen',
    message:
      'Mitglieder können alle Thermostate sehen und steuern. Einladen und entkoppeln kannst nur du.',
    emailLabel: 'E-Mail-Adresse',
    send: 'Einladung senden',
    sent: '{{email}} ist eingeladen.',
  },
  invited: {
    title: 'Eingeladen',
    loadFailed: 'Die Einladungen wurden nicht geladen',
    expiresIn: {
      one: 'Gilt noch {{count}} Tag',
      other: 'Gilt noch {{count}} Tage',
    },
    expiresSoon: 'Läuft in unter 24 h ab',
    expired: 'Abgelaufen',
    declined: 'Abgelehnt',
    revoke: 'Widerrufen',
    revokeLabel: 'Einladung an {{email}} widerrufen',
    revoked: 'Die Einladung an {{email}} wurde widerrufen.',
    resend: 'Erneut einladen',
    dismiss: 'Aus Liste entfernen',
    mail: {
      sending: 'E-Mail wird gesendet…',
      delayed: 'E-Mail noch nicht gesendet. Tepore versucht es weiter.',
      refused: 'Die E-Mail wurde abgelehnt. Prüfe die Adresse.',
    },
  },
  remove: {
    action: 'Aus Zuhause entfernen',
    title: '{{member}} entfernen?',
    message: 'Die Person kann die Thermostate von „{{home}}“ dann nicht mehr sehen oder steuern.',
    done: '{{member}} wurde entfernt.',
  },
  transfer: {
    action: 'Zuhause übertragen',
    message:
      'Du bleibst Mitglied von „{{home}}“. Nur der neue Eigentümer kann Personen einladen, Thermostate entkoppeln oder dir das Zuhause zurückgeben.',
    newOwner: 'Neuer Eigentümer',
    chooseOwner: 'Wähle zuerst den neuen Eigentümer.',
    done: '„{{home}}“ gehört jetzt {{member}}.',
  },
};
