export const rooms = {
  newTitle: 'New room',
  add: 'Add room',
  addFirst: 'Add your first room',
  added: '{{name}} was added.',
  edit: 'Change devices',
  editHint:
    'The program and history stay. A valve that you take out is set to {{temperature}} and then left alone.',
  saved: 'The devices of {{name}} were saved.',
  missing: 'This room is no longer here',
  radiators: 'Radiators',
  noValves: 'No free valve has been found. Pair one in Zigbee2MQTT, and it appears here.',
  valveRequired: 'Choose at least one valve.',
  tooManyDevices: 'Choose at most {{limit}}.',
  sensors: 'Sensors, optional',
  temperature: 'Temperature',
  temperatureHint:
    'With a sensor, the room reaches the target, and not just the air by the radiator.',
  window: 'Window',
  windowHint: 'The heating pauses while one of these is open.',
  none: 'None',
  noneFound: 'None found',
  remove: {
    action: 'Remove room',
    title: 'Remove {{name}}?',
    message:
      'Its weekly program, holiday, history and activity are deleted for everyone in this home. Its valves are set to {{temperature}}, and then follow no program and no longer start the boiler. You can add them to another room.',
    confirm: 'Remove and delete',
    done: '{{name}} was removed.',
  },
} as const;
