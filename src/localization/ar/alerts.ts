import type { Catalog } from '../types';

export const alerts: Catalog<'ar'>['alerts'] = {
  frostRisk: {
    title: 'خطر التجمد في {{name}}',
    message: 'الحرارة قريبة من التجمد منذ {{time}}. دفّئ الغرفة لحماية الأنابيب.',
    poweredOffMessage:
      'الحرارة قريبة من التجمد منذ {{time}} ومنظم الحرارة متوقف. شغّله لحماية الأنابيب.',
  },
  notWarming: {
    title: 'الحرارة لا ترتفع في {{name}}',
    message: 'تعمل التدفئة منذ أكثر من ساعتين دون أثر. تحقق من المرجل والنوافذ.',
  },
  backOnline: {
    title: 'عاد الاتصال بـ {{name}}',
    message: 'عاد الاتصال الساعة {{time}}.',
  },
};
