import { eq } from 'drizzle-orm';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { createMember, LISBON } from '../../dev/create-member.js';
import { locationSettings } from '../../src/database/schema/locations.js';
import { profiles } from '../../src/database/schema/profiles.js';
import { blocks } from '../../src/database/schema/relationships.js';
import { runTransaction } from '../../src/database/transaction.js';
import { limits } from '../../src/limits.js';
import { requireCity } from '../../src/modules/cities/cities.service.js';
import { recordActivity } from '../../src/rules/activity.js';
import { roundToCell, type Cell } from '../../src/rules/distance.js';
import { syncSearchRow } from '../../src/rules/search-row.js';
import { setUpTestServer, START_TIME, type TestMember } from '../support/test-server.js';
import {
  createMemberArbitrary,
  createPositionArbitrary,
  filtersArbitrary,
  type RandomMember,
} from './arbitraries.js';
import { searchByBruteForce, type StoredMember } from './brute-force.js';
import {
  EXPLORE_LISBON,
  getPage,
  listIds,
  listTiles,
  postSearch,
  promoteMember,
} from './support.js';

const SEED = 20_300_615;
const MEMBER_COUNT = 300;
const server = setUpTestServer();
const lisbonCenter = requireCity(LISBON.cityId).center;

async function storeMember(requester: TestMember, member: RandomMember): Promise<StoredMember> {
  const { database } = server.context;
  const { id } = await createMember(server.context, member);
  if (member.hasPhoto) {
    await runTransaction(database, async (transaction) => {
      await transaction.update(profiles).set({ mainPhotoId: id }).where(eq(profiles.userId, id));
      await syncSearchRow(transaction, id);
    });
  }
  if (member.promotion) await promoteMember(server, id, member.promotion);
  if (member.block) {
    const [blockerId, blockedId] =
      member.block === 'blocked' ? [requester.id, id] : [id, requester.id];
    await database.insert(blocks).values({ blockerId, blockedId, createdAt: START_TIME });
  }
  return { ...member, id };
}

async function createPopulation(center: Cell) {
  const requester = await server.createMember({ isPremium: true });
  const samples = fc.sample(createMemberArbitrary(center), {
    seed: SEED,
    numRuns: MEMBER_COUNT,
    unbiased: true,
  });
  const members = await Promise.all(samples.map((member) => storeMember(requester, member)));
  return { requester, members };
}

function moveMember(memberId: string, cell: Cell) {
  return runTransaction(server.context.database, async (transaction) => {
    await transaction
      .update(locationSettings)
      .set(cell)
      .where(eq(locationSettings.userId, memberId));
    await syncSearchRow(transaction, memberId);
  });
}

function createNearbySearchArbitrary(center: Cell) {
  return fc.record({
    origin: createPositionArbitrary(center).map(({ latitude, longitude }) =>
      roundToCell(latitude, longitude),
    ),
    radiusKm: fc.constantFrom(...limits.radiusStepsKm, 250, 500, 500),
    filters: filtersArbitrary,
  });
}

describe('paging through Nearby equals a brute-force sort', () => {
  test.each([
    ['in Lisbon', lisbonCenter],
    ['at the antimeridian', roundToCell(-16.8, 179.99)],
    ['at 70° N', roundToCell(70, 19)],
    ['at the North Pole', roundToCell(89.9, -179.9)],
  ])('%s', async (_name, center) => {
    const { requester, members } = await createPopulation(center);
    let longestLength = 0;

    await fc.assert(
      fc.asyncProperty(createNearbySearchArbitrary(center), async ({ origin, ...request }) => {
        await moveMember(requester.id, origin);
        const expectedIds = searchByBruteForce(members, { mode: 'nearby', origin, ...request });
        longestLength = Math.max(longestLength, expectedIds.length);
        expect(await listIds(requester, request)).toEqual(expectedIds);
      }),
      { seed: SEED, numRuns: 80, unbiased: true },
    );

    expect(longestLength).toBeGreaterThan(2 * limits.gridPageSize);
  });
});

test('paging through Explore equals a brute-force sort', async () => {
  const { requester, members } = await createPopulation(lisbonCenter);

  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom(1, 2, 5, 10, 25, 50),
      filtersArbitrary,
      async (radiusKm, filters) => {
        const request = { ...EXPLORE_LISBON, radiusKm, filters };
        const expectedIds = searchByBruteForce(members, { ...request, origin: lisbonCenter });
        expect(await listIds(requester, request)).toEqual(expectedIds);
      },
    ),
    { seed: SEED, numRuns: 60, unbiased: true },
  );
});

test('the count equals that of a brute-force search', async () => {
  const { requester, members } = await createPopulation(lisbonCenter);

  await fc.assert(
    fc.asyncProperty(createNearbySearchArbitrary(lisbonCenter), async ({ origin, ...request }) => {
      await moveMember(requester.id, origin);
      const count = searchByBruteForce(members, { mode: 'nearby', origin, ...request }).length;
      const response = await postSearch(requester, request, '/discover/count');
      expect(response.body).toEqual({ count, isCapped: false });
    }),
    { seed: SEED, numRuns: 60, unbiased: true },
  );
});

test('the wider search equals that of a brute-force search', async () => {
  const { requester, members } = await createPopulation(lisbonCenter);

  await fc.assert(
    fc.asyncProperty(
      createNearbySearchArbitrary(lisbonCenter),
      async ({ origin, radiusKm, filters }) => {
        const countWithin = (stepKm: number) =>
          searchByBruteForce(members, { mode: 'nearby', origin, radiusKm: stepKm, filters }).length;
        fc.pre(countWithin(radiusKm) <= limits.gridPageSize);
        await moveMember(requester.id, origin);
        const widerKm = limits.radiusStepsKm.find(
          (stepKm) => countWithin(stepKm) > countWithin(radiusKm),
        );

        const { widerSearch } = await getPage(requester, { radiusKm, filters });

        expect(widerSearch).toEqual(
          widerKm ? { radiusKm: widerKm, count: countWithin(widerKm), isCapped: false } : null,
        );
      },
    ),
    { seed: SEED, numRuns: 60, unbiased: true },
  );
});

test('each unchanged member appears once while others move or become active', async () => {
  const { requester, members } = await createPopulation(lisbonCenter);
  const changingMembers = members.slice(0, MEMBER_COUNT / 4);
  const unchangedMembers = members.slice(MEMBER_COUNT / 4);
  const origin = roundToCell(LISBON.latitude, LISBON.longitude);
  const expectedIds = searchByBruteForce(unchangedMembers, {
    mode: 'nearby',
    origin,
    radiusKm: 500,
    filters: {},
  });
  const changeArbitrary = fc.record({
    member: fc.constantFrom(...changingMembers),
    position: fc.option(createPositionArbitrary(lisbonCenter), { freq: 2 }),
  });

  await fc.assert(
    fc.asyncProperty(
      fc.array(changeArbitrary, { minLength: 20, maxLength: 20 }),
      async (changes) => {
        const pendingChanges = [...changes];
        const tiles = await listTiles(requester, { radiusKm: 500 }, async () => {
          server.clock.advance(100);
          for (const { member, position } of pendingChanges.splice(0, 10)) {
            if (position)
              await moveMember(member.id, roundToCell(position.latitude, position.longitude));
            else await recordActivity(server.context.database, member.id, server.clock.now());
          }
        });
        const listedIds = tiles.map((tile) => tile.id);
        expect(listedIds.filter((id) => expectedIds.includes(id))).toEqual(expectedIds);
      },
    ),
    { seed: SEED, numRuns: 10, unbiased: true },
  );
});
