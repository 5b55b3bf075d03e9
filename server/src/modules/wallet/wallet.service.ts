import { and, desc, eq, lt } from 'drizzle-orm';
import { z } from 'zod';
import type { Context } from '../../context.js';
import { users } from '../../database/schema/accounts.js';
import { gifts, giftSends } from '../../database/schema/gifts.js';
import { pointEntries } from '../../database/schema/points.js';
import { profiles } from '../../database/schema/profiles.js';
import { decodeCursor } from '../../http/cursor.js';
import { splitPage } from '../../http/paging.js';
import { getBalance } from '../../rules/ledger.js';
import { isVisibleTo } from '../../rules/visibility.js';
import { getLocalDay } from '../../utils/time-zone.js';
import { getBonusStatus } from './bonuses.service.js';
import type { PointHistoryPage, Wallet } from './wallet.schemas.js';

const PAGE_SIZE = 30;

const positionSchema = z.object({ entryId: z.int() });

export async function getWallet(
  { database, clock }: Context,
  memberId: string,
  timeZone: string,
): Promise<Wallet> {
  const [balance, bonusStatus] = await Promise.all([
    getBalance(database, memberId),
    getBonusStatus(database, memberId, getLocalDay(clock.now(), timeZone).date),
  ]);
  return { balance, ...bonusStatus };
}

export async function getPointHistory(
  { database, keys }: Context,
  memberId: string,
  cursor?: string,
): Promise<PointHistoryPage> {
  const position = cursor ? decodeCursor(keys, positionSchema, cursor) : undefined;
  const rows = await database
    .select({ entry: pointEntries, giftName: gifts.name, recipientName: profiles.displayName })
    .from(pointEntries, { forceIndex: 'point_entries_history' })
    .leftJoin(giftSends, and(eq(pointEntries.reason, 'gift'), eq(giftSends.id, pointEntries.refId)))
    .leftJoin(gifts, eq(gifts.id, giftSends.giftId))
    .leftJoin(users, and(eq(users.id, giftSends.toId), isVisibleTo(memberId)))
    .leftJoin(profiles, eq(profiles.userId, users.id))
    .where(
      and(eq(pointEntries.userId, memberId), position && lt(pointEntries.id, position.entryId)),
    )
    .orderBy(desc(pointEntries.id))
    .limit(PAGE_SIZE + 1);

  const { pageRows, nextCursor } = splitPage(keys, rows, PAGE_SIZE, ({ entry }) => ({
    entryId: entry.id,
  }));
  return {
    entries: pageRows.map(({ entry, ...gift }) => ({
      ...entry,
      ...gift,
      // The row id is a sequence shared by all members, which would reveal the service's activity.
      id: `${entry.reason}:${entry.refId}`,
    })),
    nextCursor,
  };
}
