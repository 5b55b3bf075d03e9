import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { pressButton } from '../support/actions';
import { buildMember } from '../support/factories';
import { listBodies, Refusal } from '../support/fake-api';
import { renderApp } from '../support/render-app';

const recipient = buildMember();
const gift = {
  id: '7f10e59a-347d-40ce-ad93-815a9fd8e796',
  name: 'Teddy bear',
  icon: 'teddyBear',
  pointCost: 100,
};

async function renderGiftShop(responses = {}, params = { recipientId: recipient.id }) {
  const { requests, navigationRef } = await renderApp({
    route: ['GiftShop', params],
    responses: {
      'GET /gifts': { items: [gift] },
      [`GET /members/${recipient.id}`]: recipient,
      ...responses,
    },
  });
  fireEvent.press(await screen.findByRole('radio', { name: 'Teddy bear, 100 points' }));
  const listOrders = () => listBodies(requests, 'POST /gifts/sends');
  return { navigationRef, listOrders };
}

async function sendGift() {
  await screen.findByText('Rafael');
  await pressButton('Send for 100 points');
  await pressButton('Send gift');
}

test('a sent gift carries its note', async () => {
  const { listOrders } = await renderGiftShop();
  fireEvent.changeText(screen.getByLabelText('Note'), 'For you');
  await sendGift();
  await waitFor(() =>
    expect(listOrders()).toMatchObject([
      { giftId: gift.id, recipientId: recipient.id, note: 'For you' },
    ]),
  );
});

test('a sent gift opens the conversation', async () => {
  const { navigationRef } = await renderGiftShop({ 'POST /gifts/sends': { balance: 100 } });
  await sendGift();
  await waitFor(() => expect(navigationRef.getCurrentRoute().name).toBe('Conversation'));
});

test('a gift that got no answer is retried with the same key', async () => {
  const { listOrders } = await renderGiftShop({
    'POST /gifts/sends': new Refusal(503, 'service_unavailable'),
  });
  await sendGift();
  await screen.findByText(/Lapel is having a moment/);
  await sendGift();
  await waitFor(() => expect(listOrders()).toHaveLength(2));
  expect(listOrders()[1].idempotencyKey).toBe(listOrders()[0].idempotencyKey);
});

test('a refusal that Premium lifts offers Premium', async () => {
  await renderGiftShop({ 'POST /gifts/sends': new Refusal(403, 'messages_restricted') });
  await sendGift();
  expect(await screen.findByRole('button', { name: 'See Premium' })).toBeVisible();
});

test('a note over 100 characters cannot be sent', async () => {
  await renderGiftShop();
  fireEvent.changeText(screen.getByLabelText('Note'), 'a'.repeat(101));
  expect(screen.getByRole('button', { name: 'Send for 100 points' })).toBeDisabled();
});

test('leaving asks before it discards a note', async () => {
  await renderGiftShop();
  fireEvent.changeText(screen.getByLabelText('Note'), 'For you');
  await pressButton('Back');
  await pressButton('Keep writing');
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('For you');
});

test('a recipient picked from the favorites keeps the selected gift', async () => {
  await renderGiftShop({ 'GET /favorites': { items: [recipient], nextCursor: null } }, {});
  await pressButton('Send for 100 points');
  fireEvent.press(await screen.findByRole('radio', { name: 'Favorites' }));
  await pressButton(/^Rafael, 28/);
  await screen.findByRole('button', { name: 'To Rafael. Change' });
  expect(screen.getByRole('radio', { name: 'Teddy bear, 100 points' })).toBeChecked();
});
