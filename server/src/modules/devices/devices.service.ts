import { eq, or } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { devices } from '../../database/schema/accounts.js';
import { runTransaction } from '../../database/transaction.js';

/** A token moves to the session that registered it last, so a phone notifies one account only. */
export async function registerDevice(
  context: Context,
  device: typeof devices.$inferInsert,
): Promise<void> {
  await runTransaction(context.database, async (transaction) => {
    await transaction
      .delete(devices)
      .where(or(eq(devices.sessionId, device.sessionId), eq(devices.pushToken, device.pushToken)));
    await transaction.insert(devices).values(device).onDuplicateKeyUpdate({ set: device });
  });
}
