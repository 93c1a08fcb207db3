import type { Catalog } from '../types';

export const commands: Catalog<'ar'>['commands'] = {
  sending: 'جارٍ الإرسال…',
  outcomes: {
    acked: 'تم تأكيد التغيير في {{name}}.',
    failed: 'فشل التغيير. لا استجابة من {{name}}.',
    unknown: 'النتيجة غير معروفة. ربما لم يصل التغيير إلى {{name}}.',
    cancelled: 'انقطع إرسال التغيير إلى {{name}}.',
    undelivered: 'فشل التغيير. لم يصل إلى {{name}}.',
  },
  roomsFailed: 'فشل التغيير أو لم يتأكد في {{names}}.',
  blocks: {
    noConnection: 'التحكم غير متاح دون اتصال.',
    offline: 'التحكم غير متاح ما دام منظم الحرارة غير متصل.',
    poweredOff: 'شغّل منظم الحرارة لتغيير التدفئة.',
  },
  submittedAt: 'وقت الإرسال: {{time}}.',
  resumeUnconfirmed:
    'لم يتأكد في {{names}}. قد تبقى التدفئة هناك على الوضع الاقتصادي حتى يستجيب الجهاز.',
};
