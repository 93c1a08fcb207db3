import type { Catalog } from '../types';

export const update: Catalog<'it'>['update'] = {
  title: 'Aggiorna Tepore',
  message:
    'Questa versione è troppo vecchia per controllare il riscaldamento. Nel frattempo i termostati continuano a seguire le loro impostazioni.',
  openStore: 'Scarica l’aggiornamento',
  serverOlder:
    'Il tuo server Tepore ha una versione precedente e potrebbe non supportarlo. Chiedi a chi lo gestisce di aggiornarlo.',
  unknownMode: 'Questa stanza è in una modalità che questa versione non può mostrare.',
  unknownAlert: {
    title: '{{name}} richiede attenzione',
    message: 'Aggiorna Tepore per vedere questo avviso.',
  },
};
