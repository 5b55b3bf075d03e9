import { limits } from '../../../limits.js';
import type { LegalDocument } from '../legal.schemas.js';
import { retainedDataItems } from './delete-account.js';

export const privacy: LegalDocument = {
  title: 'Privacy policy',
  summary:
    'Your exact location never leaves your phone. We don’t sell your data, and no advertiser gets any of it.',
  updatedOn: '2027-01-10',
  sections: [
    {
      heading: 'What we store',
      paragraphs: [
        'Having an account can say something about your sexual orientation. We store the following with your consent, which you withdraw by deleting your account.',
      ],
      items: [
        'Your email address and birth date. Other members see neither, only your age.',
        'Your profile, photos, posts and settings. We remove location and camera details from every photo.',
        'Your messages and gifts, favorites, blocks, reports, invites and profile views, and any moderator decisions about you.',
        'When you were last active, your points and purchases, and your signed-in devices. We never see your card.',
        'Your IP address, for up to an hour, to limit repeated sign-in attempts and other requests.',
      ],
    },
    {
      heading: 'Your location',
      paragraphs: ['We keep only where you are now, never where you have been. You choose:'],
      items: [
        `Approximate: your phone rounds your position to about 1 km before sending it. Others see a distance, and could work out your area from it. Men more than ${limits.defaultRadiusKm} km away also see your city’s name.`,
        'City only: we store your city, and others see its name. You’re listed as if you were at its center.',
        'Off: we store your city so that you can browse. Others see no place, and you’re not in Nearby, Explore or the feed.',
      ],
    },
    {
      heading: 'Where being gay is a crime',
      paragraphs: [
        'If your position or chosen city is in a country on our list of those that criminalize or persecute sex between men, we set your location to Off and tell you why. You can turn it back on.',
        'In City only and Off, we can’t tell that you have traveled. Our list may be incomplete, and a place can be unsafe even if we show no warning.',
      ],
    },
    {
      heading: 'Who sees what',
      items: [
        'Signed-in members see your profile, approved photos, posts and roughly when you were last active, unless one of you has blocked the other.',
        'A man sees that you viewed his profile, unless you turn that off.',
        'If you join with a man’s invite code, he learns that it was used. We don’t tell him by whom.',
        'Messages and chat photos are shown only to the two of you, unless one of you reports them. They are not end-to-end encrypted, so whoever runs our servers could read them.',
        'Moderators see your name, age, profile photos, when you joined, how often you were reported, and earlier decisions about you. They don’t see your email address or birth date.',
        'A report gives moderators a copy of the reported profile and of what was reported. For a chat, that is the recent messages from both of you, and the photos that the reported man sent in them.',
        'Notifications and sign-in emails name no one and don’t mention dating.',
      ],
    },
    {
      heading: 'Other companies',
      items: [
        'Our email provider delivers your sign-in codes.',
        'Google Maps draws the city map. Google learns your IP address and which city is shown, which can be your own. It never gets your position from us.',
        'Firebase Crashlytics gets crash reports only if you turn them on. They don’t include your account or location.',
        'Your app store handles payments.',
      ],
    },
    {
      heading: 'How long we keep it',
      items: [
        `Posts: ${limits.postRetentionDays} days.`,
        `Profile views: ${limits.viewRetentionDays} days.`,
        `Reports and their evidence: until ${limits.evidenceRetentionDays} days after the report is closed.`,
        'Messages: deleting a chat removes it from your view only. We keep it, and the other man still sees it.',
        'Everything else: until you remove it or delete your account, apart from what stays below.',
      ],
    },
    {
      heading: 'After you delete your account',
      paragraphs: [
        'You disappear at once, and your data is erased within 24 hours. Only this stays:',
      ],
      items: retainedDataItems,
    },
    {
      heading: 'Your rights',
      paragraphs: [
        'In Settings, you can download your data or delete your account. The download leaves out messages you received, and who viewed, saved, blocked or reported you. You can edit your profile at any time. For anything else, contact us. You can also complain to your data protection authority.',
      ],
    },
  ],
};
