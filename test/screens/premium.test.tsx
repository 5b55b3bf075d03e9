import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createFakeBilling, setStoreBehavior } from '../../dev/fakeBilling';
import { buildMe, MEMBER_ID } from '../support/factories';
import { Refusal } from '../support/fake-api';
import { renderApp } from '../support/render-app';

const PERIOD_END = '2099-01-15T12:00:00.000Z';
const premiumMe = buildMe({ isPremium: true, premiumUntil: PERIOD_END });
const granted = { status: 'granted', creditedPoints: 0 };

async function renderPremium({
  responses = {},
  billing = createFakeBilling(jest.fn()),
  ...options
} = {}) {
  const { requests, navigationRef } = await renderApp({
    route: ['Premium'],
    adapters: { billing },
    responses,
    ...options,
  });
  const listVerifications = () => requests.filter(({ name }) => name === 'POST /billing/verify');
  return { billing, navigationRef, listVerifications };
}

async function pressSubscribe() {
  fireEvent.press(await screen.findByRole('button', { name: 'Subscribe' }));
}

test('the selected term states its renewal price', async () => {
  await renderPremium();
  fireEvent.press(await screen.findByRole('radio', { name: /^3 months/ }));
  expect(screen.getByText('Renews at €23.99 every 3 months until you cancel.')).toBeVisible();
});

test('a verified subscription closes the screen', async () => {
  const responses = {
    'POST /billing/verify': granted,
    'GET /me': premiumMe,
    'GET /billing/subscription': { subscription: null },
  };
  const { navigationRef } = await renderPremium({ responses });
  await pressSubscribe();
  await screen.findByText('Welcome to Premium');
  await waitFor(() => expect(navigationRef.getCurrentRoute().name).toBe('Discover'));
});

test.each([
  ['cancel', 'Purchase canceled. You weren’t charged.'],
  ['failure', 'That payment didn’t go through'],
  ['pending', 'Waiting for the store'],
])('the store result "%s" is explained and sends no receipt', async (behavior, expectedText) => {
  await setStoreBehavior(behavior);
  const { listVerifications } = await renderPremium();
  await pressSubscribe();
  await screen.findByText(expectedText);
  expect(listVerifications()).toEqual([]);
});

test('a pending purchase is delivered when the store approves it', async () => {
  const billing = createFakeBilling(jest.fn());
  await setStoreBehavior('pending');
  await billing.purchase('points500', MEMBER_ID);
  await renderPremium({
    billing,
    responses: { 'POST /billing/verify': { ...granted, creditedPoints: 550 } },
  });
  await act(() => billing.approvePendingPurchases());
  expect(await screen.findByText('550 points added')).toBeOnTheScreen();
});

test("another account's purchase stays unfinished and does not hold back his own", async () => {
  const billing = createFakeBilling(jest.fn());
  const { purchase: foreignPurchase } = await billing.purchase('points500', 'another-account');
  await billing.purchase('points1000', MEMBER_ID);
  const verify = ({ body }) =>
    body.receipt.includes(MEMBER_ID)
      ? { ...granted, creditedPoints: 1150 }
      : new Refusal(409, 'receipt_already_used');
  await renderPremium({ billing, responses: { 'POST /billing/verify': verify } });
  await screen.findByText('1,150 points added');
  expect(await billing.restore()).toEqual([foreignPurchase]);
});

test('the production adapter says that purchases are unavailable', async () => {
  await renderApp({ route: ['Premium'] });
  await screen.findByText('Purchases aren’t available yet');
  expect(screen.queryByRole('button', { name: 'Subscribe' })).toBeNull();
});

test('a subscriber is offered Manage and no second term', async () => {
  const subscription = { term: 'm12', state: 'expiring', currentPeriodEnd: PERIOD_END };
  await renderPremium({
    me: premiumMe,
    responses: { 'GET /billing/subscription': { subscription } },
  });
  await screen.findByText(/^Yours until .*2099/);
  expect(screen.getByRole('button', { name: 'Manage subscription' })).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Subscribe' })).toBeNull();
});

test('a former subscriber sees when Premium ended', async () => {
  await renderPremium({ me: buildMe({ premiumUntil: '2020-01-15T12:00:00.000Z' }) });
  expect(await screen.findByText(/^Your Premium ended on .*2020/)).toBeVisible();
});
