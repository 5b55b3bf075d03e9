import { limits } from '../../../limits.js';
import type { LegalDocument } from '../legal.schemas.js';

export const retainedDataItems = [
  'Text messages and gifts you sent, without the gifts’ notes, shown as from “Deleted user”.',
  'Records of points, purchases, moderator decisions and other members’ blocks, without your name.',
  'A scrambled form of your email address, so that suspensions and invite rewards can’t be reset.',
  `Reports by or about you, until ${limits.evidenceRetentionDays} days after they are closed. They can hold a copy of your profile, photos and messages.`,
  'Copies in our backups, until those expire.',
];

export const deleteAccount: LegalDocument = {
  title: 'Delete your account',
  summary: 'You disappear from Lapel at once. This can’t be undone.',
  updatedOn: '2027-01-10',
  sections: [
    {
      heading: 'Erased within 24 hours',
      items: [
        'Your email address, profile and location.',
        'All your photos, including those sent in chats.',
        'Your posts, views, favorites, blocks and devices.',
      ],
    },
    { heading: 'What stays', items: retainedDataItems },
    {
      heading: 'Cancel Premium first',
      paragraphs: [
        'Deleting your account doesn’t stop a subscription. Cancel it in your app store, or you’ll keep being charged. Unused points are lost.',
      ],
    },
  ],
};
