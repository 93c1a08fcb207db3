import type { Catalog } from '../types';

export const devices: Catalog<'he'>['devices'] = {
  title: 'מכשירים',
  rooms: 'חדרים',
  unassigned: 'עדיין לא בחדר',
  addToRoom: 'הוספת {{name}} לחדר',
  addToNamedRoom: 'הוספה אל {{name}}',
  ownerOnly: 'רק לבעלים יש אפשרות לשנות את החדרים, דוד ההסקה והגשר.',
  valveCount: {
    one: 'שסתום אחד',
    other: '{{count}} שסתומים',
  },
  sensor: 'חיישן',
  window: 'חלון',
  state: {
    battery: 'סוללה {{percent}}',
    batteryLow: 'סוללה חלשה',
    unreachable: 'לא מגיב',
    open: 'פתוח',
    closed: 'סגור',
    on: 'פועל',
    off: 'כבוי',
  },
  boiler: {
    on: 'דוד ההסקה פועל',
    off: 'דוד ההסקה כבוי',
    unknown: 'מצב דוד ההסקה לא ידוע',
    none: 'אין ממסר לדוד ההסקה',
    noneHint: 'עם ממסר, Tepore מפעיל את הדוד כשחדר צריך חימום.',
    relay: 'מופעל על ידי ״{{name}}״',
    forRooms: 'עבור {{rooms}}, מאז {{time}}',
    startsSoon: 'יופעל בקרוב עבור {{rooms}}',
  },
  relay: {
    title: 'ממסר דוד ההסקה',
    hint: 'יש לבחור את הממסר שמחובר לדוד ההסקה.',
    noneFound: 'לא נמצא ממסר. אחרי צימוד ב-Zigbee2MQTT הוא יופיע כאן.',
    confirmTitle: 'האם ״{{name}}״ מפעיל את דוד ההסקה?',
    confirmMessage:
      'הממסר יופעל בכל פעם שחדר צריך חימום, גם בלילה וכשאין איש בבית, ויישאר כבוי בשאר הזמן. יש לוודא שהוא לא מפעיל שום דבר אחר.',
    confirm: 'כן, הוא של הדוד',
    replaceNote: 'הממסר הנוכחי יכובה קודם.',
    remove: 'הסרת הממסר',
    removeTitle: 'להפסיק להפעיל את דוד ההסקה?',
    removeMessage:
      'ממסר הדוד יכובה. אם שום דבר אחר לא מפעיל את הדוד, הרדיאטורים יישארו קרים ולא תהיה הגנה מקיפאון.',
  },
  bridge: {
    title: 'גשר',
    connected: {
      one: 'מחובר · מכשיר אחד',
      other: 'מחובר · {{count}} מכשירים',
    },
    lastSeen: 'לא מחובר · נראה {{time}}',
    unconfirmed: 'השינוי האחרון עדיין לא אושר',
    reconnect: 'חיבור מחדש',
    reconnectHint: 'למחשב חדש או לקובץ הגדרות שאבד',
  },
  childLock: {
    title: 'נעילת ילדים',
    label: 'נעילת ילדים של {{name}}',
    hint: 'נועלת את חוגת השסתום',
    pending: 'בהמתנה לשסתום…',
  },
  notices: {
    silentTitle: 'אין תגובה ב{{name}}',
    silent: 'יש לבדוק את הסוללות והקליטה של {{devices}}.',
  },
};
