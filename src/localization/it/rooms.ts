import type { Catalog } from '../types';

export const rooms: Catalog<'it'>['rooms'] = {
  newTitle: 'Nuova stanza',
  add: 'Aggiungi stanza',
  addFirst: 'Aggiungi la prima stanza',
  added: 'Stanza aggiunta: {{name}}.',
  edit: 'Cambia dispositivi',
  editHint:
    'Programma e storico restano. Una valvola che togli va a {{temperature}} e non viene più regolata.',
  saved: 'Dispositivi di {{name}} salvati.',
  missing: 'Questa stanza non c’è più',
  radiators: 'Radiatori',
  noValves: 'Nessuna valvola libera. Abbinane una in Zigbee2MQTT e comparirà qui.',
  valveRequired: 'Scegli almeno una valvola.',
  tooManyDevices: 'Scegline al massimo {{limit}}.',
  sensors: 'Sensori, facoltativi',
  temperature: 'Temperatura',
  temperatureHint:
    'Con un sensore arriva in temperatura la stanza, non solo l’aria vicino al radiatore.',
  window: 'Finestra',
  windowHint: 'Il riscaldamento va in pausa finché una di queste è aperta.',
  none: 'Nessuno',
  noneFound: 'Nessuno trovato',
  remove: {
    action: 'Rimuovi stanza',
    title: 'Rimuovere {{name}}?',
    message:
      'Programma settimanale, vacanza, storico e attività vengono eliminati per tutti in questa casa. Le valvole vanno a {{temperature}}, poi non seguono alcun programma e non accendono più la caldaia. Puoi aggiungerle a un’altra stanza.',
    confirm: 'Rimuovi ed elimina',
    done: 'Stanza rimossa: {{name}}.',
  },
};
