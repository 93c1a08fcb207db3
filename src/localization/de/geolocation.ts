import type { Catalog } from '../types';

export const geolocation: Catalog<'de'>['geolocation'] = {
  title: 'Geofencing',
  explainer: {
    title: 'Spare Energie, wenn alle unterwegs sind',
    ecoTitle: 'Senkt nach 10 Minuten ab',
    ecoDetail: 'und heizt wieder, wenn jemand kommt',
    privacyTitle: 'Dein Standort bleibt auf diesem Handy',
    privacyDetail: 'Gesendet wird nur „zu Hause“ oder „abwesend“',
    permissionTitle: 'Wähle bei der Abfrage „Immer“',
    permissionTitleAndroid: 'Wähle bei der Abfrage „Immer zulassen“',
    permissionDetail: 'damit es auch bei geschlossener App klappt',
  },
  noHome: {
    title: 'Noch kein Zuhause',
    message:
      'Füge ein Thermostat hinzu, dann kann Tepore die Temperatur senken, wenn alle unterwegs sind.',
  },
  status: {
    notSetUp: 'Nicht eingerichtet',
    notSetUpOwner: 'Lege zuerst den Standort fest.',
    notSetUpMember: 'Der Eigentümer hat den Standort noch nicht festgelegt.',
    turnedOff: 'Ausgeschaltet',
    turnedOffDetail: 'Die Heizung folgt ihrem Programm, egal wo du bist.',
    inactive: 'Inaktiv',
    inactiveDetail: 'Noch nimmt kein Handy teil.',
    waiting: 'Warten auf ein Handy',
    waitingDetail: 'Eco startet erst, wenn sich jedes Handy gemeldet hat.',
    homeDetail: 'Eco startet 10 min, nachdem alle weg sind.',
    countdownDetail: 'Eco startet in {{duration}}, um {{time}}.',
    startingDetail: 'Eco startet jetzt.',
    ecoDetail: 'Eco seit {{time}} für Räume im Auto-Modus.',
    resumedDetail: 'Das Programm läuft, bis das nächste Mal alle gehen.',
  },
  presence: {
    home: 'Zu Hause',
    away: 'Abwesend',
    unknown: 'Unbekannt',
    notCounted: 'Zählt nicht',
    reported: 'seit {{time}} · Stand: {{relativeTime}}',
    notReported: 'Noch keine Meldung',
  },
  participation: {
    label: 'Mein Gerät nimmt teil',
    otherPhone: 'Dein anderes Handy nimmt teil. Schalte ein, um stattdessen dieses zu nutzen.',
    moveTitle: 'Stattdessen dieses Handy verwenden?',
    moveMessage:
      'Dein anderes Handy nimmt in {{home}} teil und zählt dann nicht mehr. Wähle das Handy, das du immer dabeihast.',
    moveConfirm: 'Dieses Handy verwenden',
    moveCancel: 'Anderes Handy behalten',
  },
  homeSwitch: {
    label: 'Geofencing für dieses Zuhause',
    detail: 'Gilt für alle Mitglieder',
    needsLocation: 'Lege zuerst den Standort des Zuhauses fest.',
  },
  area: {
    mapLabel: 'Karte mit Markierung und Radius des Zuhauses',
    radius: 'Radius',
    useMyPosition: 'Mein Standort',
    coordinates: 'Koordinaten',
    ownerOnly: 'Nur der Eigentümer kann Markierung und Radius ändern.',
    saveHint: 'Tippe auf die Karte oder halte den Pin. Alle Mitglieder sehen ihn.',
    save: 'Standort speichern',
    saved: 'Standort gespeichert.',
    positionDenied: 'Tepore darf deinen Standort nicht verwenden.',
    positionFailed:
      'Dein Standort wurde nicht gefunden. Prüfe, ob die Ortung an ist, oder gib die Koordinaten ein.',
  },
  coordinates: {
    title: 'Standort des Zuhauses',
    subtitle: 'In Dezimalgrad, wie in einer Karten-App. Süd und West sind negativ.',
    latitude: 'Breitengrad',
    longitude: 'Längengrad',
    radius: 'Radius in Metern',
    latitudeInvalid: 'Gib einen Breitengrad von −90 bis 90 ein, etwa 45,4642.',
    longitudeInvalid: 'Gib einen Längengrad von −180 bis 180 ein, etwa 9,19.',
    radiusInvalid: 'Gib einen Radius in ganzen Metern von 200 bis 5000 ein.',
  },
  permission: {
    title: 'Dieses Handy kann nicht teilnehmen',
    undetermined:
      'Tepore braucht deinen Standort, um zu erkennen, wann du gehst. Schalte die Teilnahme ein, um erneut gefragt zu werden.',
    denied:
      'Ohne Standortzugriff erkennt Tepore nicht, wann du gehst. Stelle ihn in den Einstellungen auf „Immer“ und schalte dann die Teilnahme ein.',
    whileInUse:
      'Der Standortzugriff gilt nur bei geöffneter App, Tepore würde deine Rückkehr also verpassen. Stelle ihn in den Einstellungen auf „Immer“ und schalte dann die Teilnahme ein.',
    approximate:
      'Ein ungefährer Standort zeigt nicht, ob du zu Hause bist. Erlaube in den Einstellungen den genauen Standort und schalte dann die Teilnahme ein.',
    locationOff:
      'Die Ortung ist auf diesem Handy aus. Aktiviere sie in den Einstellungen und schalte dann die Teilnahme ein.',
    openSettings: 'Einstellungen öffnen',
  },
  revokedBanner: {
    message: 'Dieses Handy hat keinen Standortzugriff mehr und zählt nicht mehr fürs Geofencing.',
    action: 'Prüfen',
  },
  awayBanner: {
    title: 'Alle sind unterwegs',
    resume: 'Programm fortsetzen',
    resumed: 'Programm fortgesetzt.',
    participantsTitle: 'Teilnehmende Handys sind unterwegs',
  },
  interruption: {
    locationOffTitle: 'Standort ist aus',
    locationOff:
      'Dieses Handy nimmt weiter teil, aber Eco startet erst wieder, wenn du den Standort einschaltest.',
    unsentTitle: 'Dieses Handy kennt seinen Standort nicht',
    unsent: 'Tepore versucht noch, das weiterzugeben. Bis dahin zählt seine letzte Meldung.',
  },
};
