import type { Catalog } from '../types';

export const account: Catalog<'it'>['account'] = {
  title: 'Account',
  name: {
    add: 'Aggiungi il tuo nome',
    title: 'Il tuo nome',
    explanation: 'Lo vede chi condivide una casa con te.',
    label: 'Nome',
  },
  notifications: {
    title: 'Notifiche',
    unavailable: 'Non arrivano su questo telefono',
    checkSettings: 'Consenti le notifiche nelle impostazioni del telefono',
    kinds: {
      offline: 'Termostato offline',
      backOnline: 'Termostato di nuovo online',
      frostRisk: 'Rischio di gelo',
      notWarming: 'La stanza non si scalda',
      sensorFault: 'Sensore guasto',
      lowBattery: 'Batteria scarica',
      windowOpen: 'Finestra rimasta aperta',
      memberChanges: 'Altri cambiano vacanza o antigelo',
      geoAway: 'Uscite e rientri',
      invite: 'Nuovi inviti',
    },
  },
  signOut: {
    action: 'Esci',
    title: 'Vuoi uscire?',
    confirm: 'Esci su questo telefono',
    message:
      'Il riscaldamento continua a funzionare. Questo telefono non riceverà più notifiche e non conterà per la geolocalizzazione.',
  },
  deletion: {
    action: 'Elimina account',
    warningTitle: 'L’operazione è irreversibile',
    warning:
      'Nome, indirizzo e-mail e impostazioni vengono cancellati e tutti i telefoni disconnessi.',
    sharedHomes: 'Case che condividi',
    sharedHomeQuestion: 'Cosa vuoi fare con «{{home}}»?',
    transferTo: 'Trasferisci a {{member}}',
    transferEffect: 'Programmi e storico vengono conservati.',
    deleteHome: 'Eliminala per tutti',
    deleteEffect:
      'Le stanze vengono eliminate. I termostati a parete seguiranno il programma predefinito appena sono connessi.',
    deletedHomes: 'Eliminate con l’account',
    joinedHomes: 'Case che abbandonerai',
    leaveEffect: 'Resta agli altri membri.',
    confirmTitle: 'Eliminare l’account?',
    confirmMessage: 'L’account {{email}} sarà cancellato per sempre.',
    confirm: 'Elimina per sempre',
    done: 'Il tuo account è stato eliminato.',
  },
};
