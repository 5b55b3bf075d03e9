import { beforeEach, expect, test } from 'vitest';
import { recordView } from '../../src/modules/viewers/record-view.service.js';
import { DAY_MS, HOUR_MS } from '../../src/utils/time.js';
import { setUpTestServer, type TestMember } from '../support/test-server.js';
import { addViewer, addViewers, getOverview } from './support.js';

const server = setUpTestServer();
let member: TestMember;

beforeEach(async () => {
  member = await server.createMember();
});

async function getChart(timeZone: string) {
  const { days } = await getOverview(server, member, timeZone);
  return days.map(({ viewCount }) => viewCount);
}

test('the count has a returning viewer once', async () => {
  const [returningViewer] = await addViewers(server, member, 2);
  server.clock.advance(2 * DAY_MS);
  await recordView(server.context, returningViewer.id, member.id);
  expect((await getOverview(server, member)).viewerCount).toBe(2);
});

test('the chart has each visit of a returning viewer', async () => {
  const [returningViewer] = await addViewers(server, member, 2);
  server.clock.advance(2 * DAY_MS);
  await recordView(server.context, returningViewer.id, member.id);
  expect(await getChart('UTC')).toEqual([0, 0, 0, 0, 2, 0, 1]);
});

test.each([
  ['Europe/Lisbon', [0, 0, 0, 0, 0, 0, 2]],
  ['Asia/Tokyo', [0, 0, 0, 0, 0, 1, 1]],
  ['Pacific/Auckland', [0, 0, 0, 0, 0, 0, 2]],
])('the chart splits days at midnight in %s', async (timeZone, expected) => {
  await addViewer(server, member);
  server.clock.advance(4 * HOUR_MS);
  await addViewer(server, member);
  expect(await getChart(timeZone)).toEqual(expected);
});

test("the chart ends on the member's local date", async () => {
  const { days } = await getOverview(server, member, 'Pacific/Auckland');
  expect([days[0].date, days[6].date]).toEqual(['2030-06-10', '2030-06-16']);
});

test('a view from 7 days ago is in the count and not in the chart', async () => {
  await addViewer(server, member);
  server.clock.advance(7 * DAY_MS);
  expect((await getOverview(server, member)).viewerCount).toBe(1);
  expect(await getChart('UTC')).toEqual([0, 0, 0, 0, 0, 0, 0]);
});

test('a view from 30 days ago is ignored before it is purged', async () => {
  await addViewer(server, member);
  server.clock.advance(30 * DAY_MS);
  expect(await getOverview(server, member)).toMatchObject({ viewerCount: 0, freeViewers: [] });
});

test('every viewer is new until the list is seen', async () => {
  await addViewers(server, member, 4);
  expect((await getOverview(server, member)).newCount).toBe(4);
});

test('only viewers since the list was seen are new', async () => {
  await addViewers(server, member, 4);
  await member.api.post('/viewers/seen').expect(204);
  await addViewer(server, member);
  expect((await getOverview(server, member)).newCount).toBe(1);
});

test.each(['Mars/Olympus', 'Lisbon+05', '+01:00', 'constructor', ''])(
  'the time zone "%s" is refused by name',
  async (timeZone) => {
    const response = await member.api.get('/viewers').query({ timeZone });
    expect([response.status, response.body.details.parameter]).toEqual([400, 'timeZone']);
  },
);
