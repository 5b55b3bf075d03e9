export const premium = {
  title: 'Lapel Premium',
  status: {
    free: 'You’re on the free plan',
    member: 'You have Premium',
    expired: 'Your Premium ended on {{date}}',
  },
  benefits: {
    viewers: 'See everyone who viewed you',
    filters: 'Use advanced filters',
    chats: 'Start as many chats as you like',
    ads: 'No ads',
  },
  terms: {
    label: 'Choose a term',
    m12: {
      name: '12 months',
      billing: 'Billed yearly',
      renewal: 'Renews at {{price}} a year until you cancel.',
    },
    m3: {
      name: '3 months',
      billing: 'Billed quarterly',
      renewal: 'Renews at {{price}} every 3 months until you cancel.',
    },
    m1: {
      name: '1 month',
      billing: 'Billed monthly',
      renewal: 'Renews at {{price}} a month until you cancel.',
    },
    monthlyPrice: '{{price}}/month',
    saving: 'Save {{percent}}%',
  },
  plan: {
    active: { badge: 'Active', date: 'Renews on {{date}}' },
    expiring: { badge: 'Ending', date: 'Yours until {{date}}. It won’t renew.' },
    expired: { badge: 'Ended', date: 'Ended on {{date}}' },
    manage: 'Manage subscription',
    manageHint: 'Change or cancel it in your app store.',
  },
  subscribe: 'Subscribe',
  links: {
    restore: 'Restore purchases',
    restoring: 'Restoring…',
    terms: 'Terms',
    privacy: 'Privacy',
  },
  packs: {
    points: '{{points, number}}',
    bonus: '+{{bonus, number}} bonus',
    label: 'Buy {{points, number}} points plus {{bonus, number}} bonus for {{formattedPrice}}',
  },
  store: {
    unavailable: {
      title: 'Purchases aren’t available yet',
      message:
        'This version of Lapel isn’t connected to a store. You can still earn and spend points.',
    },
    offline: 'You’re offline. Prices will show as soon as you’re connected again.',
    loadFailed: 'We couldn’t load the prices.',
  },
  purchase: {
    pointsAdded: '{{points, number}} points added',
    subscribed: 'Welcome to Premium',
    canceled: 'Purchase canceled. You weren’t charged.',
    offline: 'You need a connection to buy this.',
    nothingToRestore: 'You’re up to date. There’s nothing to restore.',
    pending: {
      title: 'Waiting for the store',
      message:
        'Your payment still needs approval. We’ll add your purchase as soon as it goes through.',
    },
    unconfirmed: {
      title: 'Your payment is safe',
      message:
        'We couldn’t confirm it just now. There’s no need to buy again: we’ll add it the next time you open Lapel.',
    },
    failed: {
      title: 'That payment didn’t go through',
      message: 'You weren’t charged. Check your payment method in your app store, then try again.',
    },
  },
  houseAds: {
    source: 'From Lapel',
    label: 'From Lapel: {{title}}. {{message}}',
    Premium: {
      title: 'See who’s been looking',
      message: 'Premium shows every viewer.',
    },
    Promote: {
      title: 'Be the first face they see',
      message: 'Boost puts you on top for {{minutes}} minutes.',
    },
    Invite: { title: 'Bring a friend along', message: 'You get {{points}} points when he joins.' },
  },
} as const;
