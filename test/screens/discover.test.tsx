import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { MemberTile } from '@/components/member/MemberTile';
import { updateCachedMember } from '@/services/member-cache';
import { criteriaChanged } from '@/store/discover.slice';
import { buildPage, buildTiles } from '../support/discover';
import { buildMember } from '../support/factories';
import { Refusal } from '../support/fake-api';
import { renderApp } from '../support/render-app';

jest.mock('@/components/member/MemberTile', () => {
  const actual = jest.requireActual('@/components/member/MemberTile');
  return { ...actual, MemberTile: jest.fn(actual.MemberTile) };
});

const SEARCH = 'POST /discover/search';
const berlin = {
  id: 2950159,
  name: 'Berlin',
  region: null,
  country: 'Germany',
  countryCode: 'DE',
  timeZone: 'Europe/Berlin',
  center: { latitude: 52.52, longitude: 13.41 },
  isCriminalizing: false,
};

const getLastSearch = (requests) => requests.findLast(({ name }) => name === SEARCH).body;

test('a tile announces name, age, distance, presence and promotion', async () => {
  await renderApp({ responses: { [SEARCH]: buildPage([buildMember({ promotion: 'boost' })]) } });
  expect(
    await screen.findByRole('button', { name: 'Rafael, 28, 2 km, Online now, Boost' }),
  ).toBeVisible();
});

test('favoriting re-renders one tile', async () => {
  const tiles = buildTiles(6);
  const { queryClient } = await renderApp({ responses: { [SEARCH]: buildPage(tiles) } });
  await screen.findByRole('button', { name: /Member 5/ });
  MemberTile.mockClear();

  act(() => updateCachedMember(queryClient, tiles[2].id, { isFavorite: true }));
  await screen.findByRole('button', { name: /Member 2.*Favorite/ });
  expect(MemberTile.mock.calls.map(([{ member }]) => member.id)).toEqual([tiles[2].id]);
});

test('an empty result offers the wider radius and does not widen by itself', async () => {
  const widerSearch = { radiusKm: 250, count: 14, isCapped: false };
  const { requests } = await renderApp({ responses: { [SEARCH]: buildPage([], { widerSearch }) } });
  await screen.findByRole('button', { name: 'See 14 men within 250 km' });
  expect(getLastSearch(requests).radiusKm).toBe(50);
});

test('a failed search offers a retry', async () => {
  await renderApp({ responses: { [SEARCH]: new Refusal(503, 'service_unavailable') } });
  expect(await screen.findByRole('button', { name: 'Try again' })).toBeVisible();
});

test('without Premium the search leaves out stored advanced filters', async () => {
  const { store, requests } = await renderApp({ responses: { [SEARCH]: buildPage([]) } });
  act(() =>
    store.dispatch(criteriaChanged({ radiusKm: 10, filters: { isOnline: true, tags: ['geek'] } })),
  );
  await waitFor(() => expect(getLastSearch(requests).filters).toEqual({ isOnline: true }));
});

test('the filter sheet shows a capped count', async () => {
  await renderApp({ responses: { 'POST /discover/count': { count: 500, isCapped: true } } });
  fireEvent.press(screen.getByRole('button', { name: 'Filters' }));
  expect(await screen.findByRole('button', { name: 'Show 500+ men' })).toBeOnTheScreen();
});

test('choosing a city searches around it', async () => {
  const { requests } = await renderApp({
    route: ['ExploreCity'],
    responses: { 'GET /cities': { cities: [berlin] } },
  });
  fireEvent.press(await screen.findByRole('button', { name: /Berlin/ }));
  await waitFor(() =>
    expect(getLastSearch(requests)).toMatchObject({ mode: 'explore', cityId: berlin.id }),
  );
});
