import { migrateDatabase } from '../database/migrate.js';
import { parseDatabaseUrl } from '../settings.js';

await migrateDatabase(parseDatabaseUrl(process.env));
console.log('The database is up to date.');
