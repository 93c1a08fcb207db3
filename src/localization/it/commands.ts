import type { Catalog } from '../types';

export const commands: Catalog<'it'>['commands'] = {
  sending: 'Invio…',
  outcomes: {
    acked: '{{name}} ha confermato la modifica.',
    failed: 'Modifica non riuscita. {{name}} non ha risposto.',
    unknown: 'Esito sconosciuto. {{name}} potrebbe non aver ricevuto la modifica.',
    cancelled: 'La modifica per «{{name}}» è stata interrotta.',
    undelivered: 'Modifica non riuscita. Non ha raggiunto {{name}}.',
  },
  roomsFailed: 'Modifica non riuscita o non confermata per {{names}}.',
  blocks: {
    noConnection: 'I comandi non sono disponibili senza connessione.',
    offline: 'I comandi non sono disponibili finché il termostato è offline.',
    poweredOff: 'Accendi il termostato per regolare il riscaldamento.',
  },
  submittedAt: 'Invio: {{time}}.',
  resumeUnconfirmed:
    'Non confermato per {{names}}. Lì il riscaldamento potrebbe restare in eco finché il dispositivo non risponde.',
};
