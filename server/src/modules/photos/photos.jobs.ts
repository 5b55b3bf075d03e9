import { and, eq, isNull, lte } from 'drizzle-orm';
import { photos } from '../../database/schema/photos.js';
import { runTransaction } from '../../database/transaction.js';
import type { Job } from '../../jobs/job.js';
import { addDuration, DAY_MS } from '../../utils/time.js';
import { removePhotoFiles } from './photo-storage.js';

export const UNSENT_PHOTO_RETENTION_MS = DAY_MS;

export const purgeUnsentChatPhotosJob: Job = {
  name: 'purge-unsent-chat-photos',
  schedule: '20 * * * *',
  async run(context) {
    const isExpired = and(
      eq(photos.purpose, 'chat'),
      isNull(photos.recipientId),
      lte(photos.createdAt, addDuration(context.clock.now(), -UNSENT_PHOTO_RETENTION_MS)),
    );
    const candidates = await context.database
      .select({ id: photos.id })
      .from(photos)
      .where(isExpired);
    for (const { id } of candidates) {
      // The condition is repeated to keep a photo that was sent meanwhile. The files go before the
      // commit, so that an interrupted run leaves a row for the next run to find.
      await runTransaction(context.database, async (transaction) => {
        const [result] = await transaction.delete(photos).where(and(eq(photos.id, id), isExpired));
        if (result.affectedRows > 0) await removePhotoFiles(context, id);
      });
    }
  },
};

export const photosJobs = [purgeUnsentChatPhotosJob];
