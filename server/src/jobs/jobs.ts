import { authJobs } from '../modules/auth/auth.jobs.js';
import { billingJobs } from '../modules/billing/billing.jobs.js';
import { deletionJobs } from '../modules/deletion/deletion.jobs.js';
import { feedJobs } from '../modules/feed/feed.jobs.js';
import { photosJobs } from '../modules/photos/photos.jobs.js';
import { reportsJobs } from '../modules/reports/reports.jobs.js';
import { viewersJobs } from '../modules/viewers/viewers.jobs.js';
import type { Job } from './job.js';

export const jobs: Job[] = [
  ...authJobs,
  ...photosJobs,
  ...viewersJobs,
  ...billingJobs,
  ...feedJobs,
  ...reportsJobs,
  ...deletionJobs,
];
