export const signIn = {
  tagline: 'A warm home when you are in it.\nLower bills when you are not.',
  emailLabel: 'E-mail address',
  requestCode: 'E-mail me a code',
  noPassword: 'No password needed.',
  verifyTitle: 'Sign in',
  checkInbox: 'Check your e-mail',
  codeSent: 'We sent a 6-digit code to {{email}}. It is valid for 10 minutes.',
  codeLabel: 'Sign-in code',
  submitCode: 'Sign in',
  resend: 'Send a new code',
  resendCountdown: 'Send a new code in {{seconds}} s',
  codeResent: 'A new code is on its way.',
} as const;
