import type { Catalog } from '../types';

export const settings: Catalog<'it'>['settings'] = {
  title: 'Impostazioni',
  name: {
    label: 'Nome',
    save: 'Salva nome',
    saved: 'Nome salvato',
  },
  offset: {
    title: 'Correzione temperatura',
    preview: 'Sensore {{raw}} · mostrata {{corrected}}',
    noReading: 'Ancora nessuna lettura dal sensore',
  },
  eco: {
    title: 'Temperatura Eco',
    caption: 'quando sono tutti fuori',
    adjusted: 'Questo termostato non può essere impostato a {{chosen}}, quindi usa {{applied}}.',
  },
  device: {
    title: 'Dispositivo',
    serial: 'Numero di serie',
    firmware: 'Firmware',
    unknownFirmware: 'Non comunicato',
  },
  unpair: {
    action: 'Dissocia termostato',
    title: 'Dissociare «{{name}}»?',
    message:
      'Programma settimanale, vacanza, storico e attività vengono eliminati per tutti in questa casa. Il termostato seguirà il programma predefinito e potrà essere riabbinato con il suo codice.',
    confirm: 'Dissocia ed elimina',
    done: 'Termostato «{{name}}» dissociato.',
    offlineMessage:
      'Programma settimanale, vacanza, storico e attività vengono eliminati per tutti in questa casa. È offline, quindi per ora mantiene le sue impostazioni. Quando si ricollega, seguirà il programma predefinito e potrà essere riabbinato con il suo codice.',
  },
};
