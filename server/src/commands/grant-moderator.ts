import { parseArgs } from 'node:util';
import { closeDatabase, connectDatabase } from '../database/connection.js';
import { emailSchema } from '../modules/auth/auth.schemas.js';
import { setRole } from '../modules/moderation/moderator-role.service.js';
import { parseDatabaseUrl } from '../settings.js';

const { values, positionals } = parseArgs({
  options: { revoke: { type: 'boolean' } },
  allowPositionals: true,
});
const { data: email } = emailSchema.safeParse(positionals[0]);
if (!email || positionals.length > 1) {
  console.error('Usage: npm run grant-moderator -- <email> [--revoke]');
  process.exit(2);
}

const role = values.revoke ? 'member' : 'moderator';
const database = connectDatabase(parseDatabaseUrl(process.env));
const hasAccount = await setRole(database, email, role);
await closeDatabase(database);
if (!hasAccount) {
  console.error(`No account has the email address ${email}. Sign up in the app first.`);
  process.exit(1);
}
console.log(`The role of ${email} is now ${role}.`);
