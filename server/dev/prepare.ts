import { closeContext } from '../src/create-context.js';
import { migrateDatabase } from '../src/database/migrate.js';
import { users } from '../src/database/schema/accounts.js';
import { getDatabaseErrorCode } from '../src/database/transaction.js';
import { createDevContext } from './create-dev-context.js';
import { refreshDemoActivity } from './seed/activity.js';
import { seedDatabase } from './seed/seed.js';
import { getDevSettings } from './settings.js';

const settings = getDevSettings();

function describeConnectionError(error: unknown): string {
  const { host, username } = new URL(settings.DATABASE_URL);
  const fix = 'set DATABASE_URL in server/.env (see server/.env.example)';
  const code = String(getDatabaseErrorCode(error));
  if (/^(ECONNREFUSED|ENOTFOUND|EAI_AGAIN|ETIMEDOUT|EHOSTUNREACH)$/.test(code)) {
    return `No MySQL server answers at ${host}. Start it, or ${fix}.`;
  }
  if (code.includes('ACCESS_DENIED')) {
    return `MySQL denied access to the user "${username}". Create a user as the README shows, and ${fix}.`;
  }
  if (code === 'PUBLIC_KEY_RETRIEVAL_NOT_ALLOWED') {
    return `A password for ${host} needs TLS. Add the ssl option to DATABASE_URL, as docs/operations.md shows.`;
  }
  throw error;
}

try {
  await migrateDatabase(settings.DATABASE_URL);
} catch (error) {
  console.error(describeConnectionError(error));
  process.exit(1);
}

const context = createDevContext(settings);
if ((await context.database.$count(users)) === 0) {
  console.log('Seeding the demo members…');
  await seedDatabase(context);
} else {
  await refreshDemoActivity(context);
}
await closeContext(context);
