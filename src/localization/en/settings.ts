export const settings = {
  title: 'Settings',
  name: {
    label: 'Name',
    save: 'Save name',
    saved: 'Name saved',
  },
  offset: {
    title: 'Temperature correction',
    preview: 'Sensor {{raw}} · shown as {{corrected}}',
    noReading: 'No reading from the sensor yet',
  },
  eco: {
    title: 'Eco temperature',
    caption: 'when everyone is away',
    adjusted: 'This thermostat cannot be set to {{chosen}}, so it uses {{applied}} instead.',
  },
  device: {
    title: 'Device',
    serial: 'Serial number',
    firmware: 'Firmware',
    unknownFirmware: 'Not reported',
  },
  unpair: {
    action: 'Unpair thermostat',
    title: 'Unpair {{name}}?',
    message:
      'Its weekly program, holiday, history and activity are deleted for everyone in this home. The thermostat will follow the default program, and can be paired again with its code.',
    confirm: 'Unpair and delete',
    done: '{{name}} was unpaired.',
    offlineMessage:
      'Its weekly program, holiday, history and activity are deleted for everyone in this home. It is offline, so it keeps its present settings for now. Once it reconnects, it will follow the default program and can be paired again with its code.',
  },
} as const;
