import type { Catalog } from '../types';

export const bridge: Catalog<'he'>['bridge'] = {
  title: 'גשר Zigbee',
  introTitle: 'שימוש בשסתומים שכבר יש',
  introMessage: 'הגשר פועל לצד Zigbee2MQTT.',
  loadFailed: 'לא ניתן לטעון את הגשר',
  add: {
    title: 'הוספה',
    room: 'חדר',
    roomHint: 'מהשסתומים שהגשר מצא',
    thermostatHint: 'עם הקוד שעל התווית',
    bridgeHint: 'לשסתומי רדיאטור, חיישנים וממסר לדוד ההסקה',
    fromEmptyState: 'יש לי שסתומי Zigbee',
  },
  none: {
    title: 'אין גשר Zigbee',
    message: 'גשר מחבר לבית הזה שסתומים, חיישנים ואת דוד ההסקה.',
    action: 'חיבור גשר',
  },
  connect: {
    commandTitle: 'להרצה באותו מחשב',
    share: 'שיתוף הפקודה',
    shareFailed: 'השיתוף אינו זמין. אפשר להקליד את הפקודה.',
    waiting: 'בהמתנה לגשר…',
    codeLifetime: 'הקוד תקף לשימוש אחד, עד {{time}}.',
    expired: 'תוקף הקוד פג.',
    newCode: 'קוד חדש',
    accepted: 'הקוד התקבל. בהפעלה…',
    acceptedHint: 'אם הגשר לא עולה מעצמו, יש להריץ את הפקודה שלמעלה.',
    connected: 'הגשר מחובר',
    found: 'הגשר מצא {{valves}}.',
    againTitle: 'לבית הזה כבר יש גשר',
    again: 'יש לעצור אותו לפני הרצת הפקודה. החדרים, התוכניות וההיסטוריה נשמרים.',
    otherHome: 'בחירת בית אחר',
  },
  install: {
    title: 'איך מתקינים את הגשר',
    before:
      'נדרש מחשב בבית שפועל תמיד, עם Zigbee2MQTT 2.15 ו-Python 3.11 ומעלה. שם, בעותק של קוד המקור של Tepore, יש להריץ:',
    after:
      'לאחר מכן יש להריץ את הפקודה עם הקוד. הקובץ docs/first-room.md מסביר איך להפעיל את הגשר אוטומטית.',
  },
  faults: {
    offline: {
      title: 'הגשר לא מחובר',
      message: 'אם הוא פועל, החימום ממשיך לפי התוכנית. יש לוודא שהמחשב שלו פועל ומחובר.',
    },
    zigbeeDown: {
      title: 'אין תגובה מ-Zigbee2MQTT',
      message: 'הגשר לא מגיע לשסתומים ולדוד ההסקה. יש להפעיל מחדש את Zigbee2MQTT.',
    },
    boilerNotFollowing: {
      title: 'יש לבדוק את דוד ההסקה',
      message: 'הממסר שלו לא מגיב כנדרש. יש לבדוק את החשמל ואת קליטת ה-Zigbee.',
    },
  },
  remove: {
    action: 'הסרת הגשר',
    title: 'להסיר את גשר ה-Zigbee?',
    rooms: 'הפעולה תמחק את {{rooms}} לכל בני הבית, עם התוכניות וההיסטוריה. אי אפשר לבטל אותה.',
    noRooms: 'אפשר לחבר אותו שוב עם קוד חדש.',
    valves: 'השסתומים בחדרי הגשר יכוונו ל-{{temperature}} ולא יפעלו עוד לפי תוכנית.',
    offline: 'הגשר לא מחובר, ולכן ימשיך לחמם כרגיל עד שיתחבר שוב.',
    done: 'הגשר הוסר.',
  },
};
