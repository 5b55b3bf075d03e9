import { and, eq, isNull, lte } from 'drizzle-orm';
import { reportPhotos, reports } from '../../database/schema/moderation.js';
import { photos } from '../../database/schema/photos.js';
import type { Job } from '../../jobs/job.js';
import { limits } from '../../limits.js';
import { addDuration, DAY_MS, HOUR_MS } from '../../utils/time.js';
import { erasePhoto } from '../photos/photo-storage.js';

/** Deletes expired reports, then every evidence photo that no report links to. */
export const purgeEvidenceJob: Job = {
  name: 'purge-evidence',
  schedule: '20 * * * *',
  async run(context) {
    const { database, clock } = context;
    const closedBefore = addDuration(clock.now(), -limits.evidenceRetentionDays * DAY_MS);
    await database.delete(reports).where(lte(reports.closedAt, closedBefore));

    // A newer copy may belong to a report that is being stored.
    const copiedBefore = addDuration(clock.now(), -HOUR_MS);
    const unlinkedPhotos = await database
      .select({ id: photos.id })
      .from(photos)
      .leftJoin(reportPhotos, eq(reportPhotos.photoId, photos.id))
      .where(
        and(
          eq(photos.purpose, 'evidence'),
          lte(photos.createdAt, copiedBefore),
          isNull(reportPhotos.reportId),
        ),
      );
    for (const { id } of unlinkedPhotos) await erasePhoto(context, id);
  },
};

export const reportsJobs = [purgeEvidenceJob];
