export const safety = {
  title: 'Safety',
  emergency: {
    title: 'In danger right now?',
    message: 'Call your local emergency number, or someone you trust.',
  },
  tools: {
    reportChat: 'Report a recent chat',
    reportChatDescription: 'Even if he blocked you or left',
    blockedMembers: 'Blocked members',
    appLock: 'App lock',
    childSafety: 'Child safety standards',
    contact: 'Contact us',
  },
  tipsTitle: 'Look after yourself',
  tips: {
    identity: {
      title: 'Share at your own pace',
      message:
        'Keep your surname, address and workplace to yourself at first. A photo you use elsewhere can be traced to you.',
    },
    meeting: {
      title: 'Meet in public first',
      message:
        'Video call before you go. Tell a friend where you’ll be, keep an eye on your drink, and plan your own way home.',
    },
    money: {
      title: 'Never send money or codes',
      message:
        'Investment tips and sudden emergencies are scams. We’ll never ask for your sign-in code.',
    },
    blackmail: {
      title: 'If he threatens to out you',
      message:
        'Don’t pay, and stop replying. Report the chat, then block him. It isn’t your fault.',
    },
    travel: {
      title: 'When you travel',
      message:
        'In some countries, police and gangs use fake profiles. Check local laws, turn your location off, and leave your face out of photos.',
    },
  },
  reasons: {
    abuse: { label: 'Harassment or abuse', description: 'Threats, hate, outing or blackmail' },
    spam: { label: 'Spam or scam', description: 'Selling, links or asking for money' },
    nudity: { label: 'Nudity', description: 'Explicit content that no one asked for' },
    underage: { label: 'Under 18', description: 'He may be a minor, or involves one' },
    other: { label: 'Something else', description: 'A fake profile, or another rule broken' },
  },
  /** Shown to the member whom a decision is about. */
  violations: {
    abuse: 'Harassment, threats or hate',
    spam: 'Spam, scams or advertising',
    nudity: 'Nudity or unwanted explicit content',
    underage: 'Lapel is only for adults, 18 and older',
    other: 'Breaking our content rules',
  },
  reasonTitle: 'Reason',
  readRules: 'Read the rules',
  report: {
    titles: {
      member: 'Report profile',
      photo: 'Report photo',
      post: 'Report post',
      conversation: 'Report chat',
      message: 'Report message',
    },
    evidence: {
      member: 'A moderator gets a copy of his profile.',
      photo: 'A moderator gets a copy of this photo and his profile.',
      post: 'A moderator gets a copy of this post and his profile.',
      conversation:
        'A moderator gets this chat’s latest messages and his profile, but none of your photos.',
      message:
        'A moderator gets this message, the ones before it and his profile, but none of your photos.',
    },
    anonymity: 'Your report is anonymous',
    reasonQuestion: 'What’s wrong?',
    reasonRequired: 'Choose a reason first.',
    details: 'Anything to add? (optional)',
    detailsPlaceholder: 'Tell us what happened',
    send: 'Send report',
    discardTitle: 'Discard this report?',
    discardMessage: 'It hasn’t been sent, and what you wrote will be lost.',
    thanks: 'Thanks for telling us',
    sent: 'A moderator will look into it. We won’t tell him it was you.',
    queued: 'Your report is saved on this phone. We’ll send it as soon as we can reach Lapel.',
    block: 'Block him too',
    safetyTips: 'Safety tips',
  },
  recent: {
    title: 'Recent chats',
    explanation:
      'Find the chat by its date and your own last message. Names are left out for everyone’s privacy.',
    dayAndTime: '{{day}}, {{time}}',
    ownText: 'You: {{body}}',
    ownAttachment: { photo: 'You sent a photo', gift: 'You sent a gift' },
    noOwnMessage: 'No message from you',
    emptyTitle: 'No chats yet',
    emptyMessage: 'You can still report any profile, photo or post from its menu.',
    emptyAction: 'Back to Safety',
  },
  notice: {
    warn: {
      title: 'A warning from our moderators',
      message:
        'Something you shared broke our rules. If it happens again, we may suspend your account.',
    },
    hidePhoto: {
      title: 'We hid one of your photos',
      message: 'Other members can’t see it. You’re welcome to add a different one.',
    },
    hiddenPhoto: 'The hidden photo',
    acknowledge: 'I understand',
  },
  suspended: {
    title: 'Your account is suspended',
    message:
      'You can’t sign in, and no one can see your profile. If you think we got it wrong, tell us.',
    appeal: 'Contact us',
    newCode: 'Get a new code',
  },
  legal: {
    titles: {
      terms: 'Terms of use',
      privacy: 'Privacy policy',
      'child-safety': 'Child safety',
      contact: 'Contact',
      credits: 'Credits',
    },
    updated: 'Updated {{date}}',
    linkFailed: 'No app on this phone can open that.',
  },
  deletion: {
    title: 'Delete account',
    premiumTitle: 'You have Premium',
    premiumMessage: 'Your app store keeps charging you until you cancel it there.',
    managePremium: 'Manage Premium',
    downloadFirst: 'Download my data first',
    offline: 'You need a connection to delete your account.',
    delete: 'Delete my account',
    confirmTitle: 'Delete your account for good?',
    confirmMessage:
      'This can’t be undone. If you have Premium, it continues until you cancel it in your app store.',
    confirm: 'Delete for good',
    keep: 'Keep my account',
    done: 'Your account is deleted.',
  },
  download: {
    title: 'Download my data',
    heading: 'Your data, in one file',
    message: 'A ZIP file with what we store about you.',
    contents: {
      profile: 'Your profile, settings and location',
      photos: 'Your photos, including those from chats',
      messages: 'Messages, gifts and posts you sent',
      activity: 'Favorites, blocks, points and purchases',
    },
    cautionTitle: 'Keep it somewhere private',
    cautionMessage:
      'Anyone who opens the file can read it. Other men’s messages and names aren’t in it.',
    offline: 'You need a connection to download your data.',
    start: 'Download',
    preparing: 'Gathering your data…',
    progress: 'Photo {{position}} of {{photoCount}}…',
    ready: 'Your file is ready',
    saveAgain: 'Save it again',
  },
} as const;
