import type { Catalog } from '../types';

export const homeMenu: Catalog<'he'>['homeMenu'] = {
  open: 'אפשרויות עבור {{home}}',
  ownedBy: 'שותף איתך על ידי {{owner}}',
  memberCount: {
    one: 'חבר אחד',
    two: 'שני חברים',
    other: '{{count}} חברים',
  },
  rename: 'שינוי שם הבית',
  nameLabel: 'שם הבית',
  timeZone: {
    title: 'לעבור לשעון {{zone}}?',
    message: 'כל התוכניות בבית הזה יפעלו לפי שעון {{zone}}, שבו השעה כעת {{time}}.',
    confirm: 'שינוי אזור הזמן',
  },
  leave: {
    action: 'עזיבת הבית',
    title: 'לעזוב את ״{{home}}״?',
    message: 'לא תהיה לך עוד גישה לתרמוסטטים שלו. כדי לחזור תידרש הזמנה חדשה.',
    done: 'עזבת את ״{{home}}״.',
  },
  delete: {
    action: 'מחיקת הבית',
    title: 'למחוק את ״{{home}}״?',
    message:
      'הבית יימחק אצל כל החברים. התוכניות וההיסטוריה של כל החדרים יימחקו. צימוד תרמוסטטי הקיר יבוטל והם יפעלו לפי תוכנית ברירת המחדל. אי אפשר לבטל את הפעולה.',
    done: 'הבית ״{{home}}״ נמחק.',
    offlineNote: 'תרמוסטט לא מחובר ישמור על הגדרותיו עד שיתחבר שוב.',
  },
};
