import type { Catalog } from '../types';

export const account: Catalog<'de'>['account'] = {
  title: 'Konto',
  name: {
    add: 'Namen hinzufügen',
    title: 'Dein Name',
    explanation: 'Ihn sehen alle, mit denen du ein Zuhause teilst.',
    label: 'Name',
  },
  notifications: {
    title: 'Mitteilungen',
    unavailable: 'Kommen auf diesem Handy nicht an',
    checkSettings: 'Erlaube Mitteilungen in den Handy-Einstellungen',
    kinds: {
      offline: 'Thermostat offline',
      backOnline: 'Thermostat wieder online',
      frostRisk: 'Frostgefahr',
      notWarming: 'Raum wird nicht warm',
      sensorFault: 'Sensor ausgefallen',
      lowBattery: 'Batterie schwach',
      windowOpen: 'Fenster offen gelassen',
      memberChanges: 'Andere ändern Urlaub oder Frostschutz',
      geoAway: 'Gehen und Kommen',
      invite: 'Neue Einladungen',
    },
  },
  signOut: {
    action: 'Abmelden',
    title: 'Abmelden?',
    confirm: 'Auf diesem Handy abmelden',
    message:
      'Deine Heizung läuft weiter. Dieses Handy erhält keine Mitteilungen mehr und zählt nicht mehr fürs Geofencing.',
  },
  deletion: {
    action: 'Konto löschen',
    warningTitle: 'Das lässt sich nicht rückgängig machen',
    warning:
      'Dein Name, deine E-Mail-Adresse und deine Einstellungen werden gelöscht und alle Handys abgemeldet.',
    sharedHomes: 'Von dir geteilt',
    sharedHomeQuestion: 'Was soll mit „{{home}}“ geschehen?',
    transferTo: 'An {{member}} übertragen',
    transferEffect: 'Programme und Verlauf bleiben erhalten.',
    deleteHome: 'Für alle löschen',
    deleteEffect:
      'Die Räume werden gelöscht. Wandthermostate folgen dem Standardprogramm, sobald sie verbunden sind.',
    deletedHomes: 'Wird mit deinem Konto gelöscht',
    joinedHomes: 'Hier trittst du aus',
    leaveEffect: 'Die anderen Mitglieder behalten es.',
    confirmTitle: 'Dein Konto löschen?',
    confirmMessage: 'Das Konto {{email}} wird endgültig gelöscht.',
    confirm: 'Endgültig löschen',
    done: 'Dein Konto wurde gelöscht.',
  },
};
