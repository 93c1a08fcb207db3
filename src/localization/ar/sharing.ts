import type { Catalog } from '../types';

export const sharing: Catalog<'ar'>['sharing'] = {
  title: 'المشاركة',
  members: 'الأعضاء',
  roles: {
    owner: 'المالك',
    member: 'عضو',
  },
  ownerOnly: 'يمكن للمالك فقط دعوة الأشخاص أو إزالتهم.',
  homeRemovedTitle: 'لم يعد هذا المنزل متاحًا',
  homeRemovedMessage: 'تم حذفه أو لم يعد مشارَكًا معك.',
  form: {
    title: 'مشاركة هذا المنزل',
    message: 'يرى الأعضاء كل منظمات الحرارة ويتحكمون بها. الدعوة وإلغاء الاقتران لك وحدك.',
    emailLabel: 'البريد الإلكتروني',
    send: 'إرسال الدعوة',
    sent: 'تمت دعوة {{email}}.',
  },
  invited: {
    title: 'المدعوون',
    loadFailed: 'تعذّر تحميل الدعوات',
    expiresIn: {
      zero: 'تنتهي اليوم',
      one: 'تنتهي بعد يوم',
      two: 'تنتهي بعد يومين',
      few: 'تنتهي بعد {{count}} أيام',
      many: 'تنتهي بعد {{count}} يومًا',
      other: 'تنتهي بعد {{count}} يوم',
    },
    expiresSoon: 'تنتهي خلال يوم',
    expired: 'منتهية',
    declined: 'مرفوضة',
    revoke: 'سحب',
    revokeLabel: 'سحب دعوة {{email}}',
    revoked: 'تم سحب دعوة {{email}}.',
    resend: 'إعادة الدعوة',
    dismiss: 'إزالة من القائمة',
    mail: {
      sending: 'جارٍ إرسال الرسالة…',
      delayed: 'لم تُرسل الرسالة بعد. يواصل Tepore المحاولة.',
      refused: 'رُفضت الرسالة. تحقق من العنوان.',
    },
  },
  remove: {
    action: 'إزالة من المنزل',
    title: 'إزالة {{member}}؟',
    message: 'لن يرى هذا الشخص منظمات الحرارة في «{{home}}» ولن يتحكم بها.',
    done: 'تمت إزالة {{member}}.',
  },
  transfer: {
    action: 'نقل الملكية',
    message:
      'تبقى عضوًا في «{{home}}». يمكن للمالك الجديد وحده دعوة الأشخاص أو إلغاء اقتران منظمات الحرارة أو إعادة المنزل إليك.',
    newOwner: 'المالك الجديد',
    chooseOwner: 'اختر المالك الجديد أولًا.',
    done: 'انتقلت ملكية «{{home}}» إلى {{member}}.',
  },
};
