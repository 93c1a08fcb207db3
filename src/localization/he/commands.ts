import type { Catalog } from '../types';

export const commands: Catalog<'he'>['commands'] = {
  sending: 'בשליחה…',
  outcomes: {
    acked: '{{name}}: השינוי אושר.',
    failed: 'השינוי נכשל. אין תגובה מהתרמוסטט {{name}}.',
    unknown: 'התוצאה לא ידועה. ייתכן שהשינוי לא הגיע אל {{name}}.',
    cancelled: 'שליחת השינוי אל {{name}} נקטעה.',
  },
  blocks: {
    noConnection: 'אי אפשר לשלוט בחימום ללא חיבור.',
    offline: 'אי אפשר לשלוט בחימום כשהתרמוסטט מנותק.',
    poweredOff: 'כדי לשנות את החימום, יש להפעיל את התרמוסטט.',
  },
};
