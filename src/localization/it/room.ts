import type { Catalog } from '../types';

export const room: Catalog<'it'>['room'] = {
  health: {
    noReading: {
      title: '{{name}} non rileva la temperatura',
      message:
        'Controlla il sensore e le sue batterie. Finché non riparte, la stanza può essere troppo fredda o troppo calda.',
    },
    roomSensorSilent: {
      title: 'Il sensore ambiente di {{name}} non risponde',
      message:
        'Per ora le valvole usano le proprie letture. Controlla batterie e segnale del sensore.',
    },
    lowBattery: {
      title: '{{name}} ha bisogno di batterie nuove',
      level:
        'Sono al {{level}}. Sostituiscile presto perché il riscaldamento continui a funzionare.',
      advice: 'Sostituiscile presto perché il riscaldamento continui a funzionare.',
      device: '{{title}}: {{device}}',
    },
    labels: {
      noReading: 'Nessuna lettura',
      roomSensorSilent: 'Sensore muto',
      lowBattery: 'Batteria scarica',
      battery: 'Batteria',
      batteryLevel: 'Batteria {{level}}',
      batteryGood: 'Buona',
    },
  },
  settings: {
    preheat: {
      title: 'Preriscaldamento',
      label: 'Calda in orario',
      help: 'Inizia a scaldare in anticipo e impara quanto serve a questa stanza.',
    },
    windowPause: {
      title: 'Finestra aperta',
      label: 'Sospendi il riscaldamento',
      help: 'Quando un contatto, una valvola o un rapido calo di temperatura indica una finestra aperta.',
    },
    allOn: 'Attiva in tutte le stanze',
    allOff: 'Disattiva in tutte le stanze',
    needsUpdate: 'Aggiorna questo termostato per usare questa funzione.',
  },
  offer: {
    title: 'Vuoi {{name}} al caldo in orario?',
    message:
      'Il preriscaldamento parte in anticipo, così la stanza è calda all’inizio della fascia. Puoi cambiarlo nelle Impostazioni.',
    accept: 'Attiva',
  },
  preheating: 'Preriscalda',
  preheatingFor: 'Preriscalda per le {{time}}',
  warmBy: '{{temperature}} entro le {{time}}',
  startedEarly: 'Avviato {{duration}} prima',
  expected: '{{temperature}} verso le {{time}}',
  lateForDue: 'Non farà in tempo: previsto verso le {{time}}',
  lateForChange: 'Non raggiungerà {{temperature}} prima del prossimo cambio',
  windowOpen: 'Finestra aperta',
  pausedUntil: 'In pausa fino alle {{time}}',
  pausedUntilClosed: 'In pausa finché la finestra è aperta',
  heatNow: 'Scalda ora',
  heatNowIn: 'Scalda ora in {{name}}',
};
