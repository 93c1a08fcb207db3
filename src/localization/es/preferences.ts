import type { Catalog } from '../types';

export const preferences: Catalog<'es'>['preferences'] = {
  title: 'Visualización',
  automatic: 'Automático',
  automaticDescription: 'Como en este teléfono',
  temperatureScale: 'Unidad de temperatura',
  celsius: 'Celsius',
  fahrenheit: 'Fahrenheit',
  clock: 'Reloj',
  twelveHour: '12 horas',
  twentyFourHour: '24 horas',
  language: 'Idioma',
  secondScale: 'Mostrar la segunda escala',
};
