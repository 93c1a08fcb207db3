export const bridge = {
  title: 'Zigbee bridge',
  introTitle: 'Use the valves you have',
  introMessage: 'The bridge runs beside Zigbee2MQTT.',
  loadFailed: 'The bridge could not be loaded',
  add: {
    title: 'Add',
    room: 'Room',
    roomHint: 'From the valves that your bridge has found',
    thermostatHint: 'With the code on its label',
    bridgeHint: 'For radiator valves, sensors and a boiler relay',
    fromEmptyState: 'I have Zigbee radiator valves',
  },
  none: {
    title: 'No Zigbee bridge',
    message: 'A bridge brings radiator valves, sensors and the boiler into this home.',
    action: 'Connect a bridge',
  },
  connect: {
    commandTitle: 'Run this on that computer',
    share: 'Share the command',
    shareFailed: 'Sharing is not available. Type the command instead.',
    waiting: 'Waiting for the bridge…',
    codeLifetime: 'The code works once, until {{time}}.',
    expired: 'The code has expired.',
    newCode: 'Get a new code',
    accepted: 'Code accepted. Starting…',
    acceptedHint: 'If the bridge does not start by itself, run the command above.',
    connected: 'Bridge connected',
    found: 'It has found {{valves}}.',
    againTitle: 'This home already has a bridge',
    again: 'Stop it before you run the command. Your rooms, programs and history stay.',
    otherHome: 'Use another home',
  },
  install: {
    title: 'How to install the bridge',
    before:
      'You need a computer at home that stays on, with Zigbee2MQTT 2.15 and Python 3.11 or later. There, in a copy of Tepore’s source code, run:',
    after:
      'Then run the command with your code. The file docs/first-room.md says how to start the bridge at boot.',
  },
  faults: {
    offline: {
      title: 'The bridge is offline',
      message:
        'If it is running, it keeps heating to the program. Check that its computer is on and connected.',
    },
    zigbeeDown: {
      title: 'Zigbee2MQTT is not responding',
      message: 'The bridge cannot reach the valves or the boiler. Restart Zigbee2MQTT.',
    },
    boilerNotFollowing: {
      title: 'Check the boiler',
      message: 'Its relay is not switching as it should. Check its power and its Zigbee signal.',
    },
  },
  remove: {
    action: 'Remove bridge',
    title: 'Remove the Zigbee bridge?',
    rooms:
      'This deletes {{rooms}} for everyone in this home, with every program and all history. It cannot be undone.',
    noRooms: 'You can connect it again later with a new code.',
    valves:
      'The valves of the bridge’s rooms are set to {{temperature}}, and then follow no program.',
    offline: 'The bridge is offline, so it keeps heating as before until it reconnects.',
    done: 'The bridge was removed.',
  },
} as const;
