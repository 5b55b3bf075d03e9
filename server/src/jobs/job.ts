import type { Context } from '../context.js';

/** A scheduled task. `run` must be safe to interrupt and to repeat. */
export interface Job {
  name: string;
  /** Cron pattern, in UTC. */
  schedule: string;
  run(context: Context): Promise<void>;
}
