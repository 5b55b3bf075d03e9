import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { pressButton } from '../support/actions';
import { buildMe, buildPhoto } from '../support/factories';
import { Refusal } from '../support/fake-api';
import { renderApp } from '../support/render-app';

const createdAt = new Date().toISOString();

function buildModeratedMember(displayName) {
  const counts = { warningCount: 1, hiddenPhotoCount: 0, suspensionCount: 0, reportCount: 1 };
  return {
    id: displayName,
    displayName,
    status: 'active',
    age: 43,
    photo: null,
    joinedAt: createdAt,
    ...counts,
  };
}

function buildReport(id, displayName, overrides = {}) {
  return {
    id,
    member: buildModeratedMember(displayName),
    subjectKind: 'member',
    reason: 'spam',
    text: `About ${displayName}`,
    createdAt,
    evidence: { profile: null, post: null, messages: [], reportedPhotoId: null },
    photos: [],
    ...overrides,
  };
}

const buildQueuedPhoto = (id, displayName) =>
  buildPhoto({ id, createdAt, member: buildModeratedMember(displayName) });
const buildPage = (...items) => ({ items, nextCursor: null });
const findRequest = (requests, name) => requests.find((request) => request.name === name);

function renderConsole(responses, route = ['Moderation']) {
  return renderApp({ me: buildMe({ role: 'moderator' }), route, responses });
}

async function renderPhotoQueue() {
  const page = buildPage(buildQueuedPhoto('p1', 'Emil'), buildQueuedPhoto('p2', 'Tiago'));
  const dependencies = await renderConsole({ 'GET /moderation/photos': page });
  fireEvent.press(screen.getByRole('radio', { name: 'Photos' }));
  await screen.findByText('Emil, 43');
  return dependencies;
}

test('a warning carries the reason that the moderator chose', async () => {
  const { requests } = await renderConsole({
    'GET /moderation/reports': buildPage(buildReport('r1', 'Emil')),
  });
  await pressButton('Warn');
  fireEvent.press(await screen.findByRole('checkbox', { name: 'Abuse' }));
  await pressButton('Send warning');
  await waitFor(() =>
    expect(findRequest(requests, 'POST /moderation/reports/r1/decision').body).toEqual({
      kind: 'warn',
      reason: 'abuse',
    }),
  );
});

test('a decision opens the next report before the server answers', async () => {
  await renderConsole({
    'GET /moderation/reports': buildPage(buildReport('r1', 'Emil'), buildReport('r2', 'Tiago')),
  });
  await pressButton('Dismiss');
  await pressButton('Dismiss report');
  expect(await screen.findByText('“About Tiago”')).toBeOnTheScreen();
});

test('a failed decision returns the report to the queue', async () => {
  await renderConsole({
    'GET /moderation/reports': buildPage(buildReport('r1', 'Emil')),
    'POST /moderation/reports/r1/decision': new Refusal(503, 'service_unavailable'),
  });
  await pressButton('Dismiss');
  await pressButton('Dismiss report');
  await screen.findByText(/having a moment/);
  expect(await screen.findByText('“About Emil”')).toBeOnTheScreen();
});

test('Hide photo is disabled when every original is gone', async () => {
  const photos = [buildPhoto({ sourcePhotoId: 'p1', canHide: false })];
  await renderConsole({
    'GET /moderation/reports': buildPage(buildReport('r1', 'Emil', { photos })),
  });
  expect(await screen.findByRole('button', { name: 'Hide photo' })).toBeDisabled();
});

test('a pending photo cannot be approved before it has loaded', async () => {
  await renderPhotoQueue();
  expect(screen.getByRole('button', { name: 'Approve' })).toBeDisabled();
});

test('hiding a pending photo sends the reason and shows the next', async () => {
  const { requests } = await renderPhotoQueue();
  await pressButton('Hide');
  await pressButton('Nudity');
  await screen.findByText('Tiago, 43');
  expect(findRequest(requests, 'POST /moderation/photos/p1/decision').body).toEqual({
    kind: 'hidePhoto',
    reason: 'nudity',
  });
});

test('Suspensions lifts one after a confirmation', async () => {
  const suspension = { member: buildModeratedMember('Emil'), reason: 'spam', createdAt };
  const responses = {
    'GET /moderation/suspensions': buildPage(suspension),
    'DELETE /moderation/suspensions/Emil': '',
  };
  await renderConsole(responses, ['Suspensions']);
  await pressButton('Lift the suspension of Emil');
  await pressButton('Lift suspension');
  expect(await screen.findByText('Suspension lifted')).toBeOnTheScreen();
});

async function renderLog() {
  const action = {
    id: 1,
    kind: 'warn',
    reason: 'spam',
    memberName: null,
    moderatorName: 'Alex',
    createdAt,
  };
  await renderConsole({ 'GET /moderation/actions': buildPage(action) }, ['ModerationLog', {}]);
}

test('ModerationLog shows a deleted member without a name', async () => {
  await renderLog();
  expect(await screen.findByText('Warning sent · Deleted user')).toBeOnTheScreen();
});

test('ModerationLog names the moderator', async () => {
  await renderLog();
  expect(await screen.findByText('By Alex · Spam · Just now')).toBeOnTheScreen();
});
