import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import type { Context } from '../../src/context.js';
import { promotions } from '../../src/database/schema/points.js';
import { runTransaction } from '../../src/database/transaction.js';
import type { Job } from '../../src/jobs/job.js';
import { limits } from '../../src/limits.js';
import { recordActivity } from '../../src/rules/activity.js';
import { syncSearchRow } from '../../src/rules/search-row.js';
import { addDuration, MINUTE_MS } from '../../src/utils/time.js';
import { getDemoInactiveMinutes, listDemoMemberIds } from './demo-members.js';
import { seedPosts } from './feed.js';
import { lisbonPopulation } from './populations.js';

const BOOSTED_MEMBER_NUMBERS = [23, 40];
const SPOTLIGHT_INTERVAL = 12;
const AUTHOR_INTERVAL = 2;
const AUTHOR_COUNT = 34;

async function recordDemoActivity(context: Context): Promise<void> {
  const now = context.clock.now();
  for (const [memberNumber, memberId] of (await listDemoMemberIds(context)).entries()) {
    const lastActiveAt = addDuration(now, -getDemoInactiveMinutes(memberNumber) * MINUTE_MS);
    await recordActivity(context.database, memberId, lastActiveAt);
  }
}

function getPromotionKind(memberNumber: number): 'boost' | 'spotlight' | undefined {
  if (BOOSTED_MEMBER_NUMBERS.includes(memberNumber)) return 'boost';
  const isRemote = memberNumber >= lisbonPopulation.memberCount;
  return isRemote && memberNumber % SPOTLIGHT_INTERVAL === 5 ? 'spotlight' : undefined;
}

async function restartPromotions(context: Context, memberIds: string[]): Promise<void> {
  const startsAt = context.clock.now();
  for (const [memberNumber, userId] of memberIds.entries()) {
    const kind = getPromotionKind(memberNumber);
    if (!kind) continue;
    const endsAt = addDuration(startsAt, limits[`${kind}Minutes`] * MINUTE_MS);
    await runTransaction(context.database, async (transaction) => {
      await transaction.delete(promotions).where(eq(promotions.userId, userId));
      await transaction
        .insert(promotions)
        .values({ id: randomUUID(), userId, kind, startsAt, endsAt });
      await syncSearchRow(transaction, userId);
    });
  }
}

/** Moves the demo members' last activity, promotions and posts up to the present. */
export async function refreshDemoActivity(context: Context): Promise<void> {
  const memberIds = await listDemoMemberIds(context);
  if (memberIds.length < lisbonPopulation.memberCount) return;

  await recordDemoActivity(context);
  await restartPromotions(context, memberIds);
  const authorIds = memberIds.filter((_, index) => index % AUTHOR_INTERVAL === 0);
  await seedPosts(context, authorIds.slice(1, AUTHOR_COUNT + 1));
}

/** "Online" lasts five minutes, so the dev entry runs this job. */
export const demoActivityJob: Job = {
  name: 'record-demo-activity',
  schedule: '*/3 * * * *',
  run: recordDemoActivity,
};
