import type { Catalog } from '../types';

export const rooms: Catalog<'ar'>['rooms'] = {
  newTitle: 'غرفة جديدة',
  add: 'إضافة الغرفة',
  addFirst: 'أضف غرفتك الأولى',
  added: 'أُضيفت الغرفة {{name}}.',
  edit: 'تغيير الأجهزة',
  editHint: 'يبقى البرنامج والسجل. يُضبط الصمام الذي تُخرجه على {{temperature}} ثم يُترك.',
  saved: 'حُفظت أجهزة {{name}}.',
  missing: 'لم تعد هذه الغرفة موجودة',
  radiators: 'المشعاعات',
  noValves: 'لا يوجد صمام متاح. أقرن صمامًا في Zigbee2MQTT ليظهر هنا.',
  valveRequired: 'اختر صمامًا واحدًا على الأقل.',
  tooManyDevices: 'اختر {{limit}} على الأكثر.',
  sensors: 'المستشعرات، اختيارية',
  temperature: 'الحرارة',
  temperatureHint: 'مع المستشعر تبلغ الغرفة كلها الدرجة المطلوبة، لا الهواء قرب المشعاع فقط.',
  window: 'النافذة',
  windowHint: 'تتوقف التدفئة مؤقتًا ما دامت إحداها مفتوحة.',
  none: 'بدون',
  noneFound: 'لا يوجد',
  remove: {
    action: 'إزالة الغرفة',
    title: 'إزالة {{name}}؟',
    message:
      'يُحذف برنامجها الأسبوعي وإجازتها وسجلها ونشاطها لجميع من في المنزل. تُضبط صماماتها على {{temperature}}، ثم لا تتبع أي برنامج ولا تشغّل الغلاية. يمكنك إضافتها إلى غرفة أخرى.',
    confirm: 'إزالة وحذف',
    done: 'أُزيلت الغرفة {{name}}.',
  },
};
