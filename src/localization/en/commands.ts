export const commands = {
  sending: 'Sending…',
  outcomes: {
    acked: '{{name}} confirmed the change.',
    failed: 'Change failed. {{name}} did not respond.',
    unknown: 'Result unknown. The change may not have reached {{name}}.',
    cancelled: 'The change to {{name}} was interrupted.',
    undelivered: 'Change failed. It did not reach {{name}}.',
  },
  roomsFailed: 'Change failed or not confirmed in {{names}}.',
  blocks: {
    noConnection: 'Controls are unavailable without a connection.',
    offline: 'Controls are unavailable while the thermostat is offline.',
    poweredOff: 'Turn the thermostat on to change the heating.',
  },
  submittedAt: 'Sent: {{time}}.',
  resumeUnconfirmed:
    'Not confirmed in {{names}}. The heating there may stay at eco until the device responds.',
} as const;
