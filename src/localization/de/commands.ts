import type { Catalog } from '../types';

export const commands: Catalog<'de'>['commands'] = {
  sending: 'Senden…',
  outcomes: {
    acked: '{{name}} hat die Änderung bestätigt.',
    failed: 'Änderung fehlgeschlagen. {{name}} hat nicht geantwortet.',
    unknown: 'Ergebnis unbekannt. Die Änderung hat „{{name}}“ vielleicht nicht erreicht.',
    cancelled: 'Die Änderung für „{{name}}“ wurde unterbrochen.',
  },
  blocks: {
    noConnection: 'Ohne Verbindung ist keine Steuerung möglich.',
    offline: 'Solange das Thermostat offline ist, ist keine Steuerung möglich.',
    poweredOff: 'Schalte das Thermostat ein, um die Heizung zu steuern.',
  },
};
