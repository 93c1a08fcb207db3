import type { Catalog } from '../types';

export const holiday: Catalog<'de'>['holiday'] = {
  title: 'Urlaub',
  summary: {
    active: 'Aktiv',
    scheduled: 'Geplant',
    unplannedTitle: 'Du verreist?',
    unplannedMessage:
      'Senke die Temperatur, solange du weg bist. Danach heizt es von selbst wieder.',
    daysLeft: {
      one: 'Noch {{count}} Tag',
      other: 'Noch {{count}} Tage',
    },
    timeLeft: 'Noch {{duration}}',
    startsInDays: {
      one: 'Beginnt in {{count}} Tag',
      other: 'Beginnt in {{count}} Tagen',
    },
    startsInTime: 'Beginnt in {{duration}}',
    resumes: '„{{mode}}“ gilt wieder ab {{day}}, {{time}}.',
    poweredOff:
      'Solange das Thermostat aus ist, bietet der Urlaub keinen Frostschutz und die Heizung startet danach nicht.',
  },
  starts: 'Beginn',
  ends: 'Ende',
  startsNow: 'Dieser Urlaub beginnt, sobald du ihn speicherst.',
  endBeforeStart: 'Das Ende muss nach dem Beginn liegen.',
  endInPast: 'Das Ende muss in der Zukunft liegen.',
  action: 'Solange du weg bist',
  antifreeze: 'Frostschutz',
  antifreezeTemperature: 'Temperatur für Frostschutz',
  antifreezeRange: '{{minimum}} bis {{maximum}}',
  lowestSetpoint: 'Der niedrigste Wert dieses Thermostats',
  noFrostProtection:
    'Bei ausgeschalteter Heizung gibt es keinen Frostschutz, und Rohre können einfrieren.',
  unchanged: 'Dieser Urlaub ist bereits gespeichert.',
  offTitle: 'Heizung ausschalten?',
  confirmOff: 'Ohne Frostschutz speichern',
  cancel: 'Urlaub aufheben',
  cancelTitle: 'Urlaub aufheben?',
  cancelMessage: 'Die Heizung für {{names}} läuft dann wie ohne Urlaub.',
  confirmCancel: 'Ja, aufheben',
  keep: 'Urlaub behalten',
  saved: 'Urlaub gespeichert',
  keepsHoliday: 'Behält seinen Urlaub',
  replacesHoliday: 'Ersetzt seinen Urlaub',
  replace: {
    title: 'Urlaub ersetzen?',
    message: 'Das ersetzt „{{holiday}}“ in {{names}}.',
    resumesHeating: 'Die Heizung in {{names}} geht jetzt wieder an, bis der neue Urlaub beginnt.',
    confirm: 'Urlaub ersetzen',
  },
  offMessage: 'In {{names}} gibt es dann keinen Frostschutz, und Rohre können einfrieren.',
};
