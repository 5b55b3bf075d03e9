import { randomBytes } from 'node:crypto';
import { dropDatabases } from '../../dev/database.js';

/** Gives the run its own databases, one per worker, and drops them afterwards. */
export default function setUpTestRun() {
  const databasePrefix = `lapel_test_${randomBytes(4).toString('hex')}_`;
  process.env.TEST_DATABASE_PREFIX = databasePrefix;
  return () => dropDatabases(databasePrefix);
}
