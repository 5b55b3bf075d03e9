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
        'Your email address and birth date. Other members see only your age.',
        'Your profile, photos, posts and settings. We remove location and camera details from every photo.',
        'Your messages and gifts, favorites, blocks, reports and profile views.',
        'When you were last active, your points and purchases, and your signed-in devices. We never see your card.',
      ],
    },
    {
      heading: 'Your location',
      paragraphs: ['We keep only where you are now, never where you have been. You choose:'],
      items: [
        'Approximate: your phone rounds your position to about 1 km before sending it. Others see a distance, and could work out your area from it.',
        'City only: we store your city, and others see its name.',
        'Off: we store your city so that you can browse. Others see no place, and you’re not in Nearby, Explore or the feed.',
      ],
    },
    {
      heading: 'Who sees what',
      items: [
        'Signed-in members see your profile and approved photos, unless one of you has blocked the other.',
        'A man sees that you viewed his profile, unless you turn that off.',
        'Messages and chat photos are shown only to the two of you. They are not end-to-end encrypted.',
        'Moderators see your profile photos, and a copy of whatever is reported. A reported chat includes its recent messages. They don’t see your email address or birth date.',
        'Notifications and sign-in emails name no one and don’t mention dating.',
      ],
    },
    {
      heading: 'Other companies',
      items: [
        'Our email provider delivers your sign-in codes.',
        'Google Maps draws the city map. It learns which city is shown and your IP address, never a member’s position.',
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
        'Everything else: until you delete your account.',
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
        'In Settings, you can download your data or delete your account. You can edit your profile at any time. For anything else, contact us. You can also complain to your data protection authority.',
      ],
    },
  ],
};
