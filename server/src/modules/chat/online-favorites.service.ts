import { and, desc, eq, gt } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { users } from '../../database/schema/accounts.js';
import { profiles } from '../../database/schema/profiles.js';
import { favorites } from '../../database/schema/relationships.js';
import { getOnlineThreshold } from '../../rules/activity.js';
import {
  getMemberSummaries,
  type MemberSummary,
  type Requester,
} from '../../rules/member-summary.js';
import { isVisibleTo } from '../../rules/visibility.js';

export const MAX_ONLINE_FAVORITE_COUNT = 30;

/** Latest saved first: an order by activity would reveal more than the online dot does. */
export async function listOnlineFavorites(
  context: Context,
  requester: Requester,
): Promise<MemberSummary[]> {
  const rows = await context.database
    .select({ memberId: favorites.favoriteId })
    .from(favorites)
    .innerJoin(profiles, eq(profiles.userId, favorites.favoriteId))
    .innerJoin(users, eq(users.id, favorites.favoriteId))
    .where(
      and(
        eq(favorites.userId, requester.memberId),
        gt(profiles.lastActiveAt, getOnlineThreshold(context.clock.now())),
        isVisibleTo(requester.memberId),
      ),
    )
    .orderBy(desc(favorites.createdAt))
    .limit(MAX_ONLINE_FAVORITE_COUNT);
  const memberIds = rows.map(({ memberId }) => memberId);
  const members = await getMemberSummaries(context, requester, memberIds);
  return memberIds.flatMap((memberId) => members.get(memberId) ?? []);
}
