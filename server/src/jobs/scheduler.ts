import { Cron } from 'croner';
import type { Context } from '../context.js';
import type { Job } from './job.js';

export function startScheduler(context: Context, jobs: Job[]): { stop(): Promise<void> } {
  const activeRuns = new Set<Promise<void>>();

  async function runJob(job: Job): Promise<void> {
    const run = job.run(context).catch((error: unknown) => {
      context.logger.error({ error, job: job.name }, 'job failed');
    });
    activeRuns.add(run);
    await run;
    activeRuns.delete(run);
  }

  const timers = jobs.map(
    (job) => new Cron(job.schedule, { timezone: 'UTC', protect: true }, () => runJob(job)),
  );
  return {
    async stop() {
      for (const timer of timers) timer.stop();
      await Promise.all(activeRuns);
    },
  };
}
