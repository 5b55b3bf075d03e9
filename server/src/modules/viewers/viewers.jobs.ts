import { asc, lte } from 'drizzle-orm';
import { profileViews } from '../../database/schema/views.js';
import { runTransaction } from '../../database/transaction.js';
import type { Job } from '../../jobs/job.js';
import { getRetentionThreshold } from './viewers.queries.js';

export const PURGE_BATCH_SIZE = 1000;

export const purgeExpiredViewsJob: Job = {
  name: 'purge-expired-views',
  schedule: '*/15 * * * *',
  async run({ database, clock }) {
    const isExpired = lte(profileViews.viewedAt, getRetentionThreshold(clock.now()));
    for (;;) {
      const [{ affectedRows }] = await runTransaction(database, (transaction) =>
        transaction
          .delete(profileViews)
          .where(isExpired)
          .orderBy(asc(profileViews.viewedAt))
          .limit(PURGE_BATCH_SIZE),
      );
      if (affectedRows < PURGE_BATCH_SIZE) return;
    }
  },
};

export const viewersJobs = [purgeExpiredViewsJob];
