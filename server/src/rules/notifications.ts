import { and, eq, gt, sql } from 'drizzle-orm';
import type { PushNotification } from '../adapters/push-sender.js';
import type { Context } from '../context.js';
import type { Database } from '../database/connection.js';
import { devices, sessions } from '../database/schema/accounts.js';
import { notificationSettings } from '../database/schema/profiles.js';
import { memoizeByObject } from '../utils/memoize.js';

// A lock screen is public, so the text names no one and does not hint at dating.
const notificationKinds = {
  message: { setting: 'messages', body: 'You have a new message.' },
  gift: { setting: 'gifts', body: 'Something is waiting for you.' },
  viewer: { setting: 'viewers', body: 'You have new activity.' },
  feed: { setting: 'feed', body: 'There is a new update.' },
} as const;

const getDevicesQuery = memoizeByObject((database: Database) =>
  database
    .select({ pushToken: devices.pushToken, settings: notificationSettings })
    .from(sessions)
    .innerJoin(devices, eq(devices.sessionId, sessions.id))
    .innerJoin(notificationSettings, eq(notificationSettings.userId, sessions.userId))
    .where(
      and(
        sql`${sessions.userId} in (${sql.placeholder('memberIds')})`,
        gt(sessions.expiresAt, sql.placeholder('now')),
      ),
    )
    .prepare(),
);

/**
 * Pushes to the members who left this kind switched on. Call it after commit. It never throws, and
 * it does not wait for the push service.
 */
export async function notifyMembers(
  context: Context,
  memberIds: string[],
  data: PushNotification['data'],
): Promise<void> {
  const { setting, body } = notificationKinds[data.kind];
  const logFailure = (error: unknown) =>
    context.logger.error({ error, kind: data.kind }, 'push failed');
  try {
    const now = context.clock.now();
    const recipients = await getDevicesQuery(context.database).execute({ memberIds, now });
    for (const { pushToken } of recipients.filter(({ settings }) => settings[setting])) {
      context.pushSender.send(pushToken, { title: 'Lapel', body, data }).catch(logFailure);
    }
  } catch (error) {
    logFailure(error);
  }
}
