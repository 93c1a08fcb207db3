import type { Catalog } from '../types';

export const preferences: Catalog<'fr'>['preferences'] = {
  title: 'Affichage',
  automatic: 'Automatique',
  automaticDescription: 'Comme ce téléphone',
  temperatureScale: 'Unité de température',
  celsius: 'Celsius',
  fahrenheit: 'Fahrenheit',
  clock: 'Format horaire',
  twelveHour: '12 heures',
  twentyFourHour: '24 heures',
  language: 'Langue',
  secondScale: 'Afficher la seconde échelle',
};
