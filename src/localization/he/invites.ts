import type { Catalog } from '../types';

export const invites: Catalog<'he'>['invites'] = {
  title: 'הזמנות',
  buttonLabel: {
    one: 'הזמנות, אחת ממתינה',
    other: 'הזמנות, {{count}} ממתינות',
  },
  emptyTitle: 'אין הזמנות',
  emptyMessage: 'כדי להצטרף לבית, יש לבקש מהבעלים להזמין את {{email}}.',
  loadFailed: 'לא הצלחנו לטעון את ההזמנות שלך',
  badge: 'הזמנה',
  invitedBy: 'קיבלת הזמנה מאת {{owner}} לשלוט בחימום.',
  namedOwner: '{{name}} ({{email}})',
  accept: 'אישור',
  acceptLabel: 'אישור ההזמנה אל {{home}}',
  accepted: 'הצטרפת אל ״{{home}}״.',
  decline: 'דחייה',
  declineLabel: 'דחיית ההזמנה אל {{home}}',
  declined: 'דחית את ההזמנה אל ״{{home}}״.',
};
