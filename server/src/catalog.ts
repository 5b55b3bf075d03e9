/**
 * Closed value sets of a profile. `npm run generate:api` copies them into the app.
 * The search table stores each set as a bit mask by index: append values, never reorder or
 * remove them, and keep each list to 63 entries.
 */
// prettier-ignore
export const catalog = {
  lookingFor: ['friends', 'chat', 'dates', 'networking'],
  bodyTypes: ['slim', 'average', 'athletic', 'muscular', 'stocky', 'large'],
  positions: ['top', 'versTop', 'versatile', 'versBottom', 'bottom', 'side'],
  relationships: ['single', 'dating', 'partnered', 'married', 'open'],
  tags: [
    'bear', 'cub', 'otter', 'twink', 'jock', 'daddy', 'geek', 'leather', 'drag', 'queer', 'bi',
    'trans', 'discreet', 'sober', 'parent', 'newInTown', 'coffee', 'cooking', 'baking', 'wine',
    'brunch', 'vegan', 'hiking', 'running', 'cycling', 'swimming', 'gym', 'yoga', 'climbing',
    'surfing', 'football', 'tennis', 'camping', 'beach', 'travel', 'film', 'theater', 'books',
    'art', 'design', 'photography', 'fashion', 'writing', 'history', 'liveMusic', 'techno', 'pop',
    'opera', 'dancing', 'karaoke', 'nightlife', 'gaming', 'boardGames', 'anime', 'tech', 'dogs',
    'cats', 'plants', 'volunteering', 'activism',
  ],
  languages: [
    'en', 'es', 'pt', 'fr', 'de', 'it', 'nl', 'sv', 'no', 'da', 'fi', 'pl', 'cs', 'hu', 'ro', 'el',
    'ru', 'uk', 'tr', 'ar', 'he', 'fa', 'hi', 'bn', 'ur', 'zh', 'ja', 'ko', 'th', 'vi', 'id', 'tl',
    'sw', 'af', 'zu', 'ca',
  ],
} as const;

export type LookingFor = (typeof catalog.lookingFor)[number];
export type Tag = (typeof catalog.tags)[number];
export type Language = (typeof catalog.languages)[number];
