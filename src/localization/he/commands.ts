import type { Catalog } from '../types';

export const commands: Catalog<'he'>['commands'] = {
  sending: 'בשליחה…',
  outcomes: {
    acked: '{{name}}: השינוי אושר.',
    failed: 'השינוי נכשל. אין תגובה מהתרמוסטט {{name}}.',
    unknown: 'התוצאה לא ידועה. ייתכן שהשינוי לא הגיע אל {{name}}.',
    cancelled: 'שליחת השינוי אל {{name}} נקטעה.',
    undelivered: 'השינוי נכשל. הוא לא הגיע אל {{name}}.',
  },
  roomsFailed: 'השינוי נכשל או לא אושר עבור {{names}}.',
  blocks: {
    noConnection: 'אי אפשר לשלוט בחימום ללא חיבור.',
    offline: 'אי אפשר לשלוט בחימום כשהתרמוסטט מנותק.',
    poweredOff: 'כדי לשנות את החימום, יש להפעיל את התרמוסטט.',
  },
  submittedAt: 'נשלח: {{time}}.',
  resumeUnconfirmed:
    'לא התקבל אישור עבור {{names}}. ייתכן שהחימום שם יישאר במצב חיסכון עד שהמכשיר יגיב.',
};
