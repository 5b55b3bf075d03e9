import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { z } from 'zod';
import type { Context } from '../src/context.js';
import { users } from '../src/database/schema/accounts.js';
import { subscriptions } from '../src/database/schema/billing.js';
import { locationModes, locationSettings } from '../src/database/schema/locations.js';
import { privacySettings, profiles } from '../src/database/schema/profiles.js';
import { runTransaction } from '../src/database/transaction.js';
import { createAccount } from '../src/modules/auth/auth.service.js';
import { privacySettingsSchema, profileFieldsSchema } from '../src/modules/me/me.schemas.js';
import { roundToCell } from '../src/rules/distance.js';
import { recordPointEntry } from '../src/rules/ledger.js';
import { syncSearchRow } from '../src/rules/search-row.js';
import { addDuration, DAY_MS, MINUTE_MS } from '../src/utils/time.js';

export const LISBON = { cityId: 2267057, cityName: 'Lisbon', latitude: 38.73, longitude: -9.15 };

export const memberOptionsSchema = profileFieldsSchema.partial().extend({
  ...privacySettingsSchema.partial().shape,
  email: z.string().default(() => `${randomUUID()}@lapel.example`),
  displayName: z.string().default('Bruno'),
  birthDate: z.string().default('1995-01-01'),
  role: z.enum(['member', 'moderator']).default('member'),
  isPremium: z.boolean().default(false),
  points: z.int().default(0),
  inactiveMinutes: z.number().default(0),
  joinedDaysAgo: z.number().default(60),
  mode: z.enum(locationModes).default('approximate'),
  latitude: z.number().default(LISBON.latitude),
  longitude: z.number().default(LISBON.longitude),
  cityId: z.int().default(LISBON.cityId),
  cityName: z.string().default(LISBON.cityName),
});

export type MemberOptions = z.input<typeof memberOptionsSchema>;

/** Creates a member who has finished setup, without photos. The seed and all tests use it. */
export function createMember(
  context: Context,
  options: MemberOptions = {},
): Promise<{ id: string; email: string }> {
  const member = memberOptionsSchema.parse(options);
  const now = context.clock.now();
  const joinedAt = addDuration(now, -member.joinedDaysAgo * DAY_MS);
  const lastActiveAt = addDuration(now, -member.inactiveMinutes * MINUTE_MS);

  return runTransaction(context.database, async (transaction) => {
    const userId = await createAccount(context, transaction, member);
    await transaction
      .update(users)
      .set({ role: member.role, createdAt: joinedAt, setupCompletedAt: joinedAt })
      .where(eq(users.id, userId));
    await transaction
      .update(profiles)
      .set({ ...profileFieldsSchema.partial().parse(member), lastActiveAt })
      .where(eq(profiles.userId, userId));
    await transaction
      .update(privacySettings)
      .set({ ...privacySettingsSchema.partial().parse(member), userId })
      .where(eq(privacySettings.userId, userId));
    await transaction.insert(locationSettings).values({
      userId,
      mode: member.mode,
      ...roundToCell(member.latitude, member.longitude),
      cityId: member.cityId,
      cityName: member.cityName,
      updatedAt: now,
    });
    if (member.isPremium) {
      await transaction.insert(subscriptions).values({
        userId,
        term: 'm1',
        willRenew: true,
        currentPeriodEnd: addDuration(now, 30 * DAY_MS),
        providerId: randomUUID(),
      });
    }
    if (member.points > 0) {
      await recordPointEntry(transaction, {
        userId,
        delta: member.points,
        reason: 'purchase',
        refId: randomUUID(),
        createdAt: joinedAt,
      });
    }
    await syncSearchRow(transaction, userId);
    return { id: userId, email: member.email };
  });
}
