import type { Catalog } from '../types';

export const room: Catalog<'de'>['room'] = {
  health: {
    noReading: {
      title: '{{name}} misst keine Temperatur',
      message:
        'Prüfe den Sensor und seine Batterien. Bis er wieder funktioniert, kann der Raum zu kalt oder zu warm sein.',
    },
    roomSensorSilent: {
      title: 'Der Raumsensor in {{name}} meldet sich nicht',
      message:
        'Die Ventile nutzen vorerst ihre eigenen Messwerte. Prüfe Batterien und Empfang des Sensors.',
    },
    lowBattery: {
      title: '{{name}} braucht neue Batterien',
      level: 'Sie stehen bei {{level}}. Tausche sie bald, damit die Heizung weiterläuft.',
      advice: 'Tausche sie bald, damit die Heizung weiterläuft.',
      device: '{{title}}: {{device}}',
    },
    labels: {
      noReading: 'Kein Messwert',
      roomSensorSilent: 'Sensor stumm',
      lowBattery: 'Batterie schwach',
      battery: 'Batterie',
      batteryLevel: 'Batterie {{level}}',
      batteryGood: 'Gut',
    },
  },
  settings: {
    preheat: {
      title: 'Vorheizen',
      label: 'Pünktlich warm',
      help: 'Heizt früher an und lernt, wie lange dieser Raum braucht.',
    },
    windowPause: {
      title: 'Offenes Fenster',
      label: 'Heizung pausieren',
      help: 'Wenn ein Kontakt, ein Ventil oder ein schneller Temperatursturz ein offenes Fenster anzeigt.',
    },
    allOn: 'In allen Räumen einschalten',
    allOff: 'In allen Räumen ausschalten',
    needsUpdate: 'Aktualisiere dieses Thermostat, um das zu nutzen.',
  },
  offer: {
    title: '{{name}} pünktlich warm haben?',
    message:
      'Vorheizen beginnt früher, damit der Raum zu Beginn einer Phase warm ist. Du kannst das in den Einstellungen ändern.',
    accept: 'Einschalten',
  },
  preheating: 'Heizt vor',
  preheatingFor: 'Heizt vor für {{time}}',
  warmBy: '{{temperature}} bis {{time}}',
  startedEarly: '{{duration}} früher gestartet',
  expected: '{{temperature}} gegen {{time}}',
  lateForDue: 'Wird nicht rechtzeitig warm, erst gegen {{time}}',
  lateForChange: 'Erreicht {{temperature}} nicht vor dem nächsten Wechsel',
  windowOpen: 'Fenster offen',
  pausedUntil: 'Pause bis {{time}}',
  pausedUntilClosed: 'Pause, bis das Fenster zu ist',
  heatNow: 'Jetzt heizen',
  heatNowIn: 'Jetzt heizen in {{name}}',
};
