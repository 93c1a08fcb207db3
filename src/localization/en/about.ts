export const about = {
  title: 'About',
  appVersion: 'App version',
  privacyPolicy: 'Privacy policy',
  openFailed: 'Couldn’t open {{url}}.',
} as const;
