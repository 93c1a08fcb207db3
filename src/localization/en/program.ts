export const program = {
  title: 'Weekly program',
  scenarios: {
    label: 'Scenarios per day',
    option: { one: '{{count}} scenario', other: '{{count}} scenarios' },
    reduceTitle: 'Switch to 4 scenarios?',
    reduceMessage:
      'Each day keeps its first four stages, and the fourth then lasts until midnight. Nothing changes on the thermostat until you save.',
    reduce: 'Keep the first four',
  },
  day: 'Day',
  editDay: 'Edit {{day}}',
  timeline: 'Timeline of {{day}}',
  dragHint: 'Drag a dot to change a time',
  band: {
    title: '{{day}}, stage {{number}}',
    label: 'Stage {{number}}: {{temperature}} from {{start}} to {{end}}',
    temperature: 'Temperature',
    start: 'Starts',
    end: 'Ends',
    alwaysMidnight: 'Always at midnight',
    limits:
      'It can run from {{earliest}} to {{latest}}. To go further, move the stages next to it first.',
  },
  copy: {
    open: 'Copy {{day}} to other days',
    title: 'Copy {{day}} to',
    presets: 'Groups of days',
    weekdays: 'Weekdays',
    weekend: 'Weekend',
    allDays: 'All days',
    confirm: { one: 'Overwrite {{count}} day', other: 'Overwrite {{count}} days' },
    chooseDay: 'Choose a day',
  },
  load: {
    open: 'Load from another thermostat',
    message: 'Its program replaces the one shown here. Nothing changes until you save.',
    loaded: 'Loaded the program of {{name}}. Save to use it.',
  },
  save: 'Save program',
  status: {
    saved: 'The thermostat has this program',
    confirmed: 'Saved and confirmed by the thermostat',
    unsaved: 'You have unsaved changes',
    saving: 'Waiting for the thermostat to confirm…',
    failed: 'Not confirmed. Your changes are still here.',
    unconfirmed: 'The thermostat may be running a different program',
  },
  conflict: {
    message: 'Someone changed this program while you were editing. Saving replaces their changes.',
    discard: 'Discard mine',
  },
} as const;
