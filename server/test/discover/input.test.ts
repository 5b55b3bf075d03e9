import { describe, expect, test } from 'vitest';
import { DAY_MS } from '../../src/utils/time.js';
import { createMembers } from '../support/members.js';
import { setUpTestServer } from '../support/test-server.js';
import { EXPLORE_LISBON, getPage, postSearch } from './support.js';

const server = setUpTestServer();

describe.each(['/discover/search', '/discover/count'])('%s', (path) => {
  test.each([
    ['filters.minAge', { filters: { minAge: 40, maxAge: 30 } }],
    ['filters.minAge', { filters: { minAge: 17 } }],
    ['filters.minHeightCm', { filters: { minHeightCm: 190, maxHeightCm: 170 } }],
    ['filters.tags.0', { filters: { tags: ['unknown'] } }],
    ['filters', { filters: { ethnicity: 'any' } }],
    ['cityId', { mode: 'explore', cityId: 1 }],
    ['cityId', { mode: 'explore' }],
    ['radiusKm', { radiusKm: 3 }],
    ['radiusKm', { ...EXPLORE_LISBON, radiusKm: 100 }],
  ])('answers 400 and names %s for %j', async (parameter, request) => {
    const response = await postSearch(
      await server.createMember({ isPremium: true }),
      request,
      path,
    );

    expect([response.status, response.body.details]).toEqual([400, { parameter }]);
  });

  test.each([
    ['tags', ['bear']],
    ['minHeightCm', 170],
    ['maxHeightCm', 170],
    ['bodyTypes', ['slim']],
    ['positions', ['side']],
    ['relationships', ['open']],
    ['languages', ['pt']],
    ['isNew', true],
  ])('refuses the filter %s without premium', async (name, value) => {
    const response = await postSearch(
      await server.createMember(),
      { filters: { [name]: value } },
      path,
    );

    expect(response.body).toMatchObject({
      code: 'premium_required',
      details: { parameter: `filters.${name}` },
    });
  });
});

test('advanced filters that narrow nothing need no premium', async () => {
  const filters = { tags: [], tagMatch: 'all', includeUnspecified: true, isNew: false };

  const response = await postSearch(await server.createMember(), { filters });

  expect(response.status).toBe(200);
});

test('advanced filters lock when the subscription ends', async () => {
  const member = await server.createMember({ isPremium: true });
  server.clock.advance(31 * DAY_MS);

  const response = await postSearch(await server.signIn(member), { filters: { isNew: true } });

  expect(response.body.code).toBe('premium_required');
});

test('a tampered cursor gets a 400 that names it', async () => {
  const requester = await server.createMember();
  await createMembers(server, 61);
  const bytes = Buffer.from(String((await getPage(requester)).nextCursor), 'base64url');
  bytes[40] ^= 1;

  const response = await postSearch(requester, { cursor: bytes.toString('base64url') });

  expect([response.status, response.body.details]).toEqual([400, { parameter: 'cursor' }]);
});
