import type { LegalDocument, LegalSection } from '../legal.schemas.js';

export function createContactSection(supportEmail: string | undefined): LegalSection {
  const heading = 'Write to us';
  if (!supportEmail) {
    return {
      heading,
      paragraphs: ['Use the developer contact on Lapel’s page in your app store.'],
    };
  }
  return { heading, link: { label: supportEmail, url: `mailto:${supportEmail}` } };
}

export const contact: LegalDocument = {
  title: 'Contact',
  summary: 'Ask us about your account, your data or a moderator’s decision.',
  updatedOn: '2027-01-10',
  sections: [
    {
      heading: 'If you’re in danger',
      paragraphs: ['Call your local emergency number. We can’t respond to emergencies.'],
    },
    {
      heading: 'To report a member',
      paragraphs: [
        'Use Report in the app. It goes to our moderators, with a copy of what you saw.',
      ],
    },
    {
      heading: 'To appeal a decision',
      paragraphs: [
        'Write from the address you sign in with, and tell us your display name and what happened. We’ll never ask for your sign-in code.',
      ],
    },
  ],
};
