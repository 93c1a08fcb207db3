import type { Catalog } from '../types';

export const homeList: Catalog<'he'>['homeList'] = {
  title: 'בתים',
  needsAttention: '{{name}}, נדרשת בדיקה',
  emptyTitle: 'עדיין אין תרמוסטטים',
  emptyMessage: 'יש להכין את הקוד בן 12 התווים שמודפס על המכשיר.',
  emptySharedMessage: 'רק הבעלים יכולים להוסיף כאן תרמוסטט. את שלך אפשר להוסיף לבית משלך.',
  addFirst: 'הוספת תרמוסטט ראשון',
  addAnother: 'הוספת תרמוסטט',
  card: {
    inside: '{{temperature}} בפנים',
    setTo: 'יעד {{temperature}}',
    heatingOff: 'החימום כבוי',
    noFrostProtection: 'ללא הגנה מקיפאון',
    until: 'עד {{time}}',
    untilChanged: 'עד לשינוי הבא',
    lastSeen: 'נראה {{time}}',
  },
  summary: {
    heating: {
      one: 'חדר אחד בחימום',
      other: '{{count}} חדרים בחימום',
    },
    turnedDown: {
      one: 'חדר אחד הונמך',
      other: '{{count}} חדרים הונמכו',
    },
    idle: 'אין חימום כעת',
    offline: 'אף חדר לא מחובר',
    range: '{{minimum}} עד {{maximum}} בפנים',
    end: {
      setback: 'חזרתי',
      boost: 'עצירה',
      holiday: 'סיום החופשה',
      holidayPause: 'סיום ההשהיה',
    },
  },
  plan: {
    title: 'תכנון',
    message: 'שינויים חד־פעמיים. התוכנית השבועית לא משתנה.',
  },
  otherHome: {
    show: 'הצגה',
    frostMessage: 'קרוב לקיפאון: {{names}}.',
  },
  order: {
    title: 'סידור החדרים',
    message: 'כל החברים רואים את הסדר הזה.',
    moveUp: 'העברת {{name}} למעלה',
    moveDown: 'העברת {{name}} למטה',
  },
};
