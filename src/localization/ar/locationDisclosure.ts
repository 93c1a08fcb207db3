import type { Catalog } from '../types';

export const locationDisclosure: Catalog<'ar'>['locationDisclosure'] = {
  title: 'يحتاج Tepore إلى موقعك',
  message:
    'يستخدم Tepore بيانات الموقع لخفض التدفئة عند مغادرتك المنزل ورفعها عند عودتك، حتى عندما يكون التطبيق مغلقًا أو غير مستخدم.',
};
