import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { HOUR_MS } from '@/constants/durations';
import { removeCachedMember } from '@/services/member-cache';
import { buildMe, buildMember } from '../support/factories';
import { Refusal } from '../support/fake-api';
import { buildOverview, buildViewer, getInstant } from '../support/points-factories';
import { renderApp } from '../support/render-app';

const buildOpenOverview = (overrides = {}) =>
  buildOverview({ access: 'unlocked', openUntil: getInstant(2 * HOUR_MS), ...overrides });
const fullList = { viewers: [buildViewer('Mateo', { visitCount: 4 })], nextCursor: null };

function renderViewers(overview, responses = {}) {
  return renderApp({
    route: ['Tabs', { screen: 'Viewers' }],
    responses: { 'GET /viewers': overview, ...responses },
  });
}

test('a locked list blurs one placeholder for each hidden viewer', async () => {
  await renderViewers(buildOverview());
  await screen.findByText('2 more looked at you');
  expect(screen.getAllByTestId('blurred-viewer', { includeHiddenElements: true })).toHaveLength(2);
});

test('the unlock is not offered when it would reveal no one', async () => {
  await renderViewers(buildOverview({ viewerCount: 3 }));
  await screen.findByLabelText(/^Henrik, 28/);
  expect(screen.queryByText('See all for 50 points')).toBeNull();
});

test('blocking a free row does not count him as locked', async () => {
  const overview = buildOverview({ viewerCount: 3 });
  const { queryClient } = await renderViewers(overview);
  await screen.findByLabelText(/^Jonas, 28/);
  await act(async () => removeCachedMember(queryClient, overview.freeViewers[0].member.id));
  await waitFor(() => expect(screen.queryByLabelText(/^Jonas, 28/)).not.toBeOnTheScreen());
  expect(screen.queryByText('See all for 50 points')).toBeNull();
});

test('an empty list suggests what gets a profile seen', async () => {
  await renderViewers(buildOverview({ viewerCount: 0, freeViewers: [] }));
  expect(await screen.findByRole('button', { name: 'Add another photo' })).toBeVisible();
});

test('only views after the list was last seen are marked new', async () => {
  const freeViewers = [
    buildViewer('Jonas'),
    buildViewer('Idris', { viewedAt: getInstant(-2 * HOUR_MS) }),
  ];
  await renderViewers(buildOverview({ freeViewers, seenAt: getInstant(-HOUR_MS) }));
  expect(await screen.findAllByText('New')).toHaveLength(1);
});

test("the time left follows the server's clock", async () => {
  const overview = buildOpenOverview({
    serverTime: '2001-01-01T00:00:00Z',
    openUntil: '2001-01-01T23:11:50Z',
  });
  await renderViewers(overview, { 'GET /viewers/all': fullList });
  expect(await screen.findByText('Full list open for 23 h 12 min')).toBeVisible();
});

test('a chip narrows the open list', async () => {
  await renderViewers(buildOpenOverview(), {
    'GET /viewers/all': ({ query }) =>
      query.filter === 'repeat' ? fullList : { viewers: [], nextCursor: null },
  });
  fireEvent.press(await screen.findByRole('radio', { name: 'Came back' }));
  expect(await screen.findByText(/2 km · 4.visits/)).toBeVisible();
});

test('the list locks when the server refuses it', async () => {
  let overview = buildOpenOverview();
  await renderViewers(() => overview, {
    'GET /viewers/all': () => {
      overview = buildOverview();
      return new Refusal(403, 'premium_required');
    },
  });
  expect(await screen.findByText('2 more looked at you')).toBeVisible();
});

test.each([
  [true, 1],
  [false, 0],
])('with showInViewers %s, a profile sends %i views', async (showInViewers, expectedCount) => {
  const member = buildMember();
  const me = buildMe();
  const { requests } = await renderApp({
    me: { ...me, privacy: { ...me.privacy, showInViewers } },
    route: ['Profile', { memberId: member.id }],
    responses: {
      [`GET /members/${member.id}`]: { ...me.profile, ...member, bio: 'Hi', photos: [] },
    },
  });
  await screen.findByText('Hi');
  await waitFor(() =>
    expect(requests.filter(({ name }) => name.endsWith('/views'))).toHaveLength(expectedCount),
  );
});
