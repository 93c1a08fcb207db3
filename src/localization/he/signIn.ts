import type { Catalog } from '../types';

export const signIn: Catalog<'he'>['signIn'] = {
  tagline: 'בית חם כשנמצאים בו.\nחשבון נמוך כשיוצאים.',
  emailLabel: 'כתובת אימייל',
  requestCode: 'שליחת קוד לאימייל',
  noPassword: 'אין צורך בסיסמה.',
  verifyTitle: 'כניסה',
  checkInbox: 'הקוד מחכה באימייל',
  codeSent: 'שלחנו קוד בן 6 ספרות אל {{email}}. הוא תקף ל־10 דקות.',
  codeLabel: 'קוד כניסה',
  submitCode: 'כניסה',
  resend: 'שליחת קוד חדש',
  resendCountdown: 'קוד חדש בעוד {{seconds}} שנ׳',
  codeResent: 'קוד חדש בדרך.',
};
