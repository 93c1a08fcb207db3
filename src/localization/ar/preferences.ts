import type { Catalog } from '../types';

export const preferences: Catalog<'ar'>['preferences'] = {
  title: 'العرض',
  automatic: 'تلقائي',
  automaticDescription: 'حسب إعداد الهاتف',
  temperatureScale: 'وحدة الحرارة',
  celsius: 'مئوية',
  fahrenheit: 'فهرنهايت',
  clock: 'نظام الوقت',
  twelveHour: '12 ساعة',
  twentyFourHour: '24 ساعة',
  language: 'اللغة',
  secondScale: 'إظهار المقياس الثاني',
};
