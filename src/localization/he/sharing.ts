import type { Catalog } from '../types';

export const sharing: Catalog<'he'>['sharing'] = {
  title: 'שיתוף',
  members: 'חברים',
  roles: {
    owner: 'בעלים',
    member: 'חבר',
  },
  ownerOnly: 'רק הבעלים יכולים להזמין או להסיר אנשים.',
  homeRemovedTitle: 'הבית הזה כבר לא זמין',
  homeRemovedMessage: 'הוא נמחק, או שכבר אינו משותף איתך.',
  form: {
    title: 'שיתוף הבית',
    message: 'חברים יכולים לראות כל תרמוסטט ולשלוט בו. הזמנה וביטול צימוד שמורים רק לך.',
    emailLabel: 'כתובת אימייל',
    send: 'שליחת הזמנה',
    sent: 'נוצרה הזמנה עבור {{email}}.',
  },
  invited: {
    title: 'מוזמנים',
    loadFailed: 'לא הצלחנו לטעון את ההזמנות',
    expiresIn: {
      one: 'תפוג בעוד יום',
      two: 'תפוג בעוד יומיים',
      other: 'תפוג בעוד {{count}} ימים',
    },
    expiresSoon: 'תפוג בתוך יממה',
    expired: 'פג תוקף',
    declined: 'נדחתה',
    revoke: 'ביטול',
    revokeLabel: 'ביטול ההזמנה של {{email}}',
    revoked: 'ההזמנה של {{email}} בוטלה.',
    resend: 'הזמנה מחדש',
    dismiss: 'הסרה מהרשימה',
    mail: {
      sending: 'הדוא״ל נשלח כעת…',
      delayed: 'הדוא״ל עוד לא נשלח. Tepore ממשיך לנסות.',
      refused: 'הדוא״ל נדחה. יש לבדוק את הכתובת.',
    },
  },
  remove: {
    action: 'הסרה מהבית',
    title: 'להסיר את {{member}}?',
    message: 'הגישה של האדם הזה לתרמוסטטים של ״{{home}}״ תבוטל.',
    done: 'הסרת את {{member}}.',
  },
  transfer: {
    action: 'העברת בעלות',
    message:
      'החברות שלך בבית ״{{home}}״ תישאר. רק הבעלים החדשים יוכלו להזמין אנשים, לבטל צימוד או להחזיר לך את הבית.',
    newOwner: 'בעלים חדשים',
    chooseOwner: 'קודם יש לבחור בעלים חדשים.',
    done: 'הבעלות על ״{{home}}״ עברה אל {{member}}.',
  },
};
