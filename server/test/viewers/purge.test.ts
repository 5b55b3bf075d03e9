import { expect, test } from 'vitest';
import { profileViews } from '../../src/database/schema/views.js';
import { PURGE_BATCH_SIZE, purgeExpiredViewsJob } from '../../src/modules/viewers/viewers.jobs.js';
import { addDuration, DAY_MS } from '../../src/utils/time.js';
import { setUpTestServer } from '../support/test-server.js';

const server = setUpTestServer();

async function insertViews(agesMs: number[]) {
  const [viewer, member] = await Promise.all([server.createMember(), server.createMember()]);
  await server.context.database.insert(profileViews).values(
    agesMs.map((ageMs) => ({
      viewerId: viewer.id,
      viewedId: member.id,
      viewedAt: addDuration(server.clock.now(), -ageMs),
    })),
  );
}

test('the purge keeps a view until it is 30 days old', async () => {
  await insertViews([30 * DAY_MS, 30 * DAY_MS - 1]);
  await purgeExpiredViewsJob.run(server.context);
  expect(await server.context.database.select().from(profileViews)).toMatchObject([
    { viewedAt: addDuration(server.clock.now(), 1 - 30 * DAY_MS) },
  ]);
});

test('one run purges more views than fit in a batch', async () => {
  const viewCount = 2 * PURGE_BATCH_SIZE + 1;
  await insertViews(Array.from({ length: viewCount }, (_, index) => 31 * DAY_MS + index));
  await purgeExpiredViewsJob.run(server.context);
  expect(await server.context.database.$count(profileViews)).toBe(0);
});
