import type { Catalog } from '../types';

export const program: Catalog<'ar'>['program'] = {
  title: 'البرنامج الأسبوعي',
  scenarios: {
    label: 'عدد الفترات في اليوم',
    option: {
      zero: 'لا فترات',
      one: 'فترة واحدة',
      two: 'فترتان',
      few: '{{count}} فترات',
      many: '{{count}} فترة',
      other: '{{count}} فترة',
    },
    reduceTitle: 'التحويل إلى 4 فترات؟',
    reduceMessage:
      'يحتفظ كل يوم بفتراته الأربع الأولى، وتستمر الرابعة حتى منتصف الليل. لا يتغير شيء في منظم الحرارة حتى تحفظ.',
    reduce: 'إبقاء الأربع الأولى',
  },
  day: 'اليوم',
  editDay: 'تعديل يوم {{day}}',
  timeline: 'الخط الزمني ليوم {{day}}',
  dragHint: 'اسحب نقطة لتغيير الوقت',
  band: {
    title: '{{day}}، الفترة {{number}}',
    label: 'الفترة {{number}}: {{temperature}} من {{start}} إلى {{end}}',
    temperature: 'الحرارة',
    start: 'البداية',
    end: 'النهاية',
    alwaysMidnight: 'دائمًا عند منتصف الليل',
    limits: 'يمكن أن تمتد من {{earliest}} إلى {{latest}}. للمزيد، حرّك الفترات المجاورة أولًا.',
  },
  copy: {
    open: 'نسخ {{day}} إلى أيام أخرى',
    title: 'نسخ {{day}} إلى',
    presets: 'مجموعات الأيام',
    weekdays: 'الاثنين–الجمعة',
    weekend: 'السبت والأحد',
    allDays: 'كل الأيام',
    confirm: {
      zero: 'لم تُحدَّد أيام',
      one: 'استبدال يوم واحد',
      two: 'استبدال يومين',
      few: 'استبدال {{count}} أيام',
      many: 'استبدال {{count}} يومًا',
      other: 'استبدال {{count}} يوم',
    },
    chooseDay: 'اختر يومًا',
  },
  load: {
    open: 'تحميل من منظم حرارة آخر',
    message: 'يحل أسبوعه محل الأسبوع المعروض. لا يتغير شيء حتى تحفظ.',
    loaded: 'تم تحميل برنامج {{name}}. احفظه لاستخدامه.',
  },
  save: 'حفظ البرنامج',
  status: {
    saved: 'هذا هو البرنامج على منظم الحرارة',
    confirmed: 'تم الحفظ وأكّده منظم الحرارة',
    unsaved: 'لديك تغييرات غير محفوظة',
    saving: 'بانتظار تأكيد منظم الحرارة…',
    failed: 'لم يتم التأكيد. تغييراتك ما زالت هنا.',
    unconfirmed: 'قد يعمل منظم الحرارة ببرنامج مختلف',
  },
  conflict: {
    message: 'غيّر شخص آخر هذا البرنامج أثناء تعديلك. الحفظ يستبدل تغييراته.',
    discard: 'تجاهل تغييراتي',
  },
};
