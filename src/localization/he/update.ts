import type { Catalog } from '../types';

export const update: Catalog<'he'>['update'] = {
  title: 'יש לעדכן את Tepore',
  message: 'הגרסה הזו ישנה מכדי לשלוט בחימום. בינתיים התרמוסטטים ממשיכים לפעול לפי ההגדרות שלהם.',
  openStore: 'לקבלת העדכון',
  serverOlder:
    'שרת Tepore פועל בגרסה ישנה יותר וייתכן שאינו תומך בכך. יש לבקש ממי שמנהל אותו לעדכן אותו.',
  unknownMode: 'החדר הזה במצב שהגרסה הזו אינה יכולה להציג.',
  unknownAlert: {
    title: 'נדרשת תשומת לב: {{name}}',
    message: 'יש לעדכן את Tepore כדי לראות את ההתראה.',
  },
};
