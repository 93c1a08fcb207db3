export const preferences = {
  title: 'Display',
  automatic: 'Automatic',
  automaticDescription: 'Follows this phone',
  temperatureScale: 'Temperature scale',
  celsius: 'Celsius',
  fahrenheit: 'Fahrenheit',
  clock: 'Clock',
  twelveHour: '12-hour',
  twentyFourHour: '24-hour',
  language: 'Language',
  secondScale: 'Show the second scale',
} as const;
