import { limits } from '../../../limits.js';
import type { LegalDocument } from '../legal.schemas.js';

export const childSafety: LegalDocument = {
  title: 'Child safety standards',
  summary: `Lapel is only for adults aged ${limits.minimumAge} and over. We prohibit child sexual abuse and exploitation in every form.`,
  updatedOn: '2027-01-10',
  sections: [
    {
      heading: 'What is prohibited',
      items: [
        'Using Lapel as a minor, or helping a minor to use it.',
        'Sharing or asking for child sexual abuse material, whether real, drawn or generated.',
        'Sexualizing, grooming, extorting or trafficking a minor.',
      ],
    },
    {
      heading: 'What we do',
      items: [
        `We ask for a birth date at sign-up and refuse anyone under ${limits.minimumAge}. It can’t be changed later.`,
        'A moderator checks every profile photo before others see it. Chat photos are checked when they are reported.',
        'Reports about a minor go to the front of the moderators’ queue.',
        `A report keeps a copy of the evidence until ${limits.evidenceRetentionDays} days after it is closed, even if the account is deleted.`,
        'We suspend the accounts involved, and report child sexual abuse material to the authorities as the law requires.',
      ],
    },
    {
      heading: 'How to report',
      paragraphs: [
        'Choose Report on the profile, photo, message or post, then “Under 18”. If he has blocked you, open “Safety tips and reporting” in Settings and choose “Report a recent chat”. We never tell him who reported him.',
        'If a child is in immediate danger, call your local emergency number first. You can also report to a hotline in your country.',
      ],
      link: { label: 'Find a hotline at INHOPE', url: 'https://www.inhope.org' },
    },
  ],
};
