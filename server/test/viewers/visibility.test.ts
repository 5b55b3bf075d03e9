import { beforeEach, describe, expect, test } from 'vitest';
import { runTransaction } from '../../src/database/transaction.js';
import { setAccountStatus } from '../../src/rules/account-status.js';
import { setUpTestServer, type TestMember } from '../support/test-server.js';
import { addViewers, getFullList, getNames, getOverview } from './support.js';

const server = setUpTestServer();
let member: TestMember;
let viewer: TestMember;

beforeEach(async () => {
  member = await server.createMember({ isPremium: true });
  const [latestViewer] = await addViewers(server, member, 4);
  viewer = await server.signIn(latestViewer);
});

function setViewerStatus(status) {
  return runTransaction(server.context.database, (transaction) =>
    setAccountStatus(transaction, viewer.id, status),
  );
}

const setShowInViewers = (showInViewers: boolean) =>
  viewer.api.patch('/me/privacy').send({ showInViewers }).expect(200);

const causes = {
  'is blocked': {
    hide: () => member.api.put(`/blocks/${viewer.id}`).expect(204),
    restore: () => member.api.delete(`/blocks/${viewer.id}`).expect(204),
  },
  'blocks the member': {
    hide: () => viewer.api.put(`/blocks/${member.id}`).expect(204),
    restore: () => viewer.api.delete(`/blocks/${member.id}`).expect(204),
  },
  'is suspended': {
    hide: () => setViewerStatus('suspended'),
    restore: () => setViewerStatus('active'),
  },
  'turns showInViewers off': {
    hide: () => setShowInViewers(false),
    restore: () => setShowInViewers(true),
  },
};

async function expectListedViewers(expectedNames: string[]) {
  const { viewerCount, newCount, days, freeViewers } = await getOverview(server, member);
  expect(getNames((await getFullList(server, member)).viewers)).toEqual(expectedNames);
  expect(expectedNames).toEqual(expect.arrayContaining(getNames(freeViewers)));
  expect([viewerCount, newCount, days[6].viewCount]).toEqual(Array(3).fill(expectedNames.length));
}

describe.each(Object.entries(causes))('a viewer who %s', (_cause, { hide, restore }) => {
  test('is in no row, count or chart', async () => {
    await hide();
    await expectListedViewers(['Viewer 2', 'Viewer 3', 'Viewer 4']);
  });

  test('is listed again once that is undone', async () => {
    await hide();
    await restore();
    await expectListedViewers(['Viewer 1', 'Viewer 2', 'Viewer 3', 'Viewer 4']);
  });
});

test('a viewer who deletes his account is in no row, count or chart', async () => {
  await viewer.api.delete('/me').expect(204);
  await expectListedViewers(['Viewer 2', 'Viewer 3', 'Viewer 4']);
});

test('turning showInViewers back on does not undo a block', async () => {
  await causes['is blocked'].hide();
  await setShowInViewers(false);
  await setShowInViewers(true);
  await expectListedViewers(['Viewer 2', 'Viewer 3', 'Viewer 4']);
});

test('unblocking does not undo showInViewers off', async () => {
  await setShowInViewers(false);
  await causes['is blocked'].hide();
  await causes['is blocked'].restore();
  await expectListedViewers(['Viewer 2', 'Viewer 3', 'Viewer 4']);
});

test.each(['blocks the member', 'is suspended', 'turns showInViewers off'])(
  'a viewer who %s leaves no gap in the free rows that would tell which it was',
  async (cause) => {
    await causes[cause].hide();
    const { freeViewers } = await getOverview(server, member);
    expect(getNames(freeViewers)).toEqual(['Viewer 2', 'Viewer 3', 'Viewer 4']);
  },
);
