export const room = {
  health: {
    noReading: {
      title: '{{name}} has no temperature reading',
      message:
        'Check the sensor and its batteries. Until it works again, the room may be too cold or too warm.',
    },
    roomSensorSilent: {
      title: 'The room sensor in {{name}} is silent',
      message:
        'The valves use their own readings for now. Check the sensor’s batteries and signal.',
    },
    lowBattery: {
      title: '{{name}} needs new batteries',
      level: 'They are at {{level}}. Replace them soon to keep the heating working.',
      advice: 'Replace them soon to keep the heating working.',
      device: '{{title}}: {{device}}',
    },
    labels: {
      noReading: 'No reading',
      roomSensorSilent: 'Sensor silent',
      lowBattery: 'Low battery',
      battery: 'Battery',
      batteryLevel: 'Battery {{level}}',
      batteryGood: 'Good',
    },
  },
  settings: {
    preheat: {
      title: 'Preheat',
      label: 'Be warm on time',
      help: 'Starts heating early, and learns how long this room takes.',
    },
    windowPause: {
      title: 'Open window',
      label: 'Pause the heating',
      help: 'When a contact, a valve or a fast fall in temperature shows an open window.',
    },
    allOn: 'Turn on in all rooms',
    allOff: 'Turn off in all rooms',
    needsUpdate: 'Update this thermostat to use this.',
  },
  offer: {
    title: 'Have {{name}} warm on time?',
    message:
      'Preheat starts early, so the room is warm when a stage begins. You can change it in Settings.',
    accept: 'Turn on preheat',
  },
  preheating: 'Preheating',
  preheatingFor: 'Preheating for {{time}}',
  warmBy: '{{temperature}} by {{time}}',
  startedEarly: 'Started {{duration}} early',
  expected: '{{temperature}} at about {{time}}',
  lateForDue: 'It won’t make it in time: expected at about {{time}}',
  lateForChange: 'It won’t reach {{temperature}} before the next change',
  windowOpen: 'Window open',
  pausedUntil: 'Paused until {{time}}',
  pausedUntilClosed: 'Paused until the window closes',
  heatNow: 'Heat now',
  heatNowIn: 'Heat now in {{name}}',
} as const;
