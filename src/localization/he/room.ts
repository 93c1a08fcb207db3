import type { Catalog } from '../types';

export const room: Catalog<'he'>['room'] = {
  health: {
    noReading: {
      title: 'אין קריאת טמפרטורה מ־{{name}}',
      message:
        'כדאי לבדוק את החיישן ואת הסוללות שלו. עד שיחזור לפעול, החדר עלול להיות קר מדי או חם מדי.',
    },
    roomSensorSilent: {
      title: 'חיישן החדר של {{name}} לא מגיב',
      message: 'בינתיים השסתומים משתמשים בקריאות שלהם. כדאי לבדוק את הסוללות ואת הקליטה של החיישן.',
    },
    lowBattery: {
      title: 'צריך סוללות חדשות ב־{{name}}',
      level: 'נותרו {{level}}. כדאי להחליף אותן בקרוב כדי שהחימום ימשיך לפעול.',
      advice: 'כדאי להחליף אותן בקרוב כדי שהחימום ימשיך לפעול.',
      device: '{{title}}: {{device}}',
    },
    labels: {
      noReading: 'אין קריאה',
      roomSensorSilent: 'החיישן לא מגיב',
      lowBattery: 'סוללה חלשה',
      battery: 'סוללה',
      batteryLevel: 'סוללה {{level}}',
      batteryGood: 'תקינה',
    },
  },
  settings: {
    preheat: {
      title: 'חימום מקדים',
      label: 'חם בזמן',
      help: 'החימום מתחיל מוקדם ולומד כמה זמן החדר הזה צריך.',
    },
    windowPause: {
      title: 'חלון פתוח',
      label: 'השהיית החימום',
      help: 'כשחיישן חלון, שסתום או ירידה מהירה בטמפרטורה מעידים על חלון פתוח.',
    },
    allOn: 'הפעלה בכל החדרים',
    allOff: 'כיבוי בכל החדרים',
    needsUpdate: 'יש לעדכן את התרמוסטט הזה כדי להשתמש בזה.',
  },
  offer: {
    title: 'לחמם את {{name}} בזמן?',
    message: 'חימום מקדים מתחיל מוקדם, כך שהחדר חם כשהשלב מתחיל. אפשר לשנות זאת בהגדרות.',
    accept: 'הפעלה',
  },
  preheating: 'חימום מקדים',
  preheatingFor: 'חימום מקדים ל־{{time}}',
  warmBy: '{{temperature}} עד {{time}}',
  startedEarly: 'התחיל {{duration}} מראש',
  expected: '{{temperature}} בערך ב־{{time}}',
  lateForDue: 'לא יתחמם בזמן: צפוי בערך ב־{{time}}',
  lateForChange: 'לא יגיע ל־{{temperature}} לפני השינוי הבא',
  windowOpen: 'חלון פתוח',
  pausedUntil: 'מושהה עד {{time}}',
  pausedUntilClosed: 'מושהה עד לסגירת החלון',
  heatNow: 'לחמם עכשיו',
  heatNowIn: 'לחמם עכשיו את {{name}}',
};
