import type { Catalog } from '../types';

export const commands: Catalog<'de'>['commands'] = {
  sending: 'Senden…',
  outcomes: {
    acked: '{{name}} hat die Änderung bestätigt.',
    failed: 'Änderung fehlgeschlagen. {{name}} hat nicht geantwortet.',
    unknown: 'Ergebnis unbekannt. Die Änderung hat „{{name}}“ vielleicht nicht erreicht.',
    cancelled: 'Die Änderung für „{{name}}“ wurde unterbrochen.',
    undelivered: 'Änderung fehlgeschlagen. Sie hat „{{name}}“ nicht erreicht.',
  },
  roomsFailed: 'Änderung fehlgeschlagen oder nicht bestätigt: {{names}}.',
  blocks: {
    noConnection: 'Ohne Verbindung ist keine Steuerung möglich.',
    offline: 'Solange das Thermostat offline ist, ist keine Steuerung möglich.',
    poweredOff: 'Schalte das Thermostat ein, um die Heizung zu steuern.',
  },
  submittedAt: 'Gesendet: {{time}}.',
  resumeUnconfirmed:
    'Nicht bestätigt: {{names}}. Dort bleibt die Heizung womöglich auf Eco, bis das Gerät antwortet.',
};
