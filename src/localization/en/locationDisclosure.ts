export const locationDisclosure = {
  title: 'Tepore needs your location',
  message:
    'Tepore uses location data to turn the heating down when you leave home and up when you return, even when the app is closed or not in use.',
} as const;
