import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { strFromU8, unzipSync } from 'fflate';
import { pressButton } from '../support/actions';
import { buildMe, buildMember } from '../support/factories';
import { listBodies, Refusal } from '../support/fake-api';
import { renderApp } from '../support/render-app';

const member = buildMember();
const reportRoute = ['Report', { memberId: member.id }];
const legalDocument = {
  title: 'Terms of use',
  summary: 'Be kind.',
  updatedOn: '2027-01-10',
  sections: [{ heading: 'Content rules', items: ['No spam.'] }],
};

async function sendSpamReport(text = '') {
  fireEvent.press(screen.getByRole('radio', { name: 'Spam or scam' }));
  fireEvent.changeText(screen.getByLabelText(/Anything to add/), text);
  await pressButton('Send report');
}

test('Report asks for a reason before it sends', async () => {
  await renderApp({ route: reportRoute });
  await pressButton('Send report');
  expect(screen.getByText('Choose a reason first.')).toBeVisible();
});

test('Report queues while offline and is sent after reconnecting', async () => {
  const responses = { 'POST /reports': '' };
  const { requests } = await renderApp({ route: reportRoute, responses, isOnline: false });
  await sendSpamReport('Links');
  expect(screen.getByText(/saved on this phone/)).toBeVisible();

  await act(async () => onlineManager.setOnline(true));
  await screen.findByText(/A moderator will look into it/);
  expect(listBodies(requests, 'POST /reports')).toEqual([
    {
      id: expect.any(String),
      subject: { kind: 'member', memberId: member.id },
      reason: 'spam',
      text: 'Links',
    },
  ]);
});

test('Report returns to the typed text after a refusal', async () => {
  const refusal = new Refusal(429, 'rate_limited', { limit: 30, retryAfterSeconds: 600 });
  await renderApp({ route: reportRoute, responses: { 'POST /reports': refusal } });
  await sendSpamReport('Links');
  await screen.findByText(/limit of 30/);
  expect(screen.getByDisplayValue('Links')).toBeVisible();
});

test('a refused report that returns to the form leaves the outbox', async () => {
  const refusal = new Refusal(429, 'rate_limited', { limit: 30, retryAfterSeconds: 600 });
  const { store } = await renderApp({
    route: reportRoute,
    responses: { 'POST /reports': refusal },
  });
  await sendSpamReport('Links');
  await screen.findByText(/limit of 30/);
  expect(store.getState().outbox.entries).toEqual([]);
});

test('Report asks before it discards typed text', async () => {
  await renderApp({ route: reportRoute });
  fireEvent.changeText(screen.getByLabelText(/Anything to add/), 'Links');
  await pressButton('Back');
  expect(await screen.findByText('Discard this report?')).toBeOnTheScreen();
});

test('Report offers to block him too', async () => {
  const { queryClient, store } = await renderApp({ route: reportRoute, isOnline: false });
  queryClient.setQueryData(['member', member.id], member);
  await sendSpamReport();
  await pressButton('Block him too');
  await pressButton('Block');
  await waitFor(() =>
    expect(store.getState().outbox.entries.map(({ kind }) => kind)).toEqual(['report', 'block']),
  );
});

test('Safety leads through the recent chats to a report of one', async () => {
  const ownLastMessage = { kind: 'text', body: 'Please stop' };
  const items = [{ conversationId: 'c1', lastMessageAt: new Date().toISOString(), ownLastMessage }];
  const responses = {
    'GET /reports/conversations': { items, nextCursor: null },
    'POST /reports': '',
  };
  const { requests } = await renderApp({ route: ['Safety'], responses });
  await pressButton('Report a recent chat');
  await pressButton(/You: Please stop/);
  await sendSpamReport();
  await screen.findByText(/A moderator will look into it/);
  expect(listBodies(requests, 'POST /reports')).toMatchObject([
    { subject: { kind: 'conversation', conversationId: 'c1' } },
  ]);
});

test('Legal shows a document while signed out', async () => {
  const responses = { 'GET /legal/documents/terms': legalDocument };
  await renderApp({ me: null, route: ['Legal', { slug: 'terms' }], responses });
  expect(await screen.findByText('No spam.')).toBeVisible();
});

test('Suspended offers a new code when the old one has expired', async () => {
  await renderApp({
    me: null,
    route: ['Suspended', { email: 'bruno@example.com', code: '123456', reason: 'spam' }],
    responses: { 'POST /auth/delete-account': new Refusal(400, 'code_expired') },
  });
  await pressButton('Delete my account');
  await pressButton('Delete for good');
  expect(await screen.findByRole('button', { name: 'Get a new code' })).toBeVisible();
});

test('DeleteAccount warns a subscriber that the store keeps charging', async () => {
  await renderApp({
    me: buildMe({ isPremium: true, premiumUntil: '2099-01-01T00:00:00Z' }),
    route: ['DeleteAccount'],
    responses: { 'GET /legal/documents/delete-account': legalDocument },
  });
  expect(await screen.findByText(/keeps charging you/)).toBeVisible();
});

test('DeleteAccount stays signed in when the deletion fails', async () => {
  const responses = {
    'GET /legal/documents/delete-account': legalDocument,
    'DELETE /me': new Refusal(503, 'service_unavailable'),
  };
  const { store } = await renderApp({ route: ['DeleteAccount'], responses });
  await pressButton('Delete my account');
  await pressButton('Delete for good');
  await screen.findByText(/having a moment/);
  expect(store.getState().session.isSignedIn).toBe(true);
});

test('DownloadData shares one archive of the records and photos', async () => {
  const fileSharer = { shareFile: jest.fn().mockResolvedValue(), removeSharedFiles() {} };
  const data = { photos: [{ id: 'p1' }], records: { profile: [{ bio: '健太 😀' }] } };
  const responses = { 'GET /me/export': data, 'GET /photos/p1': Uint8Array.of(1, 2, 3).buffer };
  await renderApp({ route: ['DownloadData'], responses, adapters: { fileSharer } });
  await pressButton('Download');
  await screen.findByText('Your file is ready');

  const files = unzipSync(fileSharer.shareFile.mock.calls[0][0].content);
  expect(JSON.parse(strFromU8(files['data.json']))).toEqual(data);
  expect([...files['photos/p1.webp']]).toEqual([1, 2, 3]);
});

test('DownloadData leaves out a photo whose file the server no longer has', async () => {
  const fileSharer = { shareFile: jest.fn().mockResolvedValue(), removeSharedFiles() {} };
  const responses = {
    'GET /me/export': { photos: [{ id: 'p1' }], records: {} },
    // A binary request's error body is not parsed, so the refusal has no code.
    'GET /photos/p1': new Refusal(404, undefined),
  };
  await renderApp({ route: ['DownloadData'], responses, adapters: { fileSharer } });
  await pressButton('Download');
  await screen.findByText('Your file is ready');

  const files = unzipSync(fileSharer.shareFile.mock.calls[0][0].content);
  expect(Object.keys(files)).toEqual(['data.json']);
});

test('notices are shown one after another, with their reasons', async () => {
  const notices = [
    { id: 1, kind: 'warn', reason: 'spam', photo: null },
    { id: 2, kind: 'hidePhoto', reason: 'nudity', photo: null },
  ];
  await renderApp({ responses: { 'GET /notices': notices } });
  await screen.findByText('Spam, scams or advertising');
  await pressButton('I understand');
  expect(await screen.findByText('We hid one of your photos')).toBeOnTheScreen();
});
