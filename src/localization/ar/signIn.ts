import type { Catalog } from '../types';

export const signIn: Catalog<'ar'>['signIn'] = {
  tagline: 'منزل دافئ في حضورك.\nوفواتير أقل في غيابك.',
  emailLabel: 'البريد الإلكتروني',
  requestCode: 'أرسل لي رمزًا',
  noPassword: 'لا حاجة إلى كلمة مرور.',
  verifyTitle: 'تسجيل الدخول',
  checkInbox: 'تحقق من بريدك',
  codeSent: 'أرسلنا رمزًا من 6 أرقام إلى {{email}}. وهو صالح لمدة 10 دقائق.',
  codeLabel: 'رمز تسجيل الدخول',
  submitCode: 'تسجيل الدخول',
  resend: 'إرسال رمز جديد',
  resendCountdown: 'رمز جديد بعد {{seconds}} ث',
  codeResent: 'رمز جديد في الطريق إليك.',
};
