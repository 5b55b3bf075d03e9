import { limits } from '../../../limits.js';
import type { LegalDocument } from '../legal.schemas.js';

export const terms: LegalDocument = {
  title: 'Terms of use',
  summary: `Be ${limits.minimumAge} or older, be yourself, and treat other men with respect. By creating an account, you agree to these terms.`,
  updatedOn: '2027-01-10',
  sections: [
    {
      heading: 'Your account',
      paragraphs: [
        `You must be ${limits.minimumAge} or older and give your real birth date. You don’t have to use your legal name or show your face.`,
        'Anyone who can read your email can sign in as you, so use an address that only you can open.',
      ],
    },
    {
      heading: 'Content rules',
      paragraphs: [
        'We have no tolerance for objectionable content or abusive members. These are not allowed anywhere on Lapel:',
      ],
      items: [
        'Anything that sexualizes, targets or endangers a minor.',
        'Harassment, threats, blackmail, hate speech or slurs.',
        'Outing someone, or sharing his photos, messages or whereabouts without his consent.',
        'Nudity or sexual acts in profile photos or posts, and sexual photos in a chat with someone who didn’t ask for them.',
        'Pretending to be someone else, or using someone else’s photos.',
        'Spam, scams, advertising, or selling sex or drugs.',
        'Collecting members’ details, or trying to locate a member more closely than he chose.',
      ],
    },
    {
      heading: 'Moderation',
      paragraphs: [
        'A moderator checks every profile photo before others see it. Chat photos aren’t checked unless they are reported. You can report any profile, photo, message or post, and block anyone.',
        'When a rule is broken, we may hide a photo, remove a post, send a warning or suspend the account. We tell you the reason, and never who reported you. If you think we got it wrong, contact us.',
      ],
    },
    {
      heading: 'What you share',
      paragraphs: [
        'Your photos and words stay yours. You allow us to store them and show them to other members as your settings describe, only so that Lapel works. We never use them in advertising.',
      ],
    },
    {
      heading: 'Points and Premium',
      paragraphs: [
        'Points have no cash value and can’t be transferred. If a purchase is refunded, its points are taken back, even if that leaves your balance below zero.',
        'Your app store handles payments and refunds. Premium renews until you cancel it there. Deleting your account doesn’t cancel it.',
      ],
    },
    {
      heading: 'Meeting people',
      paragraphs: [
        'We don’t verify identities or run background checks. You decide whether, when and how to meet someone. Laws differ between countries, and we can’t promise that any place is safe.',
      ],
    },
    {
      heading: 'Changes and leaving',
      paragraphs: [
        'Lapel is provided as it is, and may change or be unavailable at times. Nothing here limits the rights that the law gives you as a consumer.',
        'When these terms change, so does the date on this page. You can delete your account at any time.',
      ],
    },
  ],
};
