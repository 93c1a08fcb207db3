import type { Catalog } from '../types';

export const preferences: Catalog<'he'>['preferences'] = {
  title: 'תצוגה',
  automatic: 'אוטומטי',
  automaticDescription: 'לפי הטלפון הזה',
  temperatureScale: 'יחידת טמפרטורה',
  celsius: 'צלזיוס',
  fahrenheit: 'פרנהייט',
  clock: 'שעון',
  twelveHour: '12 שעות',
  twentyFourHour: '24 שעות',
  language: 'שפה',
  secondScale: 'הצגת הסולם השני',
};
