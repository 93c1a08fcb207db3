export const account = {
  title: 'Account',
  name: {
    add: 'Add your name',
    title: 'Your name',
    explanation: 'Shown to the people who share your homes.',
    label: 'Name',
  },
  notifications: {
    title: 'Notifications',
    unavailable: 'Not reaching this phone',
    checkSettings: 'Allow notifications in the phone’s settings',
    kinds: {
      offline: 'Thermostat offline',
      backOnline: 'Thermostat back online',
      frostRisk: 'Frost risk',
      notWarming: 'Room not warming up',
      geoAway: 'Away and back',
      invite: 'New invites',
    },
  },
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    confirm: 'Sign out of this phone',
    message:
      'Your heating keeps running. This phone stops getting notifications and no longer counts for geolocation.',
  },
  deletion: {
    action: 'Delete account',
    warningTitle: 'This cannot be undone',
    warning: 'Your name, e-mail address and settings are erased, and every phone is signed out.',
    sharedHomes: 'Homes you share',
    sharedHomeQuestion: 'What should happen to {{home}}?',
    transferTo: 'Transfer to {{member}}',
    transferEffect: 'Programs and history are kept.',
    deleteHome: 'Delete it for everyone',
    deleteEffect:
      'Its thermostats are unpaired and will follow the default program, an offline one once it reconnects.',
    deletedHomes: 'Deleted with your account',
    joinedHomes: 'Homes you will leave',
    leaveEffect: 'The other members keep it.',
    confirmTitle: 'Delete your account?',
    confirmMessage: 'The account {{email}} will be erased for good.',
    confirm: 'Delete permanently',
    done: 'Your account was deleted.',
  },
} as const;
