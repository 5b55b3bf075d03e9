import type { LegalDocument } from '../legal.schemas.js';

export const credits: LegalDocument = {
  title: 'Credits',
  summary: 'Lapel is built on work that others chose to share.',
  updatedOn: '2027-01-10',
  sections: [
    {
      heading: 'Cities',
      paragraphs: [
        'City names, positions and time zones are adapted from GeoNames, under the Creative Commons Attribution 4.0 license.',
      ],
      link: { label: 'geonames.org', url: 'https://www.geonames.org' },
    },
    {
      heading: 'Illustrations and icons',
      items: [
        'Fluent Emoji by Microsoft, under the MIT license.',
        'Open Peeps by Pablo Stanley, under CC0.',
        'Lucide, under the ISC license.',
      ],
    },
    {
      heading: 'Typeface',
      paragraphs: [
        'Montserrat by the Montserrat Project Authors, under the SIL Open Font License.',
      ],
    },
  ],
};
