import type { Catalog } from '../types';

export const account: Catalog<'ar'>['account'] = {
  title: 'الحساب',
  name: {
    add: 'أضف اسمك',
    title: 'اسمك',
    explanation: 'يراه من تشاركهم منزلًا.',
    label: 'الاسم',
  },
  notifications: {
    title: 'الإشعارات',
    unavailable: 'لا تصل إلى هذا الهاتف',
    checkSettings: 'اسمح بالإشعارات من إعدادات الهاتف',
    kinds: {
      offline: 'انقطاع اتصال منظم الحرارة',
      backOnline: 'عودة اتصال منظم الحرارة',
      frostRisk: 'خطر التجمد',
      notWarming: 'الغرفة لا تدفأ',
      geoAway: 'الخروج والعودة',
      invite: 'الدعوات الجديدة',
    },
  },
  signOut: {
    action: 'تسجيل الخروج',
    title: 'تسجيل الخروج؟',
    confirm: 'تسجيل الخروج من هذا الهاتف',
    message: 'تستمر التدفئة في العمل. لن يتلقى هذا الهاتف إشعارات ولن يُحتسب في تحديد الموقع.',
  },
  deletion: {
    action: 'حذف الحساب',
    warningTitle: 'لا يمكن التراجع عن ذلك',
    warning: 'يُمحى اسمك وبريدك الإلكتروني وإعداداتك، ويُسجَّل الخروج من كل الهواتف.',
    sharedHomes: 'المنازل التي تشاركها',
    sharedHomeQuestion: 'ماذا تريد أن تفعل بـ «{{home}}»؟',
    transferTo: 'نقل الملكية إلى {{member}}',
    transferEffect: 'تحتفظ التدفئة ببرامجها وسجلها.',
    deleteHome: 'حذفه لدى الجميع',
    deleteEffect: 'يُلغى اقتران منظمات الحرارة فيه وتتبع البرنامج الافتراضي متى كانت متصلة.',
    deletedHomes: 'تُحذف مع حسابك',
    joinedHomes: 'منازل ستنسحب منها',
    leaveEffect: 'يبقى لدى الأعضاء الآخرين.',
    confirmTitle: 'حذف حسابك؟',
    confirmMessage: 'سيُمحى الحساب {{email}} نهائيًا.',
    confirm: 'حذف نهائي',
    done: 'تم حذف حسابك.',
  },
};
