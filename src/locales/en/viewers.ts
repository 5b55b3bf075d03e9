export const viewers = {
  title: 'Viewers',
  privacyShortcut: 'Choose who sees your visits',
  hiddenVisits: 'Your own visits are hidden',
  summary_one: 'man in the last {{days}}\u00a0days',
  summary_other: 'men in the last {{days}}\u00a0days',
  total: '{{total, number}}',
  chartLabel: 'Visits in the last 7 days. {{days}}',
  chartDay: '{{weekday}}: {{viewCount}}',
  new: 'New',
  visits: '{{count}}\u00a0visits',
  openFor: 'Full list open for {{duration}}',
  end: 'That’s everyone from the last {{days}} days.',
  sections: { today: 'Today', yesterday: 'Yesterday', thisWeek: 'This week', earlier: 'Earlier' },
  filters: { all: 'All', online: 'Online', favorites: 'Favorites', repeat: 'Came back' },
  noMatch: {
    all: { title: 'No one to show', message: 'New viewers will appear here.' },
    online: { title: 'No one is online', message: 'None of your viewers is on Lapel right now.' },
    favorites: {
      title: 'No favorites here yet',
      message: 'When a man you saved looks at your profile, he’ll show up here.',
    },
    repeat: {
      title: 'No second looks yet',
      message: 'Men who come back on another day will show up here.',
    },
    showAll: 'Show all viewers',
  },
  locked: {
    title: '{{count, number}} more looked at you',
    unlock: 'See all for {{cost}} points',
    duration: 'Open for {{hours}} hours',
    premium: 'Always open with Premium',
  },
  unlock: {
    title: 'See everyone who looked?',
    message: 'Your full list stays open for {{hours}} hours, new viewers included.',
  },
  empty: {
    title: 'No viewers yet',
    message: 'When a man opens your profile, you’ll see him here.',
  },
  tips: {
    title: 'Get seen by more men',
    location: { title: 'Turn on your location', description: 'You’re in no one’s grid right now.' },
    photos: { title: 'Add another photo', description: 'Give him more to look at.' },
    bio: { title: 'Say who you are', description: 'A bio and tags start chats.' },
    boost: {
      title: 'Try a Boost',
      description: 'Be first in nearby grids for {{minutes}} minutes.',
    },
  },
} as const;
