import type { Catalog } from '../types';

export const thermostat: Catalog<'ar'>['thermostat'] = {
  title: 'منظم الحرارة',
  modes: {
    auto: 'تلقائي',
    tempManual: 'مؤقت',
    permManual: 'دائم',
    holiday: 'عطلة',
    geoAway: 'غياب',
    unknown: 'وضع آخر',
  },
  heating: 'تدفئة',
  online: 'متصل',
  offline: 'غير متصل',
  noReading: 'لا قراءة',
  faults: {
    notFollowing: 'الجهاز لا يتبع الدرجة المطلوبة. تحقق من بطارياته ومن تركيبه.',
    unreachable: 'الجهاز لا يستجيب. تحقق من البطاريات والإشارة.',
    wrongClock:
      'ساعة الجهاز غير مضبوطة، لذا قد لا تطابق التدفئة ما تراه هنا. تحقق من اتصاله بالإنترنت.',
    unknown: 'يبلّغ الجهاز عن مشكلة. حدّث Tepore لمعرفتها.',
  },
  offlineTitle: 'منظم الحرارة غير متصل',
  offlineMessage: 'آخر اتصال {{time}}. تحقق من الكهرباء وشبكة Wi-Fi.',
  removedTitle: 'لم يعد منظم الحرارة هذا موجودًا',
  removedMessage: 'أُلغي اقترانه أو لم يعد منزله مشارَكًا معك.',
  backToHomes: 'العودة إلى المنازل',
  unconfirmed: {
    title: 'الإعدادات غير مؤكدة',
    message: 'قد يستخدم منظم الحرارة إعدادات تختلف عن المعروضة هنا.',
  },
};
