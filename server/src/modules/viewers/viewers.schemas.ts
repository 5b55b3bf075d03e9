import { z } from 'zod';
import { pageQuerySchema } from '../../http/paging.js';
import { memberSummarySchema } from '../../rules/member-summary.js';

const viewerSchema = z
  .object({
    member: memberSummarySchema,
    viewedAt: z.date().describe('The time of his latest view.'),
    visitCount: z.int(),
  })
  .meta({ id: 'Viewer' });

export const viewerOverviewSchema = z
  .object({
    viewerCount: z.int().describe('Distinct viewers in the last 30 days.'),
    newCount: z.int().describe('Viewers whose latest view is after `seenAt`.'),
    seenAt: z.date().nullable(),
    days: z
      .array(z.object({ date: z.iso.date(), viewCount: z.int() }))
      .describe('The last 7 days in the given time zone, ending today.'),
    freeViewers: z
      .array(viewerSchema)
      .describe('The rows that need no unlock. The rest of `viewerCount` is only a number.'),
    access: z.enum(['locked', 'unlocked', 'premium']),
    openUntil: z.date().nullable().describe('When the full list locks again; null while locked.'),
    serverTime: z.date(),
  })
  .meta({ id: 'ViewerOverview' });

export const viewerListQuerySchema = pageQuerySchema.extend({
  filter: z.enum(['all', 'online', 'favorites', 'repeat']).default('all'),
});

export const viewerPageSchema = z
  .object({ viewers: z.array(viewerSchema), nextCursor: z.string().nullable() })
  .meta({ id: 'ViewerPage' });

export type Viewer = z.input<typeof viewerSchema>;
export type ViewerOverview = z.input<typeof viewerOverviewSchema>;
export type ViewerListQuery = z.output<typeof viewerListQuerySchema>;
export type ViewerFilter = ViewerListQuery['filter'];
export type ViewerPage = z.input<typeof viewerPageSchema>;
