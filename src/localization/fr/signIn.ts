import type { Catalog } from '../types';

export const signIn: Catalog<'fr'>['signIn'] = {
  tagline: 'Au chaud quand vous êtes là.\nDes économies quand vous sortez.',
  emailLabel: 'Adresse e-mail',
  requestCode: 'Recevoir un code',
  noPassword: 'Aucun mot de passe requis.',
  verifyTitle: 'Connexion',
  checkInbox: 'Consultez vos e-mails',
  codeSent: 'Nous avons envoyé un code à 6 chiffres à {{email}}. Il est valable 10 minutes.',
  codeLabel: 'Code de connexion',
  submitCode: 'Se connecter',
  resend: 'Renvoyer un code',
  resendCountdown: 'Nouveau code dans {{seconds}} s',
  codeResent: 'Un nouveau code est en route.',
};
