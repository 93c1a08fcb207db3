import type { Catalog } from '../types';

export const thermostat: Catalog<'it'>['thermostat'] = {
  title: 'Termostato',
  modes: {
    auto: 'Auto',
    tempManual: 'A tempo',
    permManual: 'Fissa',
    holiday: 'Vacanza',
    geoAway: 'Fuori casa',
    unknown: 'Altra modalità',
  },
  heating: 'Scalda',
  online: 'Online',
  offline: 'Offline',
  noReading: 'Nessuna lettura',
  faults: {
    notFollowing:
      'Il dispositivo non segue la temperatura impostata. Controlla le batterie e che sia montato bene.',
    unreachable: 'Il dispositivo non risponde. Controlla batterie e segnale.',
    wrongClock:
      'L’ora del dispositivo è sbagliata: il riscaldamento potrebbe non corrispondere a ciò che vedi qui. Controlla la sua connessione a internet.',
    unknown: 'Il dispositivo segnala un problema. Aggiorna Tepore per sapere quale.',
  },
  offlineTitle: 'Termostato offline',
  offlineMessage: 'Ultimo contatto {{time}}. Controlla alimentazione e Wi-Fi.',
  removedTitle: 'Questo termostato non c’è più',
  removedMessage: 'È stato dissociato, oppure la sua casa non è più condivisa con te.',
  backToHomes: 'Torna alle case',
  unconfirmed: {
    title: 'Impostazioni non confermate',
    message: 'Il termostato potrebbe usare impostazioni diverse da quelle mostrate qui.',
  },
};
