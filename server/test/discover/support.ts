import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { LISBON } from '../../dev/create-member.js';
import { promotions } from '../../src/database/schema/points.js';
import { runTransaction } from '../../src/database/transaction.js';
import { limits } from '../../src/limits.js';
import type { SearchPage, SearchRequest } from '../../src/modules/discover/discover.schemas.js';
import { syncSearchRow } from '../../src/rules/search-row.js';
import { addDuration, MINUTE_MS } from '../../src/utils/time.js';
import type { TestMember, TestServer } from '../support/test-server.js';

export const EXPLORE_LISBON = { mode: 'explore', cityId: LISBON.cityId } as const;

/** A position due north of Lisbon's center. One cell is 1.11 km. */
export function getPositionNorth(cellCount: number) {
  return { latitude: LISBON.latitude + cellCount / 100 };
}

export function postSearch(member: TestMember, request: object = {}, path = '/discover/search') {
  return member.api.post(path).send({ mode: 'nearby', radiusKm: 50, filters: {}, ...request });
}

export async function getPage(
  member: TestMember,
  request?: Partial<SearchRequest>,
): Promise<SearchPage> {
  const response = await postSearch(member, request);
  expect(response.status, response.text).toBe(200);
  return response.body;
}

/** Follows the cursor to the end. `beforeNextPage` runs before each page after the first. */
export async function listTiles(
  member: TestMember,
  request?: Partial<SearchRequest>,
  beforeNextPage?: () => Promise<unknown>,
) {
  let page = await getPage(member, request);
  const tiles = [...page.members];
  while (page.nextCursor) {
    await beforeNextPage?.();
    page = await getPage(member, { ...request, cursor: page.nextCursor });
    tiles.push(...page.members);
  }
  return tiles;
}

export async function listIds(member: TestMember, request?: Partial<SearchRequest>) {
  return (await listTiles(member, request)).map((tile) => tile.id);
}

export async function promoteMember(
  server: TestServer,
  userId: string,
  kind: 'boost' | 'spotlight',
  startedMinutesAgo = 0,
) {
  const startsAt = addDuration(server.clock.now(), -startedMinutesAgo * MINUTE_MS);
  const endsAt = addDuration(startsAt, limits[`${kind}Minutes`] * MINUTE_MS);
  await runTransaction(server.context.database, async (transaction) => {
    await transaction
      .insert(promotions)
      .values({ id: randomUUID(), userId, kind, startsAt, endsAt });
    await syncSearchRow(transaction, userId);
  });
}
