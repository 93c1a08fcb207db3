import type { Catalog } from '../types';

export const program: Catalog<'he'>['program'] = {
  title: 'תוכנית שבועית',
  scenarios: {
    label: 'שלבים ביום',
    option: {
      one: 'שלב אחד',
      other: '{{count}} שלבים',
    },
    reduceTitle: 'לעבור ל־4 שלבים?',
    reduceMessage:
      'בכל יום יישארו ארבעת השלבים הראשונים, והרביעי יימשך עד חצות. דבר לא ישתנה בתרמוסטט עד לשמירה.',
    reduce: 'השארת ארבעת הראשונים',
  },
  day: 'יום',
  editDay: 'עריכת {{day}}',
  timeline: 'ציר הזמן של {{day}}',
  dragHint: 'גוררים נקודה כדי לשנות שעה',
  band: {
    title: '{{day}}, שלב {{number}}',
    label: 'שלב {{number}}: {{temperature}} מ־{{start}} עד {{end}}',
    temperature: 'טמפרטורה',
    start: 'התחלה',
    end: 'סיום',
    alwaysMidnight: 'תמיד בחצות',
    limits:
      'הטווח האפשרי הוא מ־{{earliest}} עד {{latest}}. להרחבה, קודם יש להזיז את השלבים הסמוכים.',
  },
  copy: {
    open: 'העתקת {{day}} לימים אחרים',
    title: 'העתקת {{day}} אל',
    presets: 'קבוצות ימים',
    weekdays: 'שני–שישי',
    weekend: 'שבת–ראשון',
    allDays: 'כל הימים',
    confirm: {
      one: 'החלפת יום אחד',
      two: 'החלפת שני ימים',
      other: 'החלפת {{count}} ימים',
    },
    chooseDay: 'יש לבחור יום',
  },
  load: {
    open: 'טעינה מתרמוסטט אחר',
    message: 'השבוע שלו יחליף את זה שמוצג כאן. דבר לא ישתנה עד לשמירה.',
    loaded: 'התוכנית של {{name}} נטענה. יש לשמור כדי להשתמש בה.',
  },
  save: 'שמירת התוכנית',
  status: {
    saved: 'זו התוכנית שבתרמוסטט',
    confirmed: 'נשמרה ואושרה על ידי התרמוסטט',
    unsaved: 'יש שינויים שלא נשמרו',
    saving: 'בהמתנה לאישור התרמוסטט…',
    failed: 'לא התקבל אישור. השינויים שלך עדיין כאן.',
    unconfirmed: 'ייתכן שהתרמוסטט פועל לפי תוכנית אחרת',
  },
  conflict: {
    message: 'מישהו שינה את התוכנית בזמן העריכה. שמירה תחליף את השינויים שלו.',
    discard: 'ויתור על שלי',
  },
  startingWeek: {
    title: 'שבוע התחלתי',
    kinds: {
      living: 'סלון',
      kitchen: 'מטבח',
      bedroom: 'חדר שינה',
      bathroom: 'אמבטיה',
      kids: 'ילדים',
      office: 'משרד',
      guest: 'אורחים',
    },
    copy: 'העתקה…',
    copyFrom: 'העתקת השבוע של',
    range: 'בין {{min}} ל־{{max}}. אפשר לערוך בהמשך.',
    offerTitle: 'שבוע עבור {{name}}',
    offerMessage: 'יש לבחור את סוג החדר. בכל שבוע החימום יורד בלילה.',
    use: 'שימוש בשבוע הזה',
    choose: 'יש לבחור שבוע',
    saved: 'השבוע החדש פועל ב{{name}}',
  },
};
