import type { Catalog } from '../types';

export const preferences: Catalog<'it'>['preferences'] = {
  title: 'Visualizzazione',
  automatic: 'Automatico',
  automaticDescription: 'Come sul telefono',
  temperatureScale: 'Unità di temperatura',
  celsius: 'Celsius',
  fahrenheit: 'Fahrenheit',
  clock: 'Formato ora',
  twelveHour: '12 ore',
  twentyFourHour: '24 ore',
  language: 'Lingua',
  secondScale: 'Mostra la seconda scala',
};
