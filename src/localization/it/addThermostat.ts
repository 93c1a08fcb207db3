import type { Catalog } from '../types';

export const addThermostat: Catalog<'it'>['addThermostat'] = {
  title: 'Nuovo termostato',
  scan: 'Scansiona l’etichetta',
  scanAlternative: 'Oppure digita il codice qui sotto.',
  scanInstruction: 'Inquadra il codice QR sull’etichetta del termostato.',
  scanUnrecognized: 'Questo codice QR non è di un termostato.',
  typeInstead: 'Digita il codice',
  codeLabel: 'Codice di abbinamento',
  nameLabel: 'Nome',
  namePlaceholder: 'Ad esempio, Soggiorno',
  homeLabel: 'Casa',
  newHome: 'Nuova casa',
  homeNameLabel: 'Nome della casa',
  defaultHomeName: 'Casa mia',
  timeZoneHint: 'I programmi seguono questo orario.',
  submit: 'Abbina termostato',
  paired: 'Termostato «{{name}}» abbinato.',
  alreadyPaired: 'Questo termostato è già tuo, con il nome «{{name}}».',
  loadingHomes: 'Le tue case sono ancora in caricamento.',
};
