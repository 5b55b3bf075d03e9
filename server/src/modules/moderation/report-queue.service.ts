import { and, asc, eq, getTableColumns, gt, inArray, ne, or } from 'drizzle-orm';
import { alias } from 'drizzle-orm/mysql-core';
import { z } from 'zod';
import type { Context } from '../../context.js';
import type { Database } from '../../database/connection.js';
import { reportPhotos, reports } from '../../database/schema/moderation.js';
import { photos } from '../../database/schema/photos.js';
import { decodeCursor } from '../../http/cursor.js';
import { splitPage, timePositionSchema, type Page } from '../../http/paging.js';
import { attachMembers } from './moderated-members.queries.js';
import type { QueuedReport } from './moderation.schemas.js';

const PAGE_SIZE = 20;

const positionSchema = timePositionSchema.extend({ priority: z.int() });

function isAfterPosition({ priority, createdAt, id }: z.infer<typeof positionSchema>) {
  return or(
    gt(reports.priority, priority),
    and(eq(reports.priority, priority), gt(reports.createdAt, createdAt)),
    and(eq(reports.priority, priority), eq(reports.createdAt, createdAt), gt(reports.id, id)),
  );
}

/** A moderator never sees a report about himself, whose evidence would show who made it. */
function isQueuedFor(moderatorId: string) {
  return and(eq(reports.state, 'open'), ne(reports.targetId, moderatorId));
}

async function listEvidencePhotos(database: Database, reportIds: string[]) {
  const sourcePhotos = alias(photos, 'source_photos');
  const rows = await database
    .select({
      reportId: reportPhotos.reportId,
      id: photos.id,
      thumbhash: photos.thumbhash,
      sourcePhotoId: reportPhotos.sourcePhotoId,
      sourceState: sourcePhotos.state,
    })
    .from(reportPhotos)
    .innerJoin(photos, eq(photos.id, reportPhotos.photoId))
    .leftJoin(sourcePhotos, eq(sourcePhotos.id, reportPhotos.sourcePhotoId))
    .where(inArray(reportPhotos.reportId, reportIds))
    .orderBy(asc(reportPhotos.sortOrder));
  return rows.map(({ sourceState, ...photo }) => ({
    ...photo,
    canHide: sourceState === 'approved',
  }));
}

export async function countQueuedReports(database: Database, moderatorId: string): Promise<number> {
  return database.$count(reports, isQueuedFor(moderatorId));
}

/** Open reports: those about a minor first, then the oldest. */
export async function listQueuedReports(
  context: Context,
  moderatorId: string,
  cursor: string | undefined,
): Promise<Page<QueuedReport>> {
  const { database, keys } = context;
  const rows = await database
    .select({ ...getTableColumns(reports), memberId: reports.targetId })
    .from(reports)
    .where(
      and(
        isQueuedFor(moderatorId),
        cursor ? isAfterPosition(decodeCursor(keys, positionSchema, cursor)) : undefined,
      ),
    )
    .orderBy(asc(reports.priority), asc(reports.createdAt), asc(reports.id))
    .limit(PAGE_SIZE + 1);

  const { pageRows, nextCursor } = splitPage(keys, rows, PAGE_SIZE, (row) =>
    positionSchema.parse(row),
  );
  const reportIds = pageRows.map(({ id }) => id);
  const [reportsWithMembers, evidencePhotos] = await Promise.all([
    attachMembers(context, pageRows),
    listEvidencePhotos(database, reportIds),
  ]);
  return {
    items: reportsWithMembers.map((report) => ({
      ...report,
      photos: evidencePhotos.filter((photo) => photo.reportId === report.id),
    })),
    nextCursor,
  };
}
