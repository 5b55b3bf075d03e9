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
  pickGift: 'Pick a gift',
  send: 'Send for {{cost, number}} points',
  confirm: { title: 'Send {{giftName}} to {{name}}?', action: 'Send gift' },
  sent: 'Your gift is on its way to {{name}}',
  refusal: {
    title: 'We couldn’t send your gift',
    message: '{{reason}} No points were spent.',
    action: 'See Premium',
  },
  card: {
    sent: 'You sent a gift: {{giftName}}',
    received: '{{senderName}} sent a gift: {{giftName}}',
    note: '“{{note}}”',
  },
} as const;
