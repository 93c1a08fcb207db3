import type { Catalog } from '../types';

export const homeList: Catalog<'ar'>['homeList'] = {
  title: 'المنازل',
  needsAttention: '{{name}}، بحاجة إلى انتباه',
  emptyTitle: 'لا توجد منظمات حرارة بعد',
  emptyMessage: 'ستحتاج إلى الرمز المطبوع على الجهاز والمكوّن من 12 خانة.',
  emptySharedMessage: 'الإضافة هنا للمالك فقط. يمكنك إضافة جهازك إلى منزل خاص بك.',
  addFirst: 'أضف أول منظم حرارة',
  addAnother: 'إضافة منظم حرارة',
  card: {
    inside: '{{temperature}} في الداخل',
    setTo: 'المطلوبة {{temperature}}',
    heatingOff: 'التدفئة متوقفة',
    noFrostProtection: 'لا حماية من التجمد',
    until: 'حتى {{time}}',
    untilChanged: 'إلى أن تغيّره',
    lastSeen: 'آخر اتصال {{time}}',
  },
  summary: {
    heating: {
      zero: 'لا غرف قيد التدفئة',
      one: 'غرفة واحدة قيد التدفئة',
      two: 'غرفتان قيد التدفئة',
      few: '{{count}} غرف قيد التدفئة',
      many: '{{count}} غرفة قيد التدفئة',
      other: '{{count}} غرفة قيد التدفئة',
    },
    turnedDown: {
      zero: 'لم تُخفض أي غرفة',
      one: 'خُفضت غرفة واحدة',
      two: 'خُفضت غرفتان',
      few: 'خُفضت {{count}} غرف',
      many: 'خُفضت {{count}} غرفة',
      other: 'خُفضت {{count}} غرفة',
    },
    idle: 'لا تدفئة الآن',
    offline: 'لا توجد غرفة متصلة',
    range: 'من {{minimum}} إلى {{maximum}} في الداخل',
    end: {
      setback: 'لقد عدت',
      boost: 'إيقاف',
      holiday: 'إنهاء العطلة',
      holidayPause: 'إنهاء الإيقاف',
    },
  },
  plan: {
    title: 'تخطيط',
    message: 'تغييرات لمرة واحدة. يبقى البرنامج الأسبوعي كما هو.',
  },
  otherHome: {
    show: 'عرض',
    frostMessage: 'الحرارة قريبة من التجمد في {{names}}.',
  },
  order: {
    title: 'ترتيب الغرف',
    message: 'يرى كل الأعضاء هذا الترتيب.',
    moveUp: 'نقل {{name}} لأعلى',
    moveDown: 'نقل {{name}} لأسفل',
  },
};
