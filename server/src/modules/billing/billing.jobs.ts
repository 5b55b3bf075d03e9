import type { Job } from '../../jobs/job.js';
import { processStoreNotifications } from './store-notifications.service.js';

export const billingJobs: Job[] = [
  { name: 'process-store-notifications', schedule: '* * * * *', run: processStoreNotifications },
];
