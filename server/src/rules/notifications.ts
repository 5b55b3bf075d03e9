import { and, eq, inArray } from 'drizzle-orm';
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

/** Pushes to the members who left this kind switched on. Call it after commit; it never throws. */
export async function notifyMembers(
  context: Context,
  memberIds: string[],
  data: PushNotification['data'],
): Promise<void> {
  const { setting, body } = notificationKinds[data.kind];
  try {
    const recipients = await context.database
      .select({ pushToken: devices.pushToken })
      .from(sessions)
      .innerJoin(devices, eq(devices.sessionId, sessions.id))
      .innerJoin(notificationSettings, eq(notificationSettings.userId, sessions.userId))
      .where(and(inArray(sessions.userId, memberIds), eq(setting, true)));
    await Promise.all(
      recipients.map(({ pushToken }) =>
        context.pushSender.send(pushToken, { title: 'Lapel', body, data }),
      ),
    );
  } catch (error) {
    context.logger.error({ error, kind: data.kind }, 'push failed');
  }
}
