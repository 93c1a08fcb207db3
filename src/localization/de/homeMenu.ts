import type { Catalog } from '../types';

export const homeMenu: Catalog<'de'>['homeMenu'] = {
  open: 'Optionen für {{home}}',
  ownedBy: 'Von {{owner}} mit dir geteilt',
  memberCount: {
    one: '{{count}} Mitglied',
    other: '{{count}} Mitglieder',
  },
  rename: 'Zuhause umbenennen',
  nameLabel: 'Name des Zuhauses',
  timeZone: {
    title: 'Zur Zeitzone {{zone}} wechseln?',
    message:
      'Alle Programme in diesem Zuhause folgen dann der Ortszeit {{zone}}. Dort ist es {{time}}.',
    confirm: 'Zeitzone ändern',
  },
  leave: {
    action: 'Austreten',
    title: 'Aus „{{home}}“ austreten?',
    message:
      'Du kannst die Thermostate dann nicht mehr sehen oder steuern. Zurück geht es nur mit einer neuen Einladung.',
    done: 'Du bist aus „{{home}}“ ausgetreten.',
  },
  delete: {
    action: 'Zuhause löschen',
    title: '„{{home}}“ löschen?',
    message:
      'Alle Mitglieder verlieren dieses Zuhause. Alle Räume verlieren Programm und Verlauf. Wandthermostate werden entkoppelt und folgen dem Standardprogramm. Das lässt sich nicht rückgängig machen.',
    done: '„{{home}}“ wurde gelöscht.',
    offlineNote:
      'Ein Thermostat, das offline ist, behält seine Einstellungen, bis es wieder verbunden ist.',
  },
};
