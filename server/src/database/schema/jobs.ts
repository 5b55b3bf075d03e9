import { mysqlTable } from 'drizzle-orm/mysql-core';
import { asciiColumn, instantColumn } from '../columns.js';

/** Lets one of several server processes run each occurrence of a scheduled job. */
export const jobLeases = mysqlTable('job_leases', {
  jobName: asciiColumn({ length: 64 }).primaryKey(),
  /** No process may start the job before this instant. */
  expiresAt: instantColumn().notNull(),
});
