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
    untilReturn: 'حتى يعود أحد',
    lastSeen: 'آخر اتصال {{time}}',
    holidayScheduled: 'بداية العطلة: {{time}}',
  },
};
