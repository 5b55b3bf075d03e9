import type { Context } from '../../context.js';
import { createPhotosQuery, createSectionQueries } from './export.queries.js';
import type { DataExport } from './export.schemas.js';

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
