import type { Catalog } from '../types';

export const addThermostat: Catalog<'fr'>['addThermostat'] = {
  title: 'Nouveau thermostat',
  scan: 'Scanner l’étiquette',
  scanAlternative: 'Ou saisissez son code.',
  scanInstruction: 'Visez le code QR sur l’étiquette du thermostat.',
  scanUnrecognized: 'Ce code QR n’est pas celui d’un thermostat.',
  typeInstead: 'Saisir le code',
  codeLabel: 'Code d’association',
  nameLabel: 'Nom',
  namePlaceholder: 'Par exemple, Salon',
  homeLabel: 'Domicile',
  newHome: 'Nouveau domicile',
  homeNameLabel: 'Nom du domicile',
  defaultHomeName: 'Chez moi',
  timeZoneHint: 'Les programmes suivent cette heure.',
  submit: 'Associer le thermostat',
  paired: 'Thermostat « {{name}} » associé.',
  alreadyPaired: 'Ce thermostat est déjà à vous, sous le nom « {{name}} ».',
  loadingHomes: 'Vos domiciles sont en cours de chargement.',
};
