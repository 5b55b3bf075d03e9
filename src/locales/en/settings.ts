export const settings = {
  title: 'Settings',
  on: 'On',
  off: 'Off',
  sections: { privacy: 'Privacy', app: 'App', about: 'About Lapel', account: 'Account' },
  rows: {
    privacy: 'Location and privacy',
    blockedMembers: 'Blocked members',
    safety: 'Safety tips and reporting',
    downloadData: 'Download my data',
    signOut: 'Sign out',
    deleteAccount: 'Delete account',
  },
  legal: {
    terms: 'Terms',
    privacy: 'Privacy Policy',
    'child-safety': 'Child safety standards',
    credits: 'Credits',
    contact: 'Contact us',
  },
  theme: { title: 'Appearance', system: 'Auto', light: 'Light', dark: 'Dark' },
  crashReports: {
    switch: 'Send crash reports',
    description: 'Helps us fix what breaks. They never include your name, chats or location.',
    unavailable: 'This version of Lapel doesn’t send crash reports.',
  },
  version: 'Version {{version}}',
  notifications: {
    title: 'Notifications',
    sectionTitle: 'Tell me about',
    previewTitle: 'Discreet on your lock screen',
    previewMessage: 'A notification never shows a name, a photo or what he wrote.',
    previewBody: 'You have a new message.',
    previewTime: 'now',
    permission: {
      undetermined: {
        message: 'Allow notifications to hear from Lapel while it’s closed.',
        action: 'Allow notifications',
      },
      denied: {
        message:
          'Notifications are off in your phone’s settings, so you only get updates inside Lapel.',
        action: 'Open phone settings',
      },
      unavailable: {
        message:
          'This version of Lapel can’t notify you while it’s closed. You still get updates inside the app.',
      },
    },
    kinds: {
      messages: { label: 'Messages', description: 'When someone writes to you.' },
      gifts: { label: 'Gifts', description: 'When someone sends you a gift.' },
      viewers: { label: 'Viewers', description: 'When someone looks at your profile.' },
      feed: { label: 'Nearby posts', description: 'From men close by, a few a day at most.' },
    },
  },
  appLock: {
    title: 'App lock',
    introTitle: 'For your eyes only',
    introMessage:
      'Lapel stays closed to anyone who borrows your phone, and is hidden in the app switcher. On Android it also blocks screenshots.',
    switch: 'Lock Lapel',
    switchDescription: 'Open it with your face, fingerprint or passcode.',
    unavailable: 'Your phone has no passcode. Set one in its settings to use app lock.',
    delayTitle: 'Lock when I leave the app',
    delay_zero: 'Right away',
    delay_one: 'After 1 minute',
    delay_other: 'After {{count}} minutes',
    confirmPrompt: 'Confirm that it’s you',
    notConfirmed: 'We couldn’t confirm it’s you, so nothing changed.',
    locked: 'Lapel is locked',
    unlock: 'Unlock',
    unlockPrompt: 'Unlock Lapel',
  },
} as const;
