import type { Catalog } from '../types';

export const preferences: Catalog<'de'>['preferences'] = {
  title: 'Anzeige',
  automatic: 'Automatisch',
  automaticDescription: 'Wie auf diesem Handy',
  temperatureScale: 'Temperatureinheit',
  celsius: 'Celsius',
  fahrenheit: 'Fahrenheit',
  clock: 'Zeitformat',
  twelveHour: '12 Stunden',
  twentyFourHour: '24 Stunden',
  language: 'Sprache',
  secondScale: 'Zweite Skala anzeigen',
};
