export const alerts = {
  frostRisk: {
    title: 'Frost risk in {{name}}',
    message: 'Near freezing since {{time}}. Heat the room to protect the pipes.',
    poweredOffMessage:
      'Near freezing since {{time}}, and the thermostat is off. Turn it on to protect the pipes.',
  },
  notWarming: {
    title: '{{name}} is not warming up',
    message: 'The heating has run for over 2 hours with no effect. Check the boiler and windows.',
  },
  backOnline: {
    title: '{{name}} is back online',
    message: 'It reconnected at {{time}}.',
  },
} as const;
