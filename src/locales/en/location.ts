export const location = {
  sharing: 'Location sharing',
  homeCity: 'Your city',
  changeCity: 'Change city',
  locating: 'Finding your area…',
  switchedToCity: 'Your location is now City only: {{city}}.',
  modes: {
    approximate: {
      title: 'Approximate distance',
      shortTitle: 'Approximate',
      description: 'Others see “2 km away”. They can work out your area to about 1 km, no closer.',
      cityCaption: 'Follows you as you move',
    },
    city: {
      title: 'City only',
      shortTitle: 'City only',
      description: 'Others see “{{city}}”, and no distance.',
      cityCaption: 'Stays until you change it',
    },
    off: {
      title: 'Off',
      shortTitle: 'Off',
      description:
        'You are left out of Nearby, Explore and the feed. You can still browse and chat.',
      cityCaption: 'Only you see this',
    },
  },
  search: {
    label: 'Search any city',
    homeLabel: 'Search for your city',
    clear: 'Clear the search',
    recent: 'Recent',
    popular: 'Popular',
    emptyTitle: 'No city by that name',
    emptyMessage: 'Check the spelling, or try the nearest larger town.',
  },
  notice: {
    city: 'Distances from the center of {{city}}',
    off: 'Your location is off. Distances from the center of {{city}}.',
    settings: 'Location settings',
  },
  failures: {
    denied: 'We can’t read your location without your permission.',
    blocked: 'Allow location for Lapel in your phone’s settings, then come back and try again.',
    unavailable: 'We couldn’t find you. Check that your phone’s location is on.',
  },
  permission: {
    revokedTitle: 'We can’t update your location',
    revokedMessage: 'You still appear where you last were, in {{city}}.',
    blockedTitle: 'Location isn’t allowed',
    allow: 'Allow location',
    pickCity: 'Pick a city',
    openSettings: 'Open settings',
    notNow: 'Not now',
  },
  country: {
    title: 'Take care: {{country}}',
    message: 'Sex between men is criminalized or persecuted here, and profiles can be traps.',
    safetyTips: 'Read our safety tips',
  },
  protected: {
    title: '{{country}}: your location is off',
    message:
      'Sex between men is criminalized or persecuted here, so we keep you out of Nearby, Explore and the feed. You can still browse and chat.',
    confirmTitle: '{{country}}: show yourself here?',
    confirmMessage:
      'Sex between men is criminalized or persecuted here. Anyone with an account, including the police, could find your profile.',
    confirm: 'Show me anyway',
    keepOff: 'Keep it off',
  },
  privacy: {
    title: 'Privacy and safety',
    whoSeesYou: 'Who sees you',
    unsaved: 'Not saved yet. Your old settings apply until we reconnect.',
    showInExplore: 'Show me in Explore',
    needsLocation: 'Not while your location is off.',
    showInViewers: 'Show me in others’ viewers list',
    hiddenFromViewers: 'You browse unseen, and earlier visits are hidden too.',
    messageFrom: 'Only Premium members or my favorites may message me',
    messageFromWarning: 'A man who can still write to you may work out that he’s a favorite.',
    links: {
      BlockedMembers: 'Blocked members',
      AppLock: 'App lock',
      Safety: 'Safety tips and reporting',
      DownloadData: 'Download my data',
    },
  },
} as const;
