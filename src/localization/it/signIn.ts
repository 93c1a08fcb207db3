import type { Catalog } from '../types';

export const signIn: Catalog<'it'>['signIn'] = {
  tagline: 'Casa calda quando ci sei.\nBollette leggere quando esci.',
  emailLabel: 'Indirizzo e-mail',
  requestCode: 'Inviami un codice',
  noPassword: 'Non serve una password.',
  verifyTitle: 'Accedi',
  checkInbox: 'Controlla la posta',
  codeSent: 'Abbiamo inviato un codice di 6 cifre a {{email}}. È valido per 10 minuti.',
  codeLabel: 'Codice di accesso',
  submitCode: 'Accedi',
  resend: 'Invia un nuovo codice',
  resendCountdown: 'Nuovo codice tra {{seconds}} s',
  codeResent: 'Un nuovo codice è in arrivo.',
};
