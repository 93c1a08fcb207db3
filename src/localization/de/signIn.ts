import type { Catalog } from '../types';

export const signIn: Catalog<'de'>['signIn'] = {
  tagline: 'Warm, wenn du zu Hause bist.\nSparsam, wenn nicht.',
  emailLabel: 'E-Mail-Adresse',
  requestCode: 'Code per E-Mail senden',
  noPassword: 'Kein Passwort nötig.',
  verifyTitle: 'Anmelden',
  checkInbox: 'Sieh in dein Postfach',
  codeSent: 'Wir haben einen 6-stelligen Code an {{email}} gesendet. Er gilt 10 Minuten.',
  codeLabel: 'Anmeldecode',
  submitCode: 'Anmelden',
  resend: 'Neuen Code senden',
  resendCountdown: 'Neuer Code in {{seconds}} s',
  codeResent: 'Ein neuer Code ist unterwegs.',
};
