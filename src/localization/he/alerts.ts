import type { Catalog } from '../types';

export const alerts: Catalog<'he'>['alerts'] = {
  frostRisk: {
    title: 'סכנת קיפאון: {{name}}',
    message: 'קרוב לקיפאון מאז {{time}}. כדאי לחמם את החדר כדי להגן על הצנרת.',
    poweredOffMessage:
      'קרוב לקיפאון מאז {{time}}, והתרמוסטט כבוי. כדאי להפעיל אותו כדי להגן על הצנרת.',
  },
  notWarming: {
    title: 'החדר {{name}} לא מתחמם',
    message: 'החימום פועל יותר משעתיים ללא השפעה. כדאי לבדוק את הדוד ואת החלונות.',
  },
  backOnline: {
    title: 'החיבור אל {{name}} חזר',
    message: 'החיבור חודש בשעה {{time}}.',
  },
};
