export const update = {
  title: 'Update Tepore',
  message:
    'This version is too old to control your heating. Your thermostats keep following their settings in the meantime.',
  openStore: 'Get the update',
  serverOlder:
    'Your Tepore server runs an older version and may not support this. Ask whoever runs it to update it.',
  unknownMode: 'This room is in a mode that this version cannot show.',
  unknownAlert: {
    title: '{{name}} needs attention',
    message: 'Update Tepore to see this alert.',
  },
} as const;
