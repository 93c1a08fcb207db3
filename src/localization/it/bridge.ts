import type { Catalog } from '../types';

export const bridge: Catalog<'it'>['bridge'] = {
  title: 'Bridge Zigbee',
  introTitle: 'Usa le valvole che hai',
  introMessage: 'Il bridge gira accanto a Zigbee2MQTT.',
  loadFailed: 'Impossibile caricare il bridge',
  add: {
    title: 'Aggiungi',
    room: 'Stanza',
    roomHint: 'Con le valvole trovate dal tuo bridge',
    thermostatHint: 'Con il codice sull’etichetta',
    bridgeHint: 'Per valvole, sensori e relè della caldaia',
    fromEmptyState: 'Ho valvole Zigbee',
  },
  none: {
    title: 'Nessun bridge Zigbee',
    message: 'Un bridge porta valvole, sensori e caldaia in questa casa.',
    action: 'Collega un bridge',
  },
  connect: {
    commandTitle: 'Esegui su quel computer',
    share: 'Condividi il comando',
    shareFailed: 'Condivisione non disponibile. Digita il comando.',
    waiting: 'In attesa del bridge…',
    codeLifetime: 'Il codice vale una volta, fino alle {{time}}.',
    expired: 'Il codice è scaduto.',
    newCode: 'Nuovo codice',
    accepted: 'Codice accettato. Avvio…',
    acceptedHint: 'Se il bridge non parte da solo, esegui il comando qui sopra.',
    connected: 'Bridge collegato',
    found: 'Ha trovato {{valves}}.',
    againTitle: 'Questa casa ha già un bridge',
    again: 'Fermalo prima di eseguire il comando. Stanze, programmi e storico restano.',
    otherHome: 'Usa un’altra casa',
  },
  install: {
    title: 'Come installare il bridge',
    before:
      'Serve un computer sempre acceso in casa, con Zigbee2MQTT 2.15 e Python 3.11 o successivi. Lì, in una copia del codice sorgente di Tepore, esegui:',
    after:
      'Poi esegui il comando con il tuo codice. Il file docs/first-room.md spiega come avviare il bridge all’accensione.',
  },
  faults: {
    offline: {
      title: 'Il bridge è offline',
      message:
        'Se è in funzione, continua a seguire il programma. Controlla che il suo computer sia acceso e connesso.',
    },
    zigbeeDown: {
      title: 'Zigbee2MQTT non risponde',
      message: 'Il bridge non raggiunge valvole e caldaia. Riavvia Zigbee2MQTT.',
    },
    boilerNotFollowing: {
      title: 'Controlla la caldaia',
      message:
        'Il suo relè non scatta come dovrebbe. Controlla l’alimentazione e il segnale Zigbee.',
    },
  },
  remove: {
    action: 'Rimuovi bridge',
    title: 'Rimuovere il bridge Zigbee?',
    rooms:
      'Elimina {{rooms}} per tutti in questa casa, con programmi e storico. Non si può annullare.',
    noRooms: 'Potrai ricollegarlo con un nuovo codice.',
    valves:
      'Le valvole delle stanze del bridge vanno a {{temperature}} e non seguono più alcun programma.',
    offline: 'Il bridge è offline, quindi continua a scaldare come prima finché non si ricollega.',
    done: 'Bridge rimosso.',
  },
};
