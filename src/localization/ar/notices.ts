import type { Catalog } from '../types';

export const notices: Catalog<'ar'>['notices'] = {
  dismiss: 'حسنًا',
  titles: {
    membershipRemoved: 'تمت إزالتك من {{home}}',
    homeDeleted: 'حُذف {{home}}',
    ownershipReceived: 'أنت الآن مالك {{home}}',
    ecoEnded: 'انتهى وضع التوفير في {{home}}',
  },
  messages: {
    membershipRemoved: 'لم يعد المالك يشارك منظمات الحرارة معك.',
    homeDeleted: 'حذفه المالك. تتبع منظمات الحرارة الجدارية فيه البرنامج الافتراضي متى كانت متصلة.',
    ownershipReceived: 'يمكنك دعوة الأشخاص وإقران منظمات الحرارة وتحديد موقعه.',
    participationEnded:
      'توقف أحد الهواتف عن المشاركة ({{member}}). يعمل البرنامج إلى أن يغادر الجميع مجددًا.',
    locationOff:
      'أُوقف الموقع على أحد الهواتف ({{member}}). يعمل البرنامج إلى أن يغادر الجميع مجددًا.',
    presenceExpired:
      'لم يرسل أحد الهواتف تحديثًا لمدة 48 ساعة ({{member}}). يعمل البرنامج إلى أن يغادر الجميع مجددًا.',
  },
};
