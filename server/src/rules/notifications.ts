import { and, eq, gt, inArray } from 'drizzle-orm';
import type { PushNotification } from '../adapters/push-sender.js';
import type { Context } from '../context.js';
import { devices, sessions } from '../database/schema/accounts.js';
import { notificationSettings } from '../database/schema/profiles.js';

// A lock screen is public, so the text names no one and does not hint at dating.
const notificationKinds = {
  message: { setting: notificationSettings.messages, body: 'You have a new message.' },
  gift: { setting: notificationSettings.gifts, body: 'Something is waiting for you.' },
  viewer: { setting: notificationSettings.viewers, body: 'You have new activity.' },
  feed: { setting: notificationSettings.feed, body: 'There is a new update.' },
};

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
    const recipients = await context.database
      .select({ pushToken: devices.pushToken })
      .from(sessions)
      .innerJoin(devices, eq(devices.sessionId, sessions.id))
      .innerJoin(notificationSettings, eq(notificationSettings.userId, sessions.userId))
      .where(
        and(
          inArray(sessions.userId, memberIds),
          gt(sessions.expiresAt, context.clock.now()),
          eq(setting, true),
        ),
      );
    for (const { pushToken } of recipients) {
      context.pushSender.send(pushToken, { title: 'Lapel', body, data }).catch(logFailure);
    }
  } catch (error) {
    logFailure(error);
  }
}
