import type { Catalog } from '../types';

export const account: Catalog<'he'>['account'] = {
  title: 'חשבון',
  name: {
    add: 'הוספת השם שלך',
    title: 'השם שלך',
    explanation: 'השם מוצג למי שחולקים איתך בית.',
    label: 'שם',
  },
  notifications: {
    title: 'התראות',
    unavailable: 'לא מגיעות לטלפון הזה',
    checkSettings: 'יש לאפשר התראות בהגדרות הטלפון',
    kinds: {
      offline: 'התרמוסטט התנתק',
      backOnline: 'התרמוסטט התחבר מחדש',
      frostRisk: 'סכנת קיפאון',
      notWarming: 'החדר לא מתחמם',
      geoAway: 'יציאה וחזרה',
      invite: 'הזמנות חדשות',
    },
  },
  signOut: {
    action: 'התנתקות',
    title: 'להתנתק?',
    confirm: 'התנתקות בטלפון הזה',
    message: 'החימום ימשיך לפעול. הטלפון הזה יפסיק לקבל התראות ולא ייכלל עוד בזיהוי המיקום.',
  },
  deletion: {
    action: 'מחיקת החשבון',
    warningTitle: 'אי אפשר לבטל את הפעולה',
    warning: 'השם, כתובת האימייל וההגדרות שלך יימחקו, וכל הטלפונים ינותקו.',
    sharedHomes: 'בתים ששיתפת',
    sharedHomeQuestion: 'מה לעשות עם ״{{home}}״?',
    transferTo: 'העברה אל {{member}}',
    transferEffect: 'התוכניות וההיסטוריה יישמרו.',
    deleteHome: 'מחיקה אצל כולם',
    deleteEffect: 'צימוד התרמוסטטים יבוטל והם יפעלו לפי תוכנית ברירת המחדל ברגע שיהיו מחוברים.',
    deletedHomes: 'יימחקו עם החשבון',
    joinedHomes: 'בתים שהחברות בהם תסתיים',
    leaveEffect: 'הבית יישאר אצל שאר החברים.',
    confirmTitle: 'למחוק את החשבון?',
    confirmMessage: 'החשבון {{email}} יימחק לצמיתות.',
    confirm: 'מחיקה לצמיתות',
    done: 'החשבון שלך נמחק.',
  },
};
