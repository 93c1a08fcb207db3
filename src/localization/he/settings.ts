import type { Catalog } from '../types';

export const settings: Catalog<'he'>['settings'] = {
  title: 'הגדרות',
  name: {
    label: 'שם',
    save: 'שמירת השם',
    saved: 'השם נשמר',
  },
  offset: {
    title: 'תיקון טמפרטורה',
    preview: 'חיישן {{raw}} · מוצג {{corrected}}',
    noReading: 'עדיין אין מדידה מהחיישן',
  },
  eco: {
    title: 'טמפרטורת חיסכון',
    caption: 'כשכולם בחוץ',
    adjusted: 'אי אפשר לכוון את התרמוסטט הזה ל־{{chosen}}, ולכן הוא יפעל לפי {{applied}}.',
  },
  device: {
    title: 'מכשיר',
    serial: 'מספר סידורי',
    firmware: 'קושחה',
    unknownFirmware: 'לא דווח',
  },
  unpair: {
    action: 'ביטול צימוד התרמוסטט',
    title: 'לבטל את הצימוד של {{name}}?',
    message:
      'התוכנית השבועית, החופשה, ההיסטוריה והפעילות שלו יימחקו אצל כל חברי הבית. התרמוסטט יפעל לפי תוכנית ברירת המחדל, ואפשר יהיה לצמד אותו שוב עם הקוד שלו.',
    confirm: 'ביטול צימוד ומחיקה',
    done: 'הצימוד של {{name}} בוטל.',
  },
};
