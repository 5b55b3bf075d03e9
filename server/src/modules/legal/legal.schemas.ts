import { z } from 'zod';

export const legalSlugSchema = z
  .enum(['terms', 'privacy', 'child-safety', 'contact', 'credits', 'delete-account'])
  .meta({ id: 'LegalSlug' });

const legalSectionSchema = z
  .object({
    heading: z.string(),
    paragraphs: z.array(z.string()).optional(),
    items: z.array(z.string()).optional().describe('A bulleted list, after the paragraphs.'),
    link: z.object({ label: z.string(), url: z.string() }).optional(),
  })
  .meta({ id: 'LegalSection' });

export const legalDocumentSchema = z
  .object({
    title: z.string(),
    summary: z.string(),
    updatedOn: z.iso.date(),
    sections: z.array(legalSectionSchema),
  })
  .meta({ id: 'LegalDocument' });

export type LegalSlug = z.infer<typeof legalSlugSchema>;
export type LegalSection = z.infer<typeof legalSectionSchema>;
export type LegalDocument = z.infer<typeof legalDocumentSchema>;
