import type { Catalog } from '../types';

export const thermostat: Catalog<'he'>['thermostat'] = {
  title: 'תרמוסטט',
  modes: {
    auto: 'אוטומטי',
    tempManual: 'זמני',
    permManual: 'קבוע',
    holiday: 'חופשה',
    geoAway: 'בחוץ',
    unknown: 'מצב אחר',
  },
  heating: 'מחמם',
  online: 'מחובר',
  offline: 'מנותק',
  noReading: 'אין מדידה',
  faults: {
    notFollowing: 'המכשיר לא פועל לפי היעד שלו. כדאי לבדוק את הסוללות ואת ההתקנה.',
    unreachable: 'המכשיר לא מגיב. כדאי לבדוק את הסוללות ואת הקליטה.',
    wrongClock:
      'השעון של המכשיר שגוי, ולכן ייתכן שהחימום לא תואם למה שמוצג כאן. כדאי לבדוק את החיבור שלו לאינטרנט.',
    unknown: 'המכשיר מדווח על תקלה. יש לעדכן את Tepore כדי לראות מהי.',
  },
  offlineTitle: 'התרמוסטט מנותק',
  offlineMessage: 'נראה לאחרונה {{time}}. כדאי לבדוק את החשמל ואת ה־Wi-Fi.',
  removedTitle: 'התרמוסטט הזה כבר לא כאן',
  removedMessage: 'הצימוד שלו בוטל, או שהבית שלו כבר לא משותף איתך.',
  backToHomes: 'חזרה לבתים',
  unconfirmed: {
    title: 'ההגדרות לא אושרו',
    message: 'ייתכן שהתרמוסטט משתמש בהגדרות שונות מאלה שמוצגות כאן.',
  },
};
