import { Cron } from 'croner';
import { and, eq, lte } from 'drizzle-orm';
import type { Context } from '../context.js';
import { jobLeases } from '../database/schema/jobs.js';
import { addDuration, MINUTE_MS } from '../utils/time.js';
import type { Job } from './job.js';

const CRON_OPTIONS = { timezone: 'UTC', protect: true };
/** After a crash during a run, the job is available to other processes once this has passed. */
export const JOB_LEASE_MS = 30 * MINUTE_MS;

async function acquireLease({ database, clock }: Context, jobName: string): Promise<boolean> {
  const now = clock.now();
  await database.insert(jobLeases).ignore().values({ jobName, expiresAt: now });
  const [result] = await database
    .update(jobLeases)
    .set({ expiresAt: addDuration(now, JOB_LEASE_MS) })
    .where(and(eq(jobLeases.jobName, jobName), lte(jobLeases.expiresAt, now)));
  return result.affectedRows === 1;
}

/** Keeps the lease until the next occurrence, so a process whose clock lags does not repeat this one. */
async function releaseLease({ database, clock }: Context, job: Job): Promise<void> {
  const expiresAt = new Cron(job.schedule, CRON_OPTIONS).nextRun(clock.now()) ?? clock.now();
  await database.update(jobLeases).set({ expiresAt }).where(eq(jobLeases.jobName, job.name));
}

/** Runs `job`, unless another process is running it or has already run this occurrence. */
export async function runJobOnce(context: Context, job: Job): Promise<void> {
  if (!(await acquireLease(context, job.name))) return;
  try {
    await job.run(context);
  } finally {
    await releaseLease(context, job);
  }
}

export function startScheduler(context: Context, jobs: Job[]): { stop(): Promise<void> } {
  const activeRuns = new Set<Promise<void>>();

  async function trackRun(job: Job): Promise<void> {
    const run = runJobOnce(context, job).catch((error: unknown) => {
      context.logger.error({ error, job: job.name }, 'job failed');
    });
    activeRuns.add(run);
    await run;
    activeRuns.delete(run);
  }

  const timers = jobs.map((job) => new Cron(job.schedule, CRON_OPTIONS, () => trackRun(job)));
  return {
    async stop() {
      for (const timer of timers) timer.stop();
      await Promise.all(activeRuns);
    },
  };
}
