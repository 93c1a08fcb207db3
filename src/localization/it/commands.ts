import type { Catalog } from '../types';

export const commands: Catalog<'it'>['commands'] = {
  sending: 'Invio…',
  outcomes: {
    acked: '{{name}} ha confermato la modifica.',
    failed: 'Modifica non riuscita. {{name}} non ha risposto.',
    unknown: 'Esito sconosciuto. {{name}} potrebbe non aver ricevuto la modifica.',
    cancelled: 'La modifica per «{{name}}» è stata interrotta.',
  },
  blocks: {
    noConnection: 'I comandi non sono disponibili senza connessione.',
    offline: 'I comandi non sono disponibili finché il termostato è offline.',
    poweredOff: 'Accendi il termostato per regolare il riscaldamento.',
  },
};
