import { z } from 'zod';
import { defineRoute } from '../../http/route.js';
import { renderLegalPage } from './legal-page.js';
import { legalDocumentSchema, legalSlugSchema } from './legal.schemas.js';
import { getLegalDocuments } from './legal.service.js';

export const legalRoutes = [
  defineRoute({
    method: 'get',
    path: '/legal/documents/{slug}',
    summary: 'Get a legal document as structured text',
    access: 'public',
    params: z.object({ slug: legalSlugSchema }),
    response: legalDocumentSchema,
    handle: ({ context, params }) => getLegalDocuments(context.settings)[params.slug],
  }),
  defineRoute({
    method: 'get',
    path: '/legal/{slug}',
    summary: 'Get a legal document as a web page',
    access: 'public',
    // The deletion module serves /legal/delete-account, with its form.
    params: z.object({ slug: z.enum(legalSlugSchema.options).exclude(['delete-account']) }),
    response: z.string(),
    responseType: 'text/html',
    handle: ({ context, params }) => renderLegalPage(context.settings, params.slug),
  }),
];
