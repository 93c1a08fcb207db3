export const notices = {
  dismiss: 'Got it',
  titles: {
    membershipRemoved: 'You were removed from {{home}}',
    homeDeleted: '{{home}} was deleted',
    ownershipReceived: 'You now own {{home}}',
    ecoEnded: 'Eco ended in {{home}}',
  },
  messages: {
    membershipRemoved: 'The owner no longer shares its thermostats with you.',
    homeDeleted:
      'The owner deleted it. Its wall thermostats follow the default program, an offline one once it reconnects.',
    ownershipReceived: 'You can invite people, pair thermostats and set its location.',
    participationEnded:
      'A phone stopped participating ({{member}}). The program runs until the next time everyone leaves.',
    locationOff:
      'Location was switched off on a phone ({{member}}). The program runs until the next time everyone leaves.',
    presenceExpired:
      'A phone did not report for 48 hours ({{member}}). The program runs until the next time everyone leaves.',
  },
} as const;
