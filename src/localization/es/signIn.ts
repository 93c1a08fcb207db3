import type { Catalog } from '../types';

export const signIn: Catalog<'es'>['signIn'] = {
  tagline: 'Calor en casa cuando estás.\nAhorro cuando no.',
  emailLabel: 'Correo electrónico',
  requestCode: 'Enviarme un código',
  noPassword: 'No necesitas contraseña.',
  verifyTitle: 'Iniciar sesión',
  checkInbox: 'Revisa tu correo',
  codeSent: 'Hemos enviado un código de 6 dígitos a {{email}}. Es válido durante 10 minutos.',
  codeLabel: 'Código de acceso',
  submitCode: 'Iniciar sesión',
  resend: 'Enviar otro código',
  resendCountdown: 'Otro código en {{seconds}} s',
  codeResent: 'Hay un código nuevo en camino.',
};
