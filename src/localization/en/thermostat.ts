export const thermostat = {
  title: 'Thermostat',
  modes: {
    auto: 'Auto',
    tempManual: 'Temporary',
    permManual: 'Permanent',
    holiday: 'Holiday',
    geoAway: 'Away',
    unknown: 'Other mode',
  },
  heating: 'Heating',
  online: 'Online',
  offline: 'Offline',
  noReading: 'No reading',
  faults: {
    notFollowing:
      'The device is not following its target. Check its batteries and that it is mounted properly.',
    unreachable: 'The device is not responding. Check its batteries and signal.',
    wrongClock:
      'The device’s clock is wrong, so the heating may not match what you see here. Check its internet connection.',
    unknown: 'The device reports a problem. Update Tepore to see which.',
  },
  offlineTitle: 'Thermostat offline',
  offlineMessage: 'Last seen {{time}}. Check its power and Wi-Fi.',
  removedTitle: 'This thermostat is no longer here',
  removedMessage: 'It was unpaired, or its home is no longer shared with you.',
  backToHomes: 'Back to homes',
  unconfirmed: {
    title: 'Settings not confirmed',
    message: 'The thermostat may be using different settings from those shown here.',
  },
} as const;
