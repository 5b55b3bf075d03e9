import { and, desc, eq, gt } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { profiles } from '../../database/schema/profiles.js';
import { favorites } from '../../database/schema/relationships.js';
import { getOnlineThreshold } from '../../rules/activity.js';
import {
  getMemberSummaries,
  type MemberSummary,
  type Requester,
} from '../../rules/member-summary.js';

const MAX_COUNT = 30;

/** Latest saved first: an order by activity would reveal more than the online dot does. */
export async function listOnlineFavorites(
  context: Context,
  requester: Requester,
): Promise<MemberSummary[]> {
  const rows = await context.database
    .select({ memberId: favorites.favoriteId })
    .from(favorites)
    .innerJoin(profiles, eq(profiles.userId, favorites.favoriteId))
    .where(
      and(
        eq(favorites.userId, requester.memberId),
        gt(profiles.lastActiveAt, getOnlineThreshold(context.clock.now())),
      ),
    )
    .orderBy(desc(favorites.createdAt))
    .limit(MAX_COUNT);
  const memberIds = rows.map(({ memberId }) => memberId);
  const members = await getMemberSummaries(context, requester, memberIds);
  return memberIds.flatMap((memberId) => members.get(memberId) ?? []);
}
