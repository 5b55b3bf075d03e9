import { randomUUID } from 'node:crypto';
import { and, eq, gt, inArray } from 'drizzle-orm';
import type { Context } from '../../context.js';
import type { Queryable, Transaction } from '../../database/connection.js';
import { locationSettings } from '../../database/schema/locations.js';
import { promotionKinds, promotions } from '../../database/schema/points.js';
import { privacySettings } from '../../database/schema/profiles.js';
import { lockMembers, runTransaction } from '../../database/transaction.js';
import { ApiError } from '../../http/api-error.js';
import { limits } from '../../limits.js';
import { publishAccountChange } from '../../rules/account-events.js';
import { hasPointEntry, recordPointEntry } from '../../rules/ledger.js';
import { syncSearchRow } from '../../rules/search-row.js';
import { addDuration, MINUTE_MS } from '../../utils/time.js';
import { countViewersSince } from '../viewers/viewers.service.js';
import type { PromotionKind, PromotionRequest, PromotionStatus } from './promotions.schemas.js';

const termsByKind = {
  boost: { cost: limits.boostCost, durationMs: limits.boostMinutes * MINUTE_MS },
  spotlight: { cost: limits.spotlightCost, durationMs: limits.spotlightMinutes * MINUTE_MS },
};

function findActivePromotions(database: Queryable, memberId: string, now: Date) {
  return database
    .select({ kind: promotions.kind, startsAt: promotions.startsAt, endsAt: promotions.endsAt })
    .from(promotions)
    .where(
      and(
        eq(promotions.userId, memberId),
        inArray(promotions.kind, promotionKinds),
        gt(promotions.endsAt, now),
      ),
    )
    .orderBy(promotions.kind);
}

/** Refuses a promotion that no one could see. */
async function requireListing(transaction: Transaction, memberId: string, kind: PromotionKind) {
  const [member] = await transaction
    .select({ mode: locationSettings.mode, showInExplore: privacySettings.showInExplore })
    .from(locationSettings)
    .innerJoin(privacySettings, eq(privacySettings.userId, locationSettings.userId))
    .where(eq(locationSettings.userId, memberId));
  if (!member || member.mode === 'off') {
    throw new ApiError('promotion_location_off', `${kind} requires a location mode other than off`);
  }
  if (kind === 'spotlight' && !member.showInExplore) {
    throw new ApiError('promotion_explore_off', 'spotlight requires showInExplore');
  }
}

export async function getPromotionStatus(
  context: Context,
  memberId: string,
): Promise<PromotionStatus> {
  const serverTime = context.clock.now();
  const activePromotions = await findActivePromotions(context.database, memberId, serverTime);
  const active = await Promise.all(
    activePromotions.map(async (promotion) => ({
      ...promotion,
      viewerCount: await countViewersSince(context, memberId, promotion.startsAt),
    })),
  );
  return { active, serverTime };
}

/** Repeating an `idempotencyKey` that was already charged changes nothing. */
export async function startPromotion(
  context: Context,
  memberId: string,
  { kind, idempotencyKey }: PromotionRequest,
): Promise<void> {
  const now = context.clock.now();
  const { cost, durationMs } = termsByKind[kind];
  const entryKey = { userId: memberId, reason: kind, refId: idempotencyKey };

  await runTransaction(context.database, async (transaction) => {
    await lockMembers(transaction, memberId);
    if (await hasPointEntry(transaction, entryKey)) return;
    const activePromotions = await findActivePromotions(transaction, memberId, now);
    if (activePromotions.some((promotion) => promotion.kind === kind)) {
      throw new ApiError('promotion_active', `a promotion of kind ${kind} is already active`);
    }
    await requireListing(transaction, memberId, kind);

    await recordPointEntry(transaction, { ...entryKey, delta: -cost, createdAt: now });
    await transaction.insert(promotions).values({
      id: randomUUID(),
      userId: memberId,
      kind,
      startsAt: now,
      endsAt: addDuration(now, durationMs),
    });
    await syncSearchRow(transaction, memberId);
  });
  publishAccountChange(context, memberId);
}
