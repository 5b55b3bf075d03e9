import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createFakePush } from '../../dev/fakePush';
import { buildConversation, CONVERSATION_ID, installFakeSockets } from '../support/chat';
import { renderApp } from '../support/render-app';

const notification = {
  title: 'Lapel',
  body: 'You have a new message.',
  data: { kind: 'message', targetId: CONVERSATION_ID },
};

async function renderWithPermission(initialPermission: string, route?) {
  let permission = initialPermission;
  const push = createFakePush();
  const localNotifications = {
    getPermission: async () => permission,
    requestPermission: jest.fn(async () => (permission = 'granted')),
    show: jest.fn(),
    dismissAll: jest.fn(),
    onOpen: jest.fn(() => () => undefined),
  };
  const sockets = installFakeSockets();
  const { requests, queryClient, ...dependencies } = await renderApp({
    route,
    adapters: { push, localNotifications },
    responses: { 'GET /conversations': { items: [buildConversation()], nextCursor: null } },
  });
  await act(async () => sockets[0].accept());
  await waitFor(() => expect(queryClient.getQueryData(['notification-permission'])).toBeDefined());
  const listRegistrations = () => requests.filter(({ name }) => name === 'POST /devices');
  return { ...dependencies, push, localNotifications, listRegistrations };
}

afterEach(() => focusManager.setFocused(undefined));

test('the token is registered only after he turns notifications on', async () => {
  const { listRegistrations } = await renderWithPermission('undetermined', [
    'Tabs',
    { screen: 'Chats' },
  ]);
  const button = await screen.findByRole('button', { name: 'Turn on' });
  expect(listRegistrations()).toEqual([]);
  fireEvent.press(button);
  await waitFor(() => expect(listRegistrations()).toHaveLength(1));
});

test('a push in the background is displayed', async () => {
  const { push, localNotifications, listRegistrations } = await renderWithPermission('granted');
  await waitFor(() => expect(listRegistrations()).toHaveLength(1));
  await act(async () => focusManager.setFocused(false));
  push.emit(notification);
  expect(localNotifications.show).toHaveBeenCalledWith(notification, 'Updates');
});

test('a message push is left to the in-app banner in the foreground', async () => {
  const { push, localNotifications, listRegistrations } = await renderWithPermission('granted');
  await waitFor(() => expect(listRegistrations()).toHaveLength(1));
  push.emit(notification);
  expect(localNotifications.show).not.toHaveBeenCalled();
});

test('nothing is displayed when permission was refused', async () => {
  const { push, localNotifications } = await renderWithPermission('denied');
  await act(async () => focusManager.setFocused(false));
  push.emit(notification);
  expect(localNotifications.show).not.toHaveBeenCalled();
});

test.each([
  [{ kind: 'gift', targetId: CONVERSATION_ID }, 'Conversation'],
  [{ kind: 'viewer' }, 'Viewers'],
  [{ kind: 'feed' }, 'Feed'],
])('a tap on %j opens %s', async (data, expectedRoute) => {
  const { localNotifications, navigationRef } = await renderWithPermission('granted', ['Settings']);
  const [[reportTap]] = localNotifications.onOpen.mock.calls;
  await act(async () => reportTap(data));
  expect(navigationRef.getCurrentRoute().name).toBe(expectedRoute);
});

test('a tap that launched the app opens its screen', async () => {
  const localNotifications = {
    getPermission: async () => 'granted',
    dismissAll: jest.fn(),
    onOpen(listener) {
      listener({ kind: 'viewer' });
      return () => undefined;
    },
  };
  const { navigationRef } = await renderApp({ adapters: { localNotifications } });
  await waitFor(() => expect(navigationRef.getCurrentRoute().name).toBe('Viewers'));
});
