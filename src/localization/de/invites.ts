import type { Catalog } from '../types';

export const invites: Catalog<'de'>['invites'] = {
  title: 'Einladungen',
  buttonLabel: {
    one: 'Einladungen, {{count}} offen',
    other: 'Einladungen, {{count}} offen',
  },
  emptyTitle: 'Keine Einladungen',
  emptyMessage: 'Um einem Zuhause beizutreten, bitte den Eigentümer, {{email}} einzuladen.',
  loadFailed: 'Deine Einladungen wurden nicht geladen',
  badge: 'Einladung',
  invitedBy: '{{owner}} lädt dich ein, die Heizung zu steuern.',
  namedOwner: '{{name}} ({{email}})',
  accept: 'Annehmen',
  acceptLabel: 'Einladung zu „{{home}}“ annehmen',
  accepted: 'Du bist „{{home}}“ beigetreten.',
  decline: 'Ablehnen',
  declineLabel: 'Einladung zu „{{home}}“ ablehnen',
  declined: 'Du hast die Einladung zu „{{home}}“ abgelehnt.',
};
