import { act, fireEvent, screen } from '@testing-library/react-native';
import { MINUTE_MS } from '@/constants/durations';
import { preferencesChanged } from '@/store/preferences.slice';
import { installFakeAppState } from '../support/app-state';
import { renderApp } from '../support/render-app';

let setAppState;

beforeEach(() => {
  setAppState = installFakeAppState();
});

async function leaveApp(durationMs = 0) {
  await setAppState('background');
  jest.setSystemTime(Date.now() + durationMs);
  await setAppState('active');
}

/** Authentication fails unless a test says otherwise. */
async function renderAppLock(preferences = { isAppLockEnabled: true }) {
  const deviceAuthentication = {
    isAvailable: jest.fn(async () => true),
    authenticate: jest.fn(async () => false),
    setAppSwitcherProtected: jest.fn(async () => undefined),
  };
  const { store } = await renderApp({ route: ['AppLock'], adapters: { deviceAuthentication } });
  await act(async () => store.dispatch(preferencesChanged(preferences)));
  return deviceAuthentication;
}

const isLocked = () => screen.queryByText('Lapel is locked') !== null;

test('turning the lock off requires authentication', async () => {
  await renderAppLock();
  fireEvent.press(screen.getByRole('switch', { name: 'Lock Lapel' }));
  await screen.findByText(/couldn’t confirm it’s you/);
  expect(screen.getByRole('switch', { name: 'Lock Lapel' })).toBeChecked();
});

test.each([true, false])(
  'an inactive app is covered when the lock is on: %s',
  async (isAppLockEnabled) => {
    await renderAppLock({ isAppLockEnabled });
    await setAppState('inactive');
    expect(screen.queryByTestId('app-cover') !== null).toBe(isAppLockEnabled);
  },
);

test.each([
  [0, 0, true],
  [5, 4, false],
  [5, 6, true],
  [5, -60, true],
])(
  'with a delay of %i min, a return after %i min locks: %s',
  async (appLockDelayMinutes, minutes, expected) => {
    await renderAppLock({ isAppLockEnabled: true, appLockDelayMinutes });
    await leaveApp(minutes * MINUTE_MS);
    expect(isLocked()).toBe(expected);
  },
);

test('a locked app hides its screens from screen readers', async () => {
  await renderAppLock();
  await leaveApp();
  expect(screen.queryByRole('switch', { name: 'Lock Lapel' })).toBeNull();
});

test('a passcode prompt that backgrounds the app does not lock it again', async () => {
  const { authenticate } = await renderAppLock();
  await leaveApp();
  const prompt = {};
  authenticate.mockReturnValueOnce(new Promise((resolve) => (prompt.resolve = resolve)));
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Unlock' })));
  await setAppState('background');
  await act(async () => prompt.resolve(true));
  await setAppState('active');
  expect(isLocked()).toBe(false);
});

test('the app opens when the phone no longer has a passcode', async () => {
  const { isAvailable } = await renderAppLock();
  isAvailable.mockResolvedValue(false);
  await leaveApp();
  expect(isLocked()).toBe(false);
});

test.each([
  [1, false],
  [3, true],
])('a return after %i min behind a system prompt locks: %s', async (minutes, expected) => {
  const deviceAuthentication = await renderAppLock();
  deviceAuthentication.authenticate.mockReturnValueOnce(new Promise(() => undefined));
  fireEvent.press(screen.getByRole('switch', { name: 'Lock Lapel' }));
  await leaveApp(minutes * MINUTE_MS);
  expect(isLocked()).toBe(expected);
});
