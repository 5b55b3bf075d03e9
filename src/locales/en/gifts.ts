export const gifts = {
  title: 'Gift shop',
  catalog: {
    label: 'Gifts',
    giftLabel: '{{name}}, {{pointCost, number}} points',
    empty: {
      title: 'No gifts right now',
      message: 'The shelves are being restocked. Look again soon.',
    },
  },
  recipient: {
    to: 'To',
    change: 'Change',
    changeLabel: 'To {{name}}. Change',
    choose: 'Choose who it’s for',
    unavailable: 'This profile is unavailable',
  },
  picker: {
    title: 'Who is it for?',
    chats: 'Chats',
    favorites: 'Favorites',
    empty: {
      chats: { title: 'No chats yet', message: 'You can also send a gift from anyone’s profile.' },
      favorites: {
        title: 'No favorites yet',
        message: 'Save someone you like, or send a gift from his profile.',
      },
      action: 'See who’s nearby',
    },
  },
  note: {
    label: 'Note',
    placeholder: 'Add a note',
    tooLong: 'A note can have up to {{limit}} characters.',
  },
  offline: 'You’re offline. Gifts need a connection.',
  pickGift: 'Pick a gift',
  send: 'Send for {{cost, number}} points',
  confirm: { title: 'Send {{giftName}} to {{name}}?', action: 'Send gift' },
  sent: 'Your gift is on its way to {{name}}',
  lock: {
    message: 'No points were spent. With Premium, you can send him this gift now.',
    action: 'See Premium',
  },
  discard: {
    title: 'Leave without sending?',
    message: 'Your note won’t be kept.',
    action: 'Leave',
    cancel: 'Keep writing',
  },
  card: {
    sent: 'You sent a gift:\n{{giftName}}',
    received: '{{senderName}} sent a gift:\n{{giftName}}',
    note: '“{{note}}”',
  },
} as const;
