import type { Catalog } from '../types';

export const homeMenu: Catalog<'it'>['homeMenu'] = {
  open: 'Opzioni per {{home}}',
  ownedBy: 'Condivisa con te da {{owner}}',
  memberCount: {
    one: '{{count}} membro',
    other: '{{count}} membri',
  },
  rename: 'Rinomina casa',
  nameLabel: 'Nome della casa',
  timeZone: {
    title: 'Passare al fuso di {{zone}}?',
    message:
      'Tutti i programmi di questa casa seguiranno l’ora di {{zone}}, dove sono le {{time}}.',
    confirm: 'Cambia fuso orario',
  },
  leave: {
    action: 'Abbandona casa',
    title: 'Abbandonare «{{home}}»?',
    message:
      'Non potrai più vedere né comandare i suoi termostati. Per tornare ti servirà un nuovo invito.',
    done: 'Hai abbandonato «{{home}}».',
  },
  delete: {
    action: 'Elimina casa',
    title: 'Eliminare «{{home}}»?',
    message:
      'Tutti i membri perdono questa casa. Ogni stanza perde programma e storico. I termostati a parete vengono dissociati e seguiranno il programma predefinito. L’operazione è irreversibile.',
    done: 'Hai eliminato «{{home}}».',
    offlineNote: 'Un termostato offline mantiene le sue impostazioni finché non si ricollega.',
  },
};
