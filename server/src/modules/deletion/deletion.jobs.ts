import { asc, eq } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { pendingErasures } from '../../database/schema/moderation.js';
import type { Job } from '../../jobs/job.js';
import { addDuration, MINUTE_MS } from '../../utils/time.js';
import { eraseMemberData } from './erasure.js';

/** A request that began before the deletion may still write; Node ends a request after 5 minutes. */
export const ERASURE_REPEAT_MS = 10 * MINUTE_MS;

async function processErasure(
  context: Context,
  { userId, requestedAt }: typeof pendingErasures.$inferSelect,
): Promise<void> {
  const isFinalRun = context.clock.now() >= addDuration(requestedAt, ERASURE_REPEAT_MS);
  await eraseMemberData(context, userId);
  if (isFinalRun) {
    await context.database.delete(pendingErasures).where(eq(pendingErasures.userId, userId));
  }
}

export const eraseDeletedAccountsJob: Job = {
  name: 'erase-deleted-accounts',
  schedule: '*/5 * * * *',
  async run(context) {
    const erasures = await context.database
      .select()
      .from(pendingErasures)
      .orderBy(asc(pendingErasures.requestedAt));
    for (const erasure of erasures) {
      // A failed erasure stays queued, and must not delay the others.
      await processErasure(context, erasure).catch((error: unknown) => {
        context.logger.error({ error }, 'erasure failed');
      });
    }
  },
};

export const deletionJobs = [eraseDeletedAccountsJob];
