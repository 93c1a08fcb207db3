import type { Catalog } from '../types';

export const server: Catalog<'ar'>['server'] = {
  title: 'الخادم',
  useAnother: 'استخدام خادم آخر',
  current: 'الخادم: {{server}}',
  explanation: 'إذا كان لمنزلك خادم Tepore خاص، فأدخل عنوانه. ستجده في رسالة الدعوة.',
  inUse: 'المستخدم حاليًا',
  addressLabel: 'عنوان الخادم',
  submit: 'استخدام هذا الخادم',
  useDefault: 'العودة إلى الخادم الافتراضي',
  errors: {
    invalid: 'أدخل عنوانًا مثل heat.example.com.',
    notHttps: 'يستخدم Tepore الاتصالات الآمنة فقط. يجب أن يبدأ العنوان بـ https.',
    unreachable:
      'لا استجابة من {{server}}. تحقق من العنوان ومن اتصالك. يحتاج الخادم أيضًا إلى شهادة HTTPS صالحة.',
    notTepore: 'العنوان {{server}} يستجيب، لكنه ليس خادم Tepore.',
    wrongPath: 'لا يوجد Tepore على {{server}}. جرّب العنوان دون جزئه الأخير.',
    failing: 'يواجه {{server}} مشكلة الآن. حاول لاحقًا.',
  },
  switch: {
    title: 'تغيير الخادم؟',
    target: 'الخادم الجديد',
    message: 'لا تغيّره إلا إذا كنت تثق بمن يديره. سيُخزَّن فيه بريدك الإلكتروني وبيانات منزلك.',
    signOutEffect: 'سيُسجَّل خروج هذا الهاتف منه. تستمر التدفئة في العمل.',
    confirm: 'تغيير',
    signOutFailed:
      'تعذّر على {{server}} تسجيل خروج هذا الهاتف. إذا غيّرت رغم ذلك، فقد يواصل إرسال الإشعارات واحتساب الهاتف في المنزل أو خارجه.',
    confirmAnyway: 'التغيير رغم ذلك',
    invalidLinkTitle: 'هذا الرابط لا يعمل',
    invalidLinkMessage: 'لا يشير إلى خادم آمن (https). اطلب دعوة جديدة.',
  },
  noPush: {
    title: 'تصلك التنبيهات بالبريد الإلكتروني',
    detail: 'لا يمكن لهذا الخادم إرسال إشعارات إلى هذا التطبيق.',
  },
};
