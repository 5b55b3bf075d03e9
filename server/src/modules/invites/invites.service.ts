import { randomUUID } from 'node:crypto';
import { and, desc, eq, gt } from 'drizzle-orm';
import type { Context } from '../../context.js';
import type { Database, Queryable, Transaction } from '../../database/connection.js';
import { users } from '../../database/schema/accounts.js';
import { acceptedInvites, inviteCodes } from '../../database/schema/invites.js';
import { lockMembers } from '../../database/transaction.js';
import { ApiError } from '../../http/api-error.js';
import { limits } from '../../limits.js';
import { recordPointEntry } from '../../rules/ledger.js';
import { addDuration, DAY_MS } from '../../utils/time.js';
import { generateInviteCode, parseInviteCode } from './invite-code.js';
import type { InviteStatus } from './invites.schemas.js';

const REWARD_WINDOW_MS = 30 * DAY_MS;

async function getOrCreateInviteCode(database: Database, userId: string): Promise<string> {
  // The insert is ignored when a parallel request stored a code first, or the code is taken.
  for (;;) {
    const [row] = await database.select().from(inviteCodes).where(eq(inviteCodes.userId, userId));
    if (row) return row.code;
    await database.insert(inviteCodes).ignore().values({ userId, code: generateInviteCode() });
  }
}

/** Returns null while the inviter is below `rewardedInvitesPerMonth`. */
async function getRewardsResumeTime(
  database: Queryable,
  inviterId: string,
  now: Date,
): Promise<Date | null> {
  const rewards = await database
    .select({ acceptedAt: acceptedInvites.acceptedAt })
    .from(acceptedInvites)
    .where(
      and(
        eq(acceptedInvites.inviterId, inviterId),
        eq(acceptedInvites.isRewarded, true),
        gt(acceptedInvites.acceptedAt, addDuration(now, -REWARD_WINDOW_MS)),
      ),
    )
    .orderBy(desc(acceptedInvites.acceptedAt));
  const limitingReward = rewards[limits.rewardedInvitesPerMonth - 1];
  return limitingReward ? addDuration(limitingReward.acceptedAt, REWARD_WINDOW_MS) : null;
}

export async function getInviteStatus(
  { database, clock }: Context,
  memberId: string,
): Promise<InviteStatus> {
  const [code, acceptedCount, rewardsResumeAt] = await Promise.all([
    getOrCreateInviteCode(database, memberId),
    database.$count(acceptedInvites, eq(acceptedInvites.inviterId, memberId)),
    getRewardsResumeTime(database, memberId, clock.now()),
  ]);
  return { code, acceptedCount, rewardsResumeAt };
}

/** Throws `invite_invalid` alike for a malformed code, an unknown one and an inactive owner. */
async function requireInviterId(database: Queryable, typedCode: string): Promise<string> {
  const code = parseInviteCode(typedCode);
  const [inviter] = code
    ? await database
        .select({ id: users.id })
        .from(inviteCodes)
        .innerJoin(users, eq(users.id, inviteCodes.userId))
        .where(and(eq(inviteCodes.code, code), eq(users.status, 'active')))
    : [];
  if (inviter) return inviter.id;
  throw new ApiError('invite_invalid', 'inviteCode matches no active member', {
    parameter: 'inviteCode',
  });
}

/**
 * Call it in the transaction that finishes the invitee's setup. Returns the inviter's id, to which
 * the caller publishes `account.changed`, or null if the email address already accepted an invite.
 * An inviter past his limit gets no points, and the invitee is not told.
 */
export async function acceptInvite(
  transaction: Transaction,
  { inviteeId, code, now }: { inviteeId: string; code: string; now: Date },
): Promise<string | null> {
  const inviterId = await requireInviterId(transaction, code);
  await lockMembers(transaction, inviterId, inviteeId);
  const [invitee] = await transaction
    .select({ emailHash: users.emailHash, earlierInviterId: acceptedInvites.inviterId })
    .from(users)
    .leftJoin(acceptedInvites, eq(acceptedInvites.inviteeEmailHash, users.emailHash))
    .where(eq(users.id, inviteeId));
  if (!invitee || invitee.earlierInviterId) return null;

  const isRewarded = (await getRewardsResumeTime(transaction, inviterId, now)) === null;
  await transaction
    .insert(acceptedInvites)
    .values({ inviteeEmailHash: invitee.emailHash, inviterId, isRewarded, acceptedAt: now });
  if (isRewarded) {
    await recordPointEntry(transaction, {
      userId: inviterId,
      delta: limits.inviteBonusPoints,
      reason: 'invite',
      // Random, so that the ledger does not link the two members.
      refId: randomUUID(),
      createdAt: now,
    });
  }
  return inviterId;
}
