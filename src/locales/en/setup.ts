export const setup = {
  offline: 'You’re offline. We’ll keep your place.',
  name: {
    title: 'What should we call you?',
    description: 'No one can see your profile until you finish.',
  },
  photos: {
    title: 'Add your photos',
    description:
      'One is enough to start, and it doesn’t have to show your face. Only you can see a photo until we have checked it.',
    required: 'Add at least one photo to continue.',
    uploading: 'Uploading…',
  },
  bonus: {
    title: 'Earn {{points}} points',
    message: 'Add a photo, a bio and {{tagCount}} tags.',
  },
  about: {
    title: 'A little about you',
    description: 'Give him something to say hello about.',
  },
  details: {
    title: 'A few details',
    description: 'All optional. What you add shows on your profile and helps men find you.',
    skip: 'Skip for now',
  },
  location: {
    title: 'Find men near you',
    description: 'We use your location to sort men by distance.',
    facts: {
      rounded: {
        title: 'Rounded to about 1 km',
        message: 'Your exact location never leaves your phone.',
      },
      foreground: {
        title: 'Only while the app is open',
        message: 'We keep no history of where you’ve been.',
      },
      control: {
        title: 'You decide what shows',
        message: 'A distance, just your city, or nothing.',
      },
    },
    usePosition: 'Use my location',
    pickCity: 'Pick a city instead',
  },
  visibility: {
    title: 'Who sees you',
    description: 'No one can see you yet. You can change all of this later.',
    tile: {
      approximate: {
        title: 'This is your tile',
        message: 'Men nearby can work out your area to about 1 km, no closer.',
      },
      city: { title: 'This is your tile', message: 'Men see “{{city}}”, and no distance.' },
      off: {
        title: 'You stay off the grid',
        message: 'You’re left out of Nearby, Explore and the feed. You can still browse and chat.',
      },
    },
    announceJoin: 'Tell men nearby that I joined',
    finish: 'Start meeting men',
  },
  invite: {
    open: 'I have an invite code',
    label: 'Invite code',
    hint: 'Optional. The friend who invited you will know that his code was used.',
  },
  exit: {
    title: 'Leave for now?',
    signOut: 'Sign out',
    signOutDescription: 'Pick up here the next time you sign in.',
    deleteAccount: 'Delete my account',
  },
} as const;
