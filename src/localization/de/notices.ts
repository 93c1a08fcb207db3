import type { Catalog } from '../types';

export const notices: Catalog<'de'>['notices'] = {
  dismiss: 'Verstanden',
  titles: {
    membershipRemoved: 'Du wurdest aus {{home}} entfernt',
    homeDeleted: '{{home}} wurde gelöscht',
    ownershipReceived: '{{home}} gehört jetzt dir',
    ecoEnded: 'Eco in {{home}} beendet',
  },
  messages: {
    membershipRemoved: 'Die Thermostate werden nicht mehr mit dir geteilt.',
    homeDeleted:
      'Die Wandthermostate wurden entkoppelt und folgen dem Standardprogramm, sobald sie verbunden sind.',
    ownershipReceived:
      'Du kannst Personen einladen, Thermostate koppeln und den Standort festlegen.',
    participationEnded:
      'Ein Handy nimmt nicht mehr teil ({{member}}). Das Programm läuft, bis wieder alle das Haus verlassen.',
    locationOff:
      'Auf einem Handy wurde der Standort ausgeschaltet ({{member}}). Das Programm läuft, bis wieder alle das Haus verlassen.',
    presenceExpired:
      'Ein Handy hat sich 48 Stunden nicht gemeldet ({{member}}). Das Programm läuft, bis wieder alle das Haus verlassen.',
  },
};
