import type { Catalog } from '../types';

export const invites: Catalog<'ar'>['invites'] = {
  title: 'الدعوات',
  buttonLabel: {
    zero: 'الدعوات، لا دعوات معلّقة',
    one: 'الدعوات، دعوة معلّقة',
    two: 'الدعوات، دعوتان معلّقتان',
    few: 'الدعوات، {{count}} دعوات معلّقة',
    many: 'الدعوات، {{count}} دعوة معلّقة',
    other: 'الدعوات، {{count}} دعوة معلّقة',
  },
  emptyTitle: 'لا توجد دعوات',
  emptyMessage: 'للانضمام إلى منزل، اطلب من مالكه دعوة {{email}}.',
  loadFailed: 'تعذّر تحميل دعواتك',
  badge: 'دعوة',
  invitedBy: 'وصلتك دعوة من {{owner}} للتحكم في التدفئة.',
  namedOwner: '{{name}} ({{email}})',
  accept: 'قبول',
  acceptLabel: 'قبول الدعوة إلى {{home}}',
  accepted: 'انضممت إلى «{{home}}».',
  decline: 'رفض',
  declineLabel: 'رفض الدعوة إلى {{home}}',
  declined: 'رفضت الدعوة إلى «{{home}}».',
};
