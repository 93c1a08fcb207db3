import type { Catalog } from '../types';

export const settings: Catalog<'ar'>['settings'] = {
  title: 'الإعدادات',
  name: {
    label: 'الاسم',
    save: 'حفظ الاسم',
    saved: 'تم حفظ الاسم',
  },
  offset: {
    title: 'تصحيح الحرارة',
    preview: 'المستشعر {{raw}} · تُعرض {{corrected}}',
    noReading: 'لا قراءة من المستشعر بعد',
  },
  eco: {
    title: 'درجة التوفير',
    caption: 'عند خروج الجميع',
    adjusted: 'لا يمكن ضبط منظم الحرارة هذا على {{chosen}}، لذا يعمل على {{applied}}.',
  },
  device: {
    title: 'الجهاز',
    serial: 'الرقم التسلسلي',
    firmware: 'البرنامج الثابت',
    unknownFirmware: 'غير متوفر',
  },
  unpair: {
    action: 'إلغاء اقتران منظم الحرارة',
    title: 'إلغاء اقتران {{name}}؟',
    message:
      'يُحذف برنامجه الأسبوعي وعطلته وسجله ونشاطه لدى كل أعضاء المنزل. سيتبع منظم الحرارة البرنامج الافتراضي، ويمكن إقرانه مجددًا برمزه.',
    confirm: 'إلغاء الاقتران والحذف',
    done: 'تم إلغاء اقتران {{name}}.',
  },
};
