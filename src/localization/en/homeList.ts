export const homeList = {
  title: 'Homes',
  needsAttention: '{{name}}, needs attention',
  emptyTitle: 'No thermostats yet',
  emptyMessage: 'You will need the 12-character code printed on the device.',
  emptySharedMessage: 'Only the owner can add one here. You can add yours to a home of your own.',
  addFirst: 'Add your first thermostat',
  addAnother: 'Add a thermostat',
  card: {
    inside: '{{temperature}} inside',
    setTo: 'Set to {{temperature}}',
    heatingOff: 'Heating off',
    noFrostProtection: 'no frost protection',
    until: 'until {{time}}',
    untilChanged: 'until you change it',
    lastSeen: 'seen {{time}}',
  },
  summary: {
    heating: {
      one: '{{count}} room heating',
      other: '{{count}} rooms heating',
    },
    turnedDown: {
      one: '{{count}} room turned down',
      other: '{{count}} rooms turned down',
    },
    idle: 'Nothing is heating',
    offline: 'No room is online',
    range: '{{minimum}} to {{maximum}} inside',
    end: {
      setback: 'I’m back',
      boost: 'Stop',
      holiday: 'End holiday',
      holidayPause: 'End pause',
    },
  },
  plan: {
    title: 'Plan',
    message: 'One-off changes. The weekly program stays as it is.',
  },
  otherHome: {
    show: 'Show',
    frostMessage: 'Near freezing in {{names}}.',
  },
  order: {
    title: 'Reorder rooms',
    message: 'Every member sees this order.',
    moveUp: 'Move {{name}} up',
    moveDown: 'Move {{name}} down',
  },
} as const;
