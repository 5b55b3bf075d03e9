import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildMe } from '../support/factories';
import { renderApp } from '../support/render-app';

function createCrashReporter() {
  return { isAvailable: true, setEnabled: jest.fn(async () => undefined), recordError: jest.fn() };
}

test('Settings changes the theme', async () => {
  const { store } = await renderApp({ route: ['Settings'] });
  fireEvent.press(screen.getByRole('radio', { name: 'Dark' }));
  expect(store.getState().preferences.theme).toBe('dark');
});

test('crash reports are off until he turns them on', async () => {
  const crashReporter = createCrashReporter();
  await renderApp({ route: ['Settings'], adapters: { crashReporter } });
  fireEvent.press(screen.getByRole('switch', { name: 'Send crash reports' }));
  expect(crashReporter.setEnabled.mock.calls).toEqual([[false], [true]]);
});

test('Notifications sends only the switch that changed', async () => {
  const responses = { 'PATCH /me/notifications': buildMe() };
  const { requests } = await renderApp({ route: ['Notifications'], responses });
  fireEvent.press(screen.getByRole('switch', { name: 'Nearby posts' }));
  await waitFor(() =>
    expect(requests).toContainEqual(
      expect.objectContaining({ name: 'PATCH /me/notifications', body: { feed: true } }),
    ),
  );
});

test('Notifications says so when the build has no push service', async () => {
  await renderApp({ route: ['Notifications'] });
  expect(screen.getByText(/can’t notify you while it’s closed/)).toBeVisible();
});
