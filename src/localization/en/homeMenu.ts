export const homeMenu = {
  open: 'Options for {{home}}',
  ownedBy: 'Shared with you by {{owner}}',
  memberCount: { one: '{{count}} member', other: '{{count}} members' },
  rename: 'Rename home',
  nameLabel: 'Home name',
  timeZone: {
    title: 'Switch to {{zone}} time?',
    message: 'Every program in this home will follow the clock in {{zone}}, where it is {{time}}.',
    confirm: 'Change time zone',
  },
  leave: {
    action: 'Leave home',
    title: 'Leave {{home}}?',
    message: 'You will no longer see or control its thermostats. To return, you need a new invite.',
    done: 'You left {{home}}.',
  },
  delete: {
    action: 'Delete home',
    title: 'Delete {{home}}?',
    message:
      'Every member loses this home. Every room loses its program and history. Wall thermostats are unpaired and will follow the default program. This cannot be undone.',
    done: '{{home}} was deleted.',
    offlineNote: 'An offline thermostat keeps its present settings until it reconnects.',
  },
} as const;
