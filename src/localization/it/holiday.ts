import type { Catalog } from '../types';

export const holiday: Catalog<'it'>['holiday'] = {
  title: 'Vacanza',
  summary: {
    active: 'In corso',
    scheduled: 'Prevista',
    unplannedTitle: 'In partenza?',
    unplannedMessage: 'Abbassa il riscaldamento mentre sei in viaggio. Riparte da solo.',
    daysLeft: {
      one: 'Manca {{count}} giorno',
      other: 'Mancano {{count}} giorni',
    },
    timeLeft: 'Ancora {{duration}}',
    startsInDays: {
      one: 'Inizia tra {{count}} giorno',
      other: 'Inizia tra {{count}} giorni',
    },
    startsInTime: 'Inizia tra {{duration}}',
    resumes: 'La modalità {{mode}} riprende {{day}} alle {{time}}.',
    poweredOff:
      'Finché il termostato è spento, la vacanza non protegge dal gelo e il riscaldamento non riparte.',
  },
  starts: 'Inizio',
  ends: 'Fine',
  startsNow: 'La vacanza inizia appena la salvi.',
  endBeforeStart: 'La fine deve essere dopo l’inizio.',
  endInPast: 'La fine deve essere nel futuro.',
  action: 'Mentre sei via',
  antifreeze: 'Antigelo',
  antifreezeTemperature: 'Temperatura antigelo',
  antifreezeRange: 'da {{minimum}} a {{maximum}}',
  lowestSetpoint: 'Il minimo per questo termostato',
  noFrostProtection: 'A riscaldamento spento non c’è protezione antigelo e i tubi possono gelare.',
  unchanged: 'Questa vacanza è già salvata.',
  offTitle: 'Spegnere il riscaldamento?',
  confirmOff: 'Salva senza antigelo',
  cancel: 'Annulla vacanza',
  cancelTitle: 'Annullare la vacanza?',
  cancelMessage: '{{names}}: il riscaldamento tornerà a funzionare come al solito.',
  confirmCancel: 'Sì, annullala',
  keep: 'Mantieni vacanza',
  saved: 'Vacanza salvata',
  keepsHoliday: 'Mantiene la sua vacanza',
  replacesHoliday: 'Sostituisce la sua vacanza',
  replace: {
    title: 'Sostituire la vacanza?',
    message: 'Sostituisce «{{holiday}}» in {{names}}.',
    resumesHeating:
      'Il riscaldamento in {{names}} si riaccende ora, fino all’inizio della nuova vacanza.',
    confirm: 'Sostituisci la vacanza',
  },
  offMessage: 'Non ci sarà protezione antigelo in {{names}} e i tubi possono gelare.',
};
