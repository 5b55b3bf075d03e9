import { eq } from 'drizzle-orm';
import type { Context } from '../../context.js';
import type { Transaction } from '../../database/connection.js';
import { users } from '../../database/schema/accounts.js';
import { subscriptions } from '../../database/schema/billing.js';
import { locationSettings } from '../../database/schema/locations.js';
import { notificationSettings, privacySettings, profiles } from '../../database/schema/profiles.js';
import { lockMembers, runTransaction } from '../../database/transaction.js';
import { ApiError } from '../../http/api-error.js';
import { isPremiumAt } from '../../rules/entitlement.js';
import { syncSearchRow } from '../../rules/search-row.js';
import { syncViewVisibility } from '../../rules/view-visibility.js';
import { requireAllowedText } from '../../rules/word-filter.js';
import { calculateAge } from '../../utils/age.js';
import { getCountryName } from '../cities/countries.js';
import { listProfilePhotos } from '../photos/photo-storage.js';
import type { Me, NotificationSettings, PrivacySettings, ProfileUpdate } from './me.schemas.js';

export async function getMe({ database, clock }: Context, memberId: string): Promise<Me> {
  const [[account], ownPhotos] = await Promise.all([
    database
      .select({
        user: users,
        profile: profiles,
        privacy: privacySettings,
        notifications: notificationSettings,
        location: locationSettings,
        premiumUntil: subscriptions.currentPeriodEnd,
      })
      .from(users)
      .innerJoin(profiles, eq(profiles.userId, users.id))
      .innerJoin(privacySettings, eq(privacySettings.userId, users.id))
      .innerJoin(notificationSettings, eq(notificationSettings.userId, users.id))
      .leftJoin(locationSettings, eq(locationSettings.userId, users.id))
      .leftJoin(subscriptions, eq(subscriptions.userId, users.id))
      .where(eq(users.id, memberId)),
    listProfilePhotos(database, memberId),
  ]);
  if (!account?.user.authSubject) throw new ApiError('unauthorized', 'the account is deleted');

  const { user, location, ...details } = account;
  return {
    ...details,
    id: user.id,
    email: account.user.authSubject,
    role: user.role,
    age: calculateAge(details.profile.birthDate, clock.now()),
    isSetupComplete: user.setupCompletedAt !== null,
    isPremium: isPremiumAt(details.premiumUntil, clock.now()),
    photos: ownPhotos,
    location: location && {
      ...location,
      protectedCountryName:
        location.protectedCountryCode && getCountryName(location.protectedCountryCode),
    },
  };
}

// Each update also sets `userId` to itself, which keeps the statement valid when `changes` is empty.

export async function updateProfile(
  context: Context,
  userId: string,
  changes: ProfileUpdate,
): Promise<void> {
  requireAllowedText('displayName', changes.displayName ?? '');
  requireAllowedText('bio', changes.bio ?? '');
  await runTransaction(context.database, async (transaction) => {
    await lockMembers(transaction, userId);
    await transaction
      .update(profiles)
      .set({ ...changes, userId })
      .where(eq(profiles.userId, userId));
    await syncSearchRow(transaction, userId);
  });
}

export async function applyPrivacySettings(
  transaction: Transaction,
  userId: string,
  changes: Partial<PrivacySettings>,
): Promise<void> {
  await lockMembers(transaction, userId);
  await transaction
    .update(privacySettings)
    .set({ ...changes, userId })
    .where(eq(privacySettings.userId, userId));
  await syncSearchRow(transaction, userId);
  await syncViewVisibility(transaction, userId);
}

export function updatePrivacySettings(
  context: Context,
  userId: string,
  changes: Partial<PrivacySettings>,
): Promise<void> {
  return runTransaction(context.database, (transaction) =>
    applyPrivacySettings(transaction, userId, changes),
  );
}

export async function updateNotificationSettings(
  context: Context,
  userId: string,
  changes: Partial<NotificationSettings>,
): Promise<void> {
  await context.database
    .update(notificationSettings)
    .set({ ...changes, userId })
    .where(eq(notificationSettings.userId, userId));
}
