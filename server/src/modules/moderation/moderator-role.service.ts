import { eq } from 'drizzle-orm';
import type { Database } from '../../database/connection.js';
import { users } from '../../database/schema/accounts.js';

/** Returns false when no account has the address. The role applies from his next request. */
export async function setRole(
  database: Database,
  email: string,
  role: typeof users.$inferSelect.role,
): Promise<boolean> {
  const [result] = await database.update(users).set({ role }).where(eq(users.authSubject, email));
  return result.affectedRows > 0;
}
