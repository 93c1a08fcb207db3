import type { Catalog } from '../types';

export const addThermostat: Catalog<'de'>['addThermostat'] = {
  title: 'Neues Thermostat',
  scan: 'Etikett scannen',
  scanAlternative: 'Oder gib den Code unten ein.',
  scanInstruction: 'Richte die Kamera auf den QR-Code auf dem Etikett des Thermostats.',
  scanUnrecognized: 'Dieser QR-Code gehört zu keinem Thermostat.',
  typeInstead: 'Code eintippen',
  codeLabel: 'Kopplungscode',
  nameLabel: 'Name',
  namePlaceholder: 'Zum Beispiel Wohnzimmer',
  homeLabel: 'Zuhause',
  newHome: 'Neues Zuhause',
  homeNameLabel: 'Name des Zuhauses',
  defaultHomeName: 'Mein Zuhause',
  timeZoneHint: 'Die Programme folgen dieser Uhrzeit.',
  submit: 'Thermostat koppeln',
  paired: '{{name}} ist gekoppelt.',
  alreadyPaired: 'Dieses Thermostat gehört dir bereits, als {{name}}.',
  loadingHomes: 'Deine Zuhause werden noch geladen.',
};
