export const notifications = {
  channelName: 'Heating alerts and invites',
} as const;
