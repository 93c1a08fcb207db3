export const homeList = {
  title: 'Homes',
  needsAttention: '{{name}}, needs attention',
  emptyTitle: 'No thermostats yet',
  emptyMessage: 'You will need the 12-character code printed on the device.',
  addFirst: 'Add your first thermostat',
  addToHome: 'Add a thermostat to this home',
  card: {
    inside: '{{temperature}} inside',
    setTo: 'Set to {{temperature}}',
    heatingOff: 'Heating off',
    noFrostProtection: 'no frost protection',
    until: 'until {{time}}',
    untilChanged: 'until you change it',
    untilReturn: 'until someone is home',
    lastSeen: 'seen {{time}}',
    holidayScheduled: 'Holiday starts {{time}}',
  },
} as const;
