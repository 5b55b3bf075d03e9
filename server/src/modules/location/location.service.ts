import { eq } from 'drizzle-orm';
import type { Context } from '../../context.js';
import type { Transaction } from '../../database/connection.js';
import { users } from '../../database/schema/accounts.js';
import { locationSettings } from '../../database/schema/locations.js';
import { lockMembers, runTransaction } from '../../database/transaction.js';
import { ApiError } from '../../http/api-error.js';
import { syncSearchRow } from '../../rules/search-row.js';
import { resolveLocation, type StoredLocation } from './location-rules.js';
import type { LocationUpdate, Position } from './location.schemas.js';

/** Checks the status again under the lock, so that a racing request cannot undo a deletion. */
async function lockLocation(
  transaction: Transaction,
  memberId: string,
): Promise<StoredLocation | undefined> {
  await lockMembers(transaction, memberId);
  const [member] = await transaction
    .select({ status: users.status, location: locationSettings })
    .from(users)
    .leftJoin(locationSettings, eq(locationSettings.userId, users.id))
    .where(eq(users.id, memberId));
  if (member?.status !== 'active') throw new ApiError('unauthorized', 'the session has ended');
  return member.location ?? undefined;
}

async function saveLocation(
  transaction: Transaction,
  userId: string,
  location: ReturnType<typeof resolveLocation>,
): Promise<void> {
  await transaction
    .insert(locationSettings)
    .values({ ...location, userId })
    .onDuplicateKeyUpdate({ set: location });
  await syncSearchRow(transaction, userId);
}

/** Returns the saved mode, which is `off` on arrival in a criminalizing country. */
export async function applyLocationUpdate(
  transaction: Transaction,
  memberId: string,
  update: LocationUpdate,
  now: Date,
): Promise<StoredLocation['mode']> {
  const location = resolveLocation(update, await lockLocation(transaction, memberId), now);
  await saveLocation(transaction, memberId, location);
  return location.mode;
}

export async function updateLocation(
  { database, clock }: Context,
  memberId: string,
  update: LocationUpdate,
): Promise<void> {
  await runTransaction(database, (transaction) =>
    applyLocationUpdate(transaction, memberId, update, clock.now()),
  );
}

/** Ignores the position unless the member's mode is `approximate`. */
export async function updatePosition(
  { database, clock }: Context,
  memberId: string,
  position: Position,
): Promise<void> {
  await runTransaction(database, async (transaction) => {
    const current = await lockLocation(transaction, memberId);
    if (current?.mode !== 'approximate') return;
    const location = resolveLocation({ mode: 'approximate', position }, current, clock.now());
    await saveLocation(transaction, memberId, location);
  });
}
