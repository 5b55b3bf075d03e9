import { notInArray } from 'drizzle-orm';
import type { Context } from '../../context.js';
import type { Transaction } from '../../database/connection.js';
import { profileViews } from '../../database/schema/views.js';
import { lockMembers, runTransaction } from '../../database/transaction.js';
import { ApiError } from '../../http/api-error.js';
import { limits } from '../../limits.js';
import { publishAccountChange } from '../../rules/account-events.js';
import { hasPointEntry, recordPointEntry } from '../../rules/ledger.js';
import { addDuration, HOUR_MS } from '../../utils/time.js';
import { getListState, updateListState } from './viewer-list-state.js';
import { countViewers, findFreeViews, type ViewScope } from './viewers.queries.js';

async function countLockedViewers(transaction: Transaction, scope: ViewScope): Promise<number> {
  const freeViewerIds = (await findFreeViews(transaction, scope)).map((view) => view.id);
  return countViewers(transaction, scope, notInArray(profileViews.viewerId, freeViewerIds));
}

/** Charges nothing when the list is already open or `idempotencyKey` was already charged. */
export async function unlockViewers(
  context: Context,
  memberId: string,
  idempotencyKey: string,
): Promise<void> {
  const now = context.clock.now();
  const scope = { memberId, now };
  const entryKey = { userId: memberId, reason: 'viewers', refId: idempotencyKey } as const;

  await runTransaction(context.database, async (transaction) => {
    await lockMembers(transaction, memberId);
    const { access } = await getListState(transaction, scope);
    if (access !== 'locked' || (await hasPointEntry(transaction, entryKey))) return;
    if ((await countLockedViewers(transaction, scope)) === 0) {
      throw new ApiError('nothing_to_unlock', 'every viewer is already shown');
    }
    await recordPointEntry(transaction, {
      ...entryKey,
      delta: -limits.viewerUnlockCost,
      createdAt: now,
    });
    await updateListState(transaction, memberId, {
      unlockedUntil: addDuration(now, limits.viewerUnlockHours * HOUR_MS),
    });
  });
  publishAccountChange(context, memberId);
}
