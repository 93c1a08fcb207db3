export const server = {
  title: 'Server',
  useAnother: 'Use another server',
  current: 'Server: {{server}}',
  explanation:
    'If your household runs its own Tepore server, enter its address. You’ll find it in your invite e-mail.',
  inUse: 'In use now',
  addressLabel: 'Server address',
  submit: 'Use this server',
  useDefault: 'Back to the default server',
  errors: {
    invalid: 'Enter an address like heat.example.com.',
    notHttps: 'Tepore only uses secure connections. The address must start with https://.',
    unreachable:
      'No answer from {{server}}. Check the address and your connection. The server also needs a valid HTTPS certificate.',
    notTepore: '{{server}} answers, but it isn’t a Tepore server.',
    wrongPath: 'Tepore isn’t at {{server}}. Try the address without its last part.',
    failing: '{{server}} has a problem right now. Try again later.',
  },
  switch: {
    title: 'Switch server?',
    target: 'New server',
    message:
      'Switch only if you trust whoever runs it. Your e-mail address and your home’s data will be stored there.',
    signOutEffect: 'This phone will be signed out here. Your heating keeps running.',
    confirm: 'Switch',
    signOutFailed:
      '{{server}} couldn’t sign this phone out. If you switch anyway, it may still send notifications, and count this phone as home or away.',
    confirmAnyway: 'Switch anyway',
    invalidLinkTitle: 'This link doesn’t work',
    invalidLinkMessage: 'It doesn’t name a secure (https) server. Ask for a new invite.',
  },
  noPush: {
    title: 'Alerts come by e-mail',
    detail: 'This server can’t send notifications to this app.',
  },
} as const;
