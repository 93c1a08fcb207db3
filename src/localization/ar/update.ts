import type { Catalog } from '../types';

export const update: Catalog<'ar'>['update'] = {
  title: 'حدّث Tepore',
  message:
    'هذا الإصدار أقدم من أن يتحكم في التدفئة. تواصل منظمات الحرارة العمل وفق إعداداتها في هذه الأثناء.',
  openStore: 'تنزيل التحديث',
  serverOlder: 'يعمل خادم Tepore بإصدار أقدم وقد لا يدعم هذا الإجراء. اطلب من المسؤول عنه تحديثه.',
  unknownMode: 'هذه الغرفة في وضع لا يستطيع هذا الإصدار عرضه.',
  unknownAlert: {
    title: '{{name}} بحاجة إلى انتباهك',
    message: 'حدّث Tepore لعرض هذا التنبيه.',
  },
};
