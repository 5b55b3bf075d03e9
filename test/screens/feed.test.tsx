import { randomUUID } from 'node:crypto';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { pressButton } from '../support/actions';
import { createDeferred } from '../support/deferred';
import { buildMe, buildMember, MEMBER_ID } from '../support/factories';
import { Refusal } from '../support/fake-api';
import { renderApp } from '../support/render-app';

function buildPost(overrides = {}) {
  return {
    id: randomUUID(),
    kind: 'status',
    author: buildMember(),
    text: 'Spare ticket',
    photo: null,
    createdAt: new Date().toISOString(),
    ...overrides,
  };
}

function renderFeed(posts, responses = {}, options = {}) {
  const page = { posts, nextCursor: null, loadedAt: new Date().toISOString() };
  return renderApp({
    route: ['Tabs', { screen: 'Feed' }],
    responses: { 'GET /feed': page, ...responses },
    ...options,
  });
}

async function typeStatus(text) {
  await pressButton('What are you up to?');
  fireEvent.changeText(await screen.findByLabelText('Your post'), text);
}

test("a City only author's post shows his city", async () => {
  await renderFeed([buildPost({ author: buildMember({ distanceKm: null, cityName: 'Lisbon' }) })]);
  expect(await screen.findByText('Just now · Lisbon')).toBeVisible();
});

test('an empty feed offers the next radius', async () => {
  const { requests } = await renderFeed([]);
  await pressButton('Look within 50 km');
  await screen.findByText('All quiet within 50 km');
  expect(requests.findLast(({ name }) => name === 'GET /feed').query.radiusKm).toBe(50);
});

test.each([
  [200, false],
  [201, true],
])('with %i emoji, Post is disabled: %s', async (length, isDisabled) => {
  await renderFeed([]);
  await typeStatus('😀'.repeat(length));
  expect(await screen.findByRole('button', { name: 'Post', disabled: isDisabled })).toBeVisible();
});

test('closing the composer keeps the draft', async () => {
  await renderFeed([]);
  await typeStatus('Half a thought');
  await pressButton('Dismiss');
  await pressButton('What are you up to?');
  expect(await screen.findByLabelText('Your post')).toHaveDisplayValue('Half a thought');
});

test('a refused status returns to the composer for editing', async () => {
  await renderFeed([], { 'POST /feed/posts': new Refusal(400, 'text_not_allowed') });
  await typeStatus('Refused text');
  await pressButton('Post');
  await pressButton('Edit');
  expect(await screen.findByLabelText('Your post')).toHaveDisplayValue('Refused text');
});

test('a failed deletion restores the post', async () => {
  const post = buildPost({ author: buildMember({ id: MEMBER_ID }) });
  await renderFeed([post], {
    [`DELETE /feed/posts/${post.id}`]: new Refusal(503, 'service_unavailable'),
  });
  await pressButton('Options for your post');
  await pressButton('Delete post');
  await pressButton('Delete');
  await screen.findByText(/having a moment/);
  await waitFor(() => expect(screen.getByText('Spare ticket')).toBeOnTheScreen());
});

test('a read during a deletion does not bring the post back', async () => {
  const post = buildPost({ author: buildMember({ id: MEMBER_ID }) });
  const deletion = createDeferred();
  const { queryClient } = await renderFeed([post], {
    [`DELETE /feed/posts/${post.id}`]: () => deletion.promise,
  });
  await pressButton('Options for your post');
  await pressButton('Delete post');
  await pressButton('Delete');
  await act(() => queryClient.refetchQueries({ queryKey: ['feed', 'pages'] }));
  await screen.findByText('Spare ticket');
  deletion.resolve('');
  expect(await screen.findByText('All quiet within 25 km')).toBeVisible();
});

test('with location off, the feed says that no one sees his posts', async () => {
  const me = buildMe();
  await renderFeed([], {}, { me: { ...me, location: { ...me.location, mode: 'off' } } });
  expect(await screen.findByText(/Only you see your posts/)).toBeVisible();
});
