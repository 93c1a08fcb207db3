import type { Catalog } from '../types';

export const program: Catalog<'it'>['program'] = {
  title: 'Programma',
  scenarios: {
    label: 'Fasce al giorno',
    option: {
      one: '{{count}} fascia',
      other: '{{count}} fasce',
    },
    reduceTitle: 'Passare a 4 fasce?',
    reduceMessage:
      'Ogni giorno mantiene le prime quattro fasce e la quarta dura fino a mezzanotte. Sul termostato non cambia nulla finché non salvi.',
    reduce: 'Tieni le prime quattro',
    before: 'Prima',
    after: 'Dopo',
    changedFrom: 'Resta a {{temperature}} dalle {{time}} a mezzanotte',
    unchanged: 'Il riscaldamento resta uguale in tutti i giorni.',
  },
  day: 'Giorno',
  editDay: 'Modifica {{day}}',
  timeline: 'Fasce orarie di {{day}}',
  dragHint: 'Trascina un punto per cambiare orario',
  band: {
    title: '{{day}}, fascia {{number}}',
    label: 'Fascia {{number}}: {{temperature}} dalle {{start}} alle {{end}}',
    temperature: 'Temperatura',
    start: 'Inizio',
    end: 'Fine',
    alwaysMidnight: 'Sempre a mezzanotte',
    limits:
      'Può andare dalle {{earliest}} alle {{latest}}. Per allargarla, sposta prima le fasce vicine.',
  },
  copy: {
    open: 'Copia {{day}}',
    title: 'Copia {{day}} su',
    presets: 'Gruppi di giorni',
    weekdays: 'Lun–ven',
    weekend: 'Weekend',
    allDays: 'Tutti',
    confirm: {
      one: 'Sovrascrivi {{count}} giorno',
      other: 'Sovrascrivi {{count}} giorni',
    },
    chooseDay: 'Scegli un giorno',
  },
  load: {
    open: 'Carica da un altro termostato',
    message: 'La sua settimana sostituisce quella mostrata qui. Non cambia nulla finché non salvi.',
    loaded: 'Programma di «{{name}}» caricato. Salva per usarlo.',
  },
  save: 'Salva programma',
  status: {
    saved: 'Questo è il programma sul termostato',
    confirmed: 'Salvato e confermato dal termostato',
    unsaved: 'Hai modifiche non salvate',
    saving: 'In attesa di conferma dal termostato…',
    failed: 'Non confermato. Le tue modifiche sono ancora qui.',
    unconfirmed: 'Il termostato potrebbe seguire un programma diverso',
  },
  conflict: {
    message:
      'Qualcuno ha cambiato il programma nel frattempo. Salvando sostituisci le sue modifiche.',
    discard: 'Scarta le mie',
  },
  startingWeek: {
    title: 'Settimana iniziale',
    kinds: {
      living: 'Soggiorno',
      kitchen: 'Cucina',
      bedroom: 'Camera',
      bathroom: 'Bagno',
      kids: 'Cameretta',
      office: 'Studio',
      guest: 'Ospiti',
    },
    copy: 'Copia…',
    copyFrom: 'Copia la settimana di',
    range: 'Da {{min}} a {{max}}. Puoi modificarla in seguito.',
    offerTitle: 'Una settimana per {{name}}',
    offerMessage: 'Scegli il tipo di stanza. Ogni settimana abbassa il riscaldamento di notte.',
    use: 'Usa questa settimana',
    choose: 'Scegli una settimana',
    saved: '{{name}} segue la nuova settimana',
  },
  copyToRooms: {
    open: 'Copia in altre stanze',
    message: 'L’intera settimana di {{name}} sostituisce quella di ogni stanza scelta.',
    savesDraft: 'Le tue modifiche vengono salvate anche in {{name}}.',
    replaced: 'La sua settimana viene sostituita',
    kept: 'Mantiene la sua settimana',
    identical: 'Ha già questa settimana',
    confirm: {
      one: 'Copia in {{count}} stanza',
      other: 'Copia in {{count}} stanze',
    },
    copied: 'Settimana copiata in {{names}}',
  },
};
