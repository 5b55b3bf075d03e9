import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { pressButton } from '../support/actions';
import { buildMe, buildMember } from '../support/factories';
import { Refusal } from '../support/fake-api';
import { renderApp } from '../support/render-app';

const rafael = buildMember();
const kofi = buildMember({ displayName: 'Kofi', age: 34 });

function buildProfile(member, overrides = {}) {
  return { ...buildMe().profile, ...member, photos: [member.photo], ...overrides };
}

function openProfile(profile, options = {}) {
  const responses = {
    [`GET /members/${rafael.id}`]: profile,
    [`GET /members/${kofi.id}`]: buildProfile(kofi),
  };
  const route = ['Profile', { memberId: rafael.id, memberIds: [rafael.id, kofi.id] }];
  return renderApp({ route, responses, ...options });
}

function openFavorites(responses = {}) {
  const page = { items: [{ ...rafael, isFavorite: true }], nextCursor: null };
  return renderApp({ route: ['Favorites'], responses: { 'GET /favorites': page, ...responses } });
}

describe('Profile', () => {
  test('opens with the data of a list before its own response', async () => {
    await openFavorites();
    await pressButton(/^Rafael, 28/);
    expect(screen.getByRole('heading', { name: 'Rafael, 28' })).toBeVisible();
  });

  test('counts the tags that both members have', async () => {
    await openProfile(buildProfile(rafael, { tags: ['film', 'coffee'] }));
    expect(await screen.findByText('You have 1 thing in common')).toBeVisible();
  });

  test('says that a distance starts at the center when the reader has no cell', async () => {
    await openProfile(buildProfile(rafael));
    expect(await screen.findByText('2 km from the center of Lisbon')).toBeVisible();
  });

  test('moves to the next profile', async () => {
    await openProfile(buildProfile(rafael));
    await pressButton('Next profile');
    expect(await screen.findByRole('heading', { name: 'Kofi, 34' })).toBeVisible();
  });

  test('records a view of the shown profile and none of the prefetched one', async () => {
    const { requests } = await openProfile(buildProfile(rafael));
    const listViews = () =>
      requests.map(({ name }) => name).filter((name) => name.endsWith('/views'));
    await waitFor(() => expect(listViews()).toEqual([`POST /members/${rafael.id}/views`]));
  });

  test('opens a photo full screen', async () => {
    await openProfile(buildProfile(rafael));
    await pressButton('Open photo 1 of 1');
    expect(
      within(await screen.findByLabelText('Photos')).getByLabelText('Photo 1'),
    ).toBeOnTheScreen();
  });

  test('shows the unavailable state', async () => {
    await openProfile(new Refusal(404, 'member_unavailable'));
    expect(await screen.findByText('This profile is unavailable')).toBeVisible();
  });
});

describe('Favorites', () => {
  test('undoes a removal', async () => {
    await openFavorites();
    await pressButton('Remove Rafael from favorites');
    await screen.findByText('No favorites yet');
    await pressButton('Undo');
    expect(await screen.findByRole('button', { name: /^Rafael, 28/ })).toBeVisible();
  });

  test('restores a member whose removal is refused', async () => {
    await openFavorites({ [`DELETE /favorites/${rafael.id}`]: new Refusal(403, 'forbidden') });
    await pressButton('Remove Rafael from favorites');
    await screen.findByText('You don’t have access to this.');
    expect(await screen.findByRole('button', { name: /^Rafael, 28/ })).toBeVisible();
  });

  test('leaves out a member with an unsent block when a response still lists him', async () => {
    const { outbox, queryClient } = await openFavorites();
    await screen.findByRole('button', { name: /^Rafael, 28/ });
    await act(async () => {
      outbox.enqueue('block', { member: rafael, isBlocked: true });
      await queryClient.refetchQueries({ queryKey: ['favorites'] });
    });
    expect(queryClient.getQueryData(['favorites']).pages[0].items).toEqual([]);
  });
});

test('BlockedMembers unblocks after a confirmation', async () => {
  const blocked = { id: rafael.id, displayName: 'Rafael', blockedAt: '2030-06-15T12:00:00Z' };
  const responses = { 'GET /blocks': { items: [blocked], nextCursor: null } };
  const { requests } = await renderApp({ route: ['BlockedMembers'], responses });
  await pressButton('Unblock Rafael');
  const dialog = await screen.findByLabelText('Unblock Rafael?');
  fireEvent.press(within(dialog).getByRole('button', { name: 'Unblock' }));
  await screen.findByText('You haven’t blocked anyone');
  expect(requests.map(({ name }) => name)).toContain(`DELETE /blocks/${rafael.id}`);
});

test.each([
  ['member', 0],
  ['moderator', 1],
])('Me shows a %s %i Moderation rows', async (role, expectedCount) => {
  await renderApp({ me: buildMe({ role }), route: ['Tabs', { screen: 'Me' }] });
  await screen.findByText('Bruno, 29');
  expect(screen.queryAllByRole('button', { name: 'Moderation' })).toHaveLength(expectedCount);
});
