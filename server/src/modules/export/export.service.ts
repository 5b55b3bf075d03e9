import { z } from 'zod';
import type { Context } from '../../context.js';
import { createPhotosQuery, createSectionQueries } from './export.queries.js';

export const dataExportSchema = z
  .object({
    exportedAt: z.date(),
    photos: z
      .array(
        z.object({ id: z.uuid(), purpose: z.string(), state: z.string(), createdAt: z.date() }),
      )
      .describe('Each file is at `GET /photos/{photoId}`.'),
    records: z.record(z.string(), z.array(z.unknown())).describe('Stored rows, by section.'),
  })
  .meta({ id: 'DataExport' });

type DataExport = z.infer<typeof dataExportSchema>;

export async function exportMemberData(
  { database, clock }: Context,
  memberId: string,
): Promise<DataExport> {
  const records: DataExport['records'] = {};
  // One query at a time, so that an export takes one connection of the pool.
  for (const [section, query] of Object.entries(createSectionQueries(database, memberId))) {
    records[section] = await query;
  }
  return { exportedAt: clock.now(), photos: await createPhotosQuery(database, memberId), records };
}
