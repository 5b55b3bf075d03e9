export const chat = {
  chatWith: 'Chat with {{name}}',
  notifications: { channelName: 'Updates' },
} as const;
