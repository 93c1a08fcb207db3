import type { Catalog } from '../types';

export const server: Catalog<'he'>['server'] = {
  title: 'שרת',
  useAnother: 'שימוש בשרת אחר',
  current: 'שרת: {{server}}',
  explanation: 'אם לבית שלך יש שרת Tepore משלו, יש להזין את כתובתו. היא מופיעה בהודעת ההזמנה.',
  inUse: 'בשימוש כעת',
  addressLabel: 'כתובת השרת',
  submit: 'שימוש בשרת הזה',
  useDefault: 'חזרה לשרת ברירת המחדל',
  errors: {
    invalid: 'יש להזין כתובת כמו heat.example.com.',
    notHttps: 'אפליקציית Tepore משתמשת רק בחיבור מאובטח. הכתובת צריכה להתחיל ב־https.',
    unreachable:
      'אין תשובה מ־{{server}}. יש לבדוק את הכתובת ואת החיבור. השרת צריך גם אישור HTTPS תקף.',
    notTepore: 'הכתובת {{server}} עונה, אבל זה לא שרת Tepore.',
    wrongPath: 'אין שרת Tepore בכתובת {{server}}. כדאי לנסות אותה בלי החלק האחרון.',
    failing: 'יש כרגע תקלה בשרת {{server}}. אפשר לנסות שוב מאוחר יותר.',
  },
  switch: {
    title: 'להחליף שרת?',
    target: 'השרת החדש',
    message: 'כדאי להחליף רק אם אפשר לסמוך על מי שמנהל אותו. כתובת הדוא״ל ונתוני הבית יישמרו שם.',
    signOutEffect: 'הטלפון הזה ינותק ממנו. החימום ימשיך לפעול.',
    confirm: 'החלפה',
    signOutFailed:
      'השרת {{server}} לא הצליח לנתק את הטלפון הזה. אם מחליפים בכל זאת, הוא עשוי להמשיך לשלוח התראות ולספור את הטלפון כבבית או בחוץ.',
    confirmAnyway: 'להחליף בכל זאת',
    invalidLinkTitle: 'הקישור הזה לא תקין',
    invalidLinkMessage: 'הוא לא מפנה לשרת מאובטח (https). כדאי לבקש הזמנה חדשה.',
  },
  noPush: {
    title: 'ההתראות מגיעות בדוא״ל',
    detail: 'השרת הזה לא יכול לשלוח התראות לאפליקציה הזו.',
  },
};
