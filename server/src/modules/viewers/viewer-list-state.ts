import { eq, sql } from 'drizzle-orm';
import type { Queryable } from '../../database/connection.js';
import { users } from '../../database/schema/accounts.js';
import { subscriptions } from '../../database/schema/billing.js';
import { viewerListStates } from '../../database/schema/views.js';
import { isPremiumAt } from '../../rules/entitlement.js';
import { memoizeByObject } from '../../utils/memoize.js';
import type { ViewScope } from './viewers.queries.js';
import type { ViewerOverview } from './viewers.schemas.js';

type ListState = Pick<ViewerOverview, 'access' | 'openUntil' | 'seenAt'>;

const getStateQuery = memoizeByObject((database: Queryable) =>
  database
    .select({
      seenAt: viewerListStates.seenAt,
      unlockedUntil: viewerListStates.unlockedUntil,
      premiumUntil: subscriptions.currentPeriodEnd,
    })
    .from(users)
    .leftJoin(viewerListStates, eq(viewerListStates.userId, users.id))
    .leftJoin(subscriptions, eq(subscriptions.userId, users.id))
    .where(eq(users.id, sql.placeholder('memberId')))
    .prepare(),
);

export async function getListState(
  database: Queryable,
  { memberId, now }: ViewScope,
): Promise<ListState> {
  const [row] = await getStateQuery(database).execute({ memberId });
  const { seenAt = null, unlockedUntil = null, premiumUntil = null } = row ?? {};

  if (unlockedUntil && unlockedUntil > now && !isPremiumAt(premiumUntil, unlockedUntil)) {
    return { access: 'unlocked', openUntil: unlockedUntil, seenAt };
  }
  if (isPremiumAt(premiumUntil, now)) return { access: 'premium', openUntil: premiumUntil, seenAt };
  return { access: 'locked', openUntil: null, seenAt };
}

export async function updateListState(
  database: Queryable,
  userId: string,
  changes: Omit<typeof viewerListStates.$inferInsert, 'userId'>,
): Promise<void> {
  await database
    .insert(viewerListStates)
    .values({ userId, ...changes })
    .onDuplicateKeyUpdate({ set: changes });
}
