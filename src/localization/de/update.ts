import type { Catalog } from '../types';

export const update: Catalog<'de'>['update'] = {
  title: 'Tepore aktualisieren',
  message:
    'Diese Version ist zu alt, um die Heizung zu steuern. Deine Thermostate folgen solange weiter ihren Einstellungen.',
  openStore: 'Update laden',
  serverOlder:
    'Dein Tepore-Server hat eine ältere Version und unterstützt das womöglich nicht. Wer ihn betreibt, sollte ihn aktualisieren.',
  unknownMode: 'Dieser Raum ist in einem Modus, den diese Version nicht anzeigen kann.',
  unknownAlert: {
    title: '{{name}} braucht Aufmerksamkeit',
    message: 'Aktualisiere Tepore, um diese Warnung zu sehen.',
  },
};
