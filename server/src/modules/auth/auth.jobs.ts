import { lte } from 'drizzle-orm';
import { sessions, signInCodes } from '../../database/schema/accounts.js';
import type { Job } from '../../jobs/job.js';

export const purgeExpiredCredentialsJob: Job = {
  name: 'purge-expired-credentials',
  schedule: '*/10 * * * *',
  async run({ database, clock }) {
    await database.delete(signInCodes).where(lte(signInCodes.expiresAt, clock.now()));
    await database.delete(sessions).where(lte(sessions.expiresAt, clock.now()));
  },
};

export const authJobs = [purgeExpiredCredentialsJob];
