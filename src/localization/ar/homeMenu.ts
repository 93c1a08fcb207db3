import type { Catalog } from '../types';

export const homeMenu: Catalog<'ar'>['homeMenu'] = {
  open: 'خيارات {{home}}',
  ownedBy: 'مشارَك معك من {{owner}}',
  memberCount: {
    zero: 'لا أعضاء',
    one: 'عضو واحد',
    two: 'عضوان',
    few: '{{count}} أعضاء',
    many: '{{count}} عضوًا',
    other: '{{count}} عضو',
  },
  rename: 'تغيير اسم المنزل',
  nameLabel: 'اسم المنزل',
  timeZone: {
    title: 'التحويل إلى توقيت {{zone}}؟',
    message: 'ستتبع كل برامج هذا المنزل توقيت {{zone}}، حيث الساعة الآن {{time}}.',
    confirm: 'تغيير المنطقة الزمنية',
  },
  leave: {
    action: 'الانسحاب من المنزل',
    title: 'الانسحاب من «{{home}}»؟',
    message: 'لن ترى منظمات الحرارة فيه ولن تتحكم بها. للعودة تحتاج إلى دعوة جديدة.',
    done: 'انسحبت من «{{home}}».',
  },
  delete: {
    action: 'حذف المنزل',
    title: 'حذف «{{home}}»؟',
    message:
      'يفقد كل الأعضاء هذا المنزل. تفقد كل غرفة برنامجها وسجلها. يُلغى اقتران منظمات الحرارة الجدارية وتتبع البرنامج الافتراضي. لا يمكن التراجع عن ذلك.',
    done: 'تم حذف «{{home}}».',
    offlineNote: 'يحتفظ منظم الحرارة غير المتصل بإعداداته إلى أن يعود الاتصال.',
  },
};
