import { lte } from 'drizzle-orm';
import { feedPosts } from '../../database/schema/feed.js';
import type { Job } from '../../jobs/job.js';
import { getRetentionThreshold } from './feed.service.js';

export const purgeExpiredPostsJob: Job = {
  name: 'purge-expired-posts',
  schedule: '*/10 * * * *',
  async run({ database, clock }) {
    await database
      .delete(feedPosts)
      .where(lte(feedPosts.createdAt, getRetentionThreshold(clock.now())));
  },
};

export const feedJobs = [purgeExpiredPostsJob];
