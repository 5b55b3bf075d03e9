import { onlineManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';
import { pressControl } from '../support/actions';
import { listBodies, Refusal } from '../support/fake-api';
import {
  buildMeWithLocation,
  createGeolocation,
  LISBON,
  OFF_IN_DUBAI,
  PORTO,
} from '../support/location';
import { renderApp } from '../support/render-app';

const ROUNDED_POSITION = { latitude: 38.73, longitude: -9.15 };

function renderPrivacy(location, { geolocation = createGeolocation(), ...options } = {}) {
  const me = buildMeWithLocation(location);
  return renderApp({ route: ['Privacy'], me, adapters: { geolocation }, ...options });
}

const expectBodies = (requests, name: string, expected: object[]) =>
  waitFor(() => expect(listBodies(requests, name)).toEqual(expected));

describe('the position sync', () => {
  test('sends only the rounded position', async () => {
    const { requests } = await renderPrivacy({ mode: 'approximate' });
    await expectBodies(requests, 'PUT /me/position', [ROUNDED_POSITION]);
  });

  test.each(['city', 'off'])('does not read the position in mode %s', async (mode) => {
    const { geolocation } = await renderPrivacy({ mode });
    expect(geolocation.getCoordinates).not.toHaveBeenCalled();
  });

  test('never prompts for a revoked permission', async () => {
    const geolocation = createGeolocation({ permission: 'askable' });
    await renderPrivacy({ mode: 'approximate' }, { geolocation });
    await screen.findByRole('button', { name: 'Allow location' });
    expect(geolocation.requestPermission).not.toHaveBeenCalled();
  });

  test('drops a fix that arrives after he has chosen Off', async () => {
    let resolveFix;
    const getCoordinates = () => new Promise((resolve) => (resolveFix = resolve));
    const { requests } = await renderPrivacy(
      { mode: 'approximate' },
      {
        geolocation: createGeolocation({ getCoordinates }),
        responses: { 'PUT /me/location': buildMeWithLocation({ mode: 'off' }) },
      },
    );
    await pressControl('radio', 'Off');
    await act(async () => resolveFix(ROUNDED_POSITION));
    expect(listBodies(requests, 'PUT /me/position')).toEqual([]);
  });
});

describe('Privacy', () => {
  test('Approximate sends the rounded position with the mode', async () => {
    const { requests } = await renderPrivacy({ mode: 'city' });
    await pressControl('radio', 'Approximate distance');
    await expectBodies(requests, 'PUT /me/location', [
      { mode: 'approximate', position: ROUNDED_POSITION },
    ]);
  });

  test('Off chosen offline replaces an unsent Approximate', async () => {
    const { requests } = await renderPrivacy({ mode: 'city' }, { isOnline: false });
    await pressControl('radio', 'Approximate distance');
    await pressControl('radio', 'Off');
    await act(async () => onlineManager.setOnline(true));
    await expectBodies(requests, 'PUT /me/location', [{ mode: 'off' }]);
  });

  test('a refused change returns to the saved mode', async () => {
    const refusal = new Refusal(429, 'rate_limited', { limit: 30, retryAfterSeconds: 600 });
    await renderPrivacy({ mode: 'city' }, { responses: { 'PUT /me/location': refusal } });
    await pressControl('radio', 'Approximate distance');
    await screen.findByText(/Try again in 10 min/);
    expect(screen.getByRole('radio', { name: 'City only' })).toBeChecked();
  });

  test("a blocked permission leads to the phone's settings", async () => {
    const geolocation = createGeolocation({ permission: 'blocked' });
    await renderPrivacy({ mode: 'city' }, { geolocation });
    await pressControl('radio', 'Approximate distance');
    await pressControl('button', 'Open settings');
    expect(geolocation.openSettings).toHaveBeenCalled();
  });

  test('Off disables the Explore switch', async () => {
    await renderPrivacy({ mode: 'off' });
    expect(screen.getByRole('switch', { name: 'Show me in Explore' })).toBeDisabled();
  });

  test('the message switch restricts who may write', async () => {
    const { requests } = await renderPrivacy({ mode: 'city' });
    await pressControl('switch', 'Only Premium members or my favorites may message me');
    await expectBodies(requests, 'PATCH /me/privacy', [{ messageFrom: 'premiumOrFavorites' }]);
  });

  test('leaving Off in a criminalizing country sends his acknowledgement', async () => {
    const { requests } = await renderPrivacy(OFF_IN_DUBAI);
    await pressControl('radio', 'City only');
    await pressControl('button', 'Show me anyway');
    await expectBodies(requests, 'PUT /me/location', [
      { mode: 'city', acknowledgedCountryCode: 'AE' },
    ]);
  });

  test('declining the warning sends nothing', async () => {
    const { requests } = await renderPrivacy(OFF_IN_DUBAI);
    await pressControl('radio', 'City only');
    await pressControl('button', 'Keep it off');
    expect(listBodies(requests, 'PUT /me/location')).toEqual([]);
  });

  test("the map is centered on his city's center", async () => {
    const CityMap = jest.fn(() => null);
    const responses = { [`GET /cities/${LISBON.id}`]: LISBON };
    await renderApp({ route: ['Privacy'], adapters: { CityMap }, responses });
    await waitFor(() => expect(CityMap.mock.lastCall?.[0].center).toEqual(LISBON.center));
  });
});

test.each([
  ['approximate', 'city'],
  ['off', 'off'],
])('HomeCity in mode %s saves the city with mode %s', async (mode, expectedMode) => {
  const { requests } = await renderApp({
    route: ['HomeCity'],
    me: buildMeWithLocation({ mode }),
    responses: { 'GET /cities': { cities: [PORTO] } },
  });
  await pressControl('button', 'Porto, Portugal');
  await expectBodies(requests, 'PUT /me/location', [{ mode: expectedMode, cityId: PORTO.id }]);
});
