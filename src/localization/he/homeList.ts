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
    untilReturn: 'עד שמישהו יחזור',
    lastSeen: 'נראה {{time}}',
    holidayScheduled: 'תחילת החופשה: {{time}}',
  },
};
