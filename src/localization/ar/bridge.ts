import type { Catalog } from '../types';

export const bridge: Catalog<'ar'>['bridge'] = {
  title: 'جسر Zigbee',
  introTitle: 'استخدم الصمامات التي لديك',
  introMessage: 'يعمل الجسر إلى جانب Zigbee2MQTT.',
  loadFailed: 'تعذّر تحميل الجسر',
  add: {
    title: 'إضافة',
    room: 'غرفة',
    roomHint: 'من الصمامات التي وجدها الجسر',
    thermostatHint: 'بالرمز المطبوع على ملصقه',
    bridgeHint: 'لصمامات المشعاعات والمستشعرات ومُرحِّل الغلاية',
    fromEmptyState: 'لديّ صمامات Zigbee',
  },
  none: {
    title: 'لا يوجد جسر Zigbee',
    message: 'يربط الجسر الصمامات والمستشعرات والغلاية بهذا المنزل.',
    action: 'توصيل جسر',
  },
  connect: {
    commandTitle: 'شغّل هذا على ذلك الحاسوب',
    share: 'مشاركة الأمر',
    shareFailed: 'المشاركة غير متاحة. اكتب الأمر بنفسك.',
    waiting: 'في انتظار الجسر…',
    codeLifetime: 'يصلح الرمز لمرة واحدة، حتى {{time}}.',
    expired: 'انتهت صلاحية الرمز.',
    newCode: 'رمز جديد',
    accepted: 'قُبل الرمز. جارٍ التشغيل…',
    acceptedHint: 'إن لم يبدأ الجسر تلقائيًا، فشغّل الأمر أعلاه.',
    connected: 'تم توصيل الجسر',
    found: 'ما وجده الجسر: {{valves}}.',
    againTitle: 'لهذا المنزل جسر بالفعل',
    again: 'أوقفه قبل تشغيل الأمر. تبقى الغرف والبرامج والسجل.',
    otherHome: 'استخدام منزل آخر',
  },
  install: {
    title: 'كيفية تثبيت الجسر',
    before:
      'تحتاج إلى حاسوب يعمل دائمًا في المنزل، عليه Zigbee2MQTT 2.15 وPython 3.11 أو أحدث. شغّل عليه، داخل نسخة من شيفرة Tepore المصدرية:',
    after: 'ثم شغّل الأمر الذي يحمل رمزك. يشرح الملف docs/first-room.md تشغيل الجسر عند الإقلاع.',
  },
  faults: {
    offline: {
      title: 'الجسر غير متصل',
      message: 'إن كان يعمل فسيواصل التدفئة حسب البرنامج. تأكد من أن حاسوبه يعمل ومتصل.',
    },
    zigbeeDown: {
      title: 'لا يستجيب Zigbee2MQTT',
      message: 'لا يصل الجسر إلى الصمامات ولا الغلاية. أعد تشغيل Zigbee2MQTT.',
    },
    boilerNotFollowing: {
      title: 'تحقق من الغلاية',
      message: 'مُرحِّلها لا يعمل كما ينبغي. تحقق من الطاقة ومن إشارة Zigbee.',
    },
  },
  remove: {
    action: 'إزالة الجسر',
    title: 'إزالة جسر Zigbee؟',
    rooms: 'سيؤدي هذا إلى حذف {{rooms}} لجميع من في المنزل، مع البرامج والسجل. لا يمكن التراجع.',
    noRooms: 'يمكنك توصيله لاحقًا برمز جديد.',
    valves: 'تُضبط صمامات غرف الجسر على {{temperature}}، ثم لا تتبع أي برنامج.',
    offline: 'الجسر غير متصل، لذا يواصل التدفئة كالسابق حتى يعود اتصاله.',
    done: 'أُزيل الجسر.',
  },
};
