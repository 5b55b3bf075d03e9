import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { setupChanged } from '@/store/setup.slice';
import { pressButton } from '../support/actions';
import { buildMe } from '../support/factories';
import { listBodies, Refusal } from '../support/fake-api';
import { buildMeWithLocation, createGeolocation, OFF_IN_DUBAI } from '../support/location';
import { renderApp } from '../support/render-app';

const buildMeInSetup = (overrides = {}) => buildMe({ isSetupComplete: false, ...overrides });
const namelessProfile = { ...buildMe().profile, displayName: '' };

async function renderLocationStep(geolocation) {
  const app = await renderApp({
    me: buildMeInSetup({ location: null }),
    adapters: { geolocation },
  });
  await act(async () => app.store.dispatch(setupChanged({ step: 'location' })));
}

test('a one-character name is refused and stays in the field', async () => {
  await renderApp({ me: buildMeInSetup({ profile: namelessProfile }) });
  fireEvent.changeText(screen.getByLabelText('Name'), 'B');
  await pressButton('Continue');
  await screen.findByRole('alert');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('B');
});

test('the photo step does not continue without a photo', async () => {
  await renderApp({ me: buildMeInSetup({ photos: [] }) });
  await pressButton('Continue');
  expect(screen.getByText('Add at least one photo to continue.')).toBeOnTheScreen();
});

test('going back saves a typed bio', async () => {
  const { requests } = await renderApp({ me: buildMeInSetup({ location: null }) });
  fireEvent.changeText(screen.getByLabelText('About you'), 'Hello');
  await pressButton('Back');
  await waitFor(() =>
    expect(listBodies(requests, 'PATCH /me/profile')).toEqual([{ bio: 'Hello' }]),
  );
});

test('the location is explained before the permission prompt', async () => {
  const geolocation = createGeolocation({ permission: 'askable' });
  await renderLocationStep(geolocation);
  expect(screen.getByText('Rounded to about 1 km')).toBeOnTheScreen();
  expect(geolocation.requestPermission).not.toHaveBeenCalled();
});

test('a phone without a fix says so', async () => {
  const getCoordinates = () => Promise.reject(new Error('location services are disabled'));
  await renderLocationStep(createGeolocation({ getCoordinates }));
  await pressButton('Use my location');
  expect(await screen.findByText(/We couldn’t find you/)).toBeOnTheScreen();
});

test('"Who sees you" does not announce him by default', async () => {
  const { requests } = await renderApp({ me: buildMeInSetup() });
  await pressButton('Start meeting men');
  await waitFor(() =>
    expect(listBodies(requests, 'POST /me/setup')).toMatchObject([
      { location: { mode: 'city' }, showInExplore: true, showInViewers: true, announceJoin: false },
    ]),
  );
});

test('a wrong invite code is named and stays in the field', async () => {
  const responses = { 'POST /me/setup': new Refusal(400, 'invite_invalid') };
  await renderApp({ me: buildMeInSetup(), responses });
  await pressButton('I have an invite code');
  fireEvent.changeText(screen.getByLabelText('Invite code'), 'WRONG');
  await pressButton('Start meeting men');
  await screen.findByText(/We don’t know that invite code/);
  expect(screen.getByLabelText('Invite code')).toHaveDisplayValue('WRONG');
});

test('a newcomer in a criminalizing country is told why his location is off', async () => {
  await renderApp({ me: buildMeWithLocation(OFF_IN_DUBAI, { isSetupComplete: false }) });
  expect(screen.getByText('United Arab Emirates: your location is off')).toBeOnTheScreen();
});
