import { and, eq } from 'drizzle-orm';
import type { Context } from '../../context.js';
import type { Transaction } from '../../database/connection.js';
import { profileViews, viewerListStates } from '../../database/schema/views.js';
import { lockMembers, runTransaction } from '../../database/transaction.js';
import { limits } from '../../limits.js';
import { notifyMembers } from '../../rules/notifications.js';
import { isShownInViewers } from '../../rules/view-visibility.js';
import { requireVisibleMember } from '../../rules/visibility.js';
import { addDuration, HOUR_MS } from '../../utils/time.js';
import { updateListState } from './viewer-list-state.js';

/** A Boost can bring dozens of views within minutes, and they need one push. */
const PUSH_INTERVAL_MS = HOUR_MS;

interface View {
  viewerId: string;
  viewedId: string;
  viewedAt: Date;
}

/** Returns false, and stores nothing, for a hidden viewer or a repeat within `viewIntervalHours`. */
export async function insertView(transaction: Transaction, view: View): Promise<boolean> {
  const { viewerId, viewedId, viewedAt } = view;
  await lockMembers(transaction, viewerId, viewedId);
  await requireVisibleMember(transaction, viewerId, viewedId);
  if (!(await isShownInViewers(transaction, viewerId))) return false;

  const isLatestOfPair = and(
    eq(profileViews.viewerId, viewerId),
    eq(profileViews.viewedId, viewedId),
    eq(profileViews.isLatest, true),
  );
  const [previous] = await transaction.select().from(profileViews).where(isLatestOfPair);
  if (previous) {
    if (viewedAt < addDuration(previous.viewedAt, limits.viewIntervalHours * HOUR_MS)) return false;
    await transaction.update(profileViews).set({ isLatest: false }).where(isLatestOfPair);
  }
  await transaction.insert(profileViews).values({ ...view, previousViewedAt: previous?.viewedAt });
  return true;
}

/** Returns true, and starts a new interval, if the member has had no push in the current one. */
async function reservePush(transaction: Transaction, memberId: string, now: Date) {
  const [state] = await transaction
    .select({ notifiedAt: viewerListStates.notifiedAt })
    .from(viewerListStates)
    .where(eq(viewerListStates.userId, memberId));
  if (state?.notifiedAt && now < addDuration(state.notifiedAt, PUSH_INTERVAL_MS)) return false;
  await updateListState(transaction, memberId, { notifiedAt: now });
  return true;
}

export async function recordView(
  context: Context,
  viewerId: string,
  viewedId: string,
): Promise<void> {
  if (viewerId === viewedId) return;
  const viewedAt = context.clock.now();
  const { isRecorded, shouldPush } = await runTransaction(context.database, async (transaction) => {
    const isRecorded = await insertView(transaction, { viewerId, viewedId, viewedAt });
    const shouldPush = isRecorded && (await reservePush(transaction, viewedId, viewedAt));
    return { isRecorded, shouldPush };
  });

  const memberIds = [viewedId];
  if (isRecorded) {
    context.eventBus.publish({ type: 'deliver', memberIds, event: { type: 'viewer.new' } });
  }
  if (shouldPush) await notifyMembers(context, memberIds, { kind: 'viewer' });
}
