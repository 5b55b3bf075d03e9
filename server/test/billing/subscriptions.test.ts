import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { subscriptions } from '../../src/database/schema/billing.js';
import { DAY_MS } from '../../src/utils/time.js';
import { updateUser } from '../support/members.js';
import { setUpTestServer } from '../support/test-server.js';
import { buyProduct, deliverStoreEvent, createStorePayment, sendReceipt } from './support.js';

const server = setUpTestServer();

const FIRST_PERIOD_END = '2030-07-15T12:00:00.000Z';
const SECOND_PERIOD_END = '2030-08-15T12:00:00.000Z';

async function getSubscription(member) {
  const { api } = await server.signIn(member);
  return (await api.get('/billing/subscription')).body.subscription;
}

async function isPremium(member) {
  const { api } = await server.signIn(member);
  return (await api.get('/me')).body.isPremium;
}

async function createSubscriber() {
  const member = await server.createMember();
  return { member, ...(await buyProduct(server, member, 'm1')) };
}

function createRenewal(purchase) {
  return { ...purchase, transactionId: randomUUID(), periodEnd: new Date(SECOND_PERIOD_END) };
}

test('a member who never subscribed has no subscription', async () => {
  expect(await getSubscription(await server.createMember())).toBeNull();
});

test.each([
  ['m1', FIRST_PERIOD_END],
  ['m3', '2030-09-15T12:00:00.000Z'],
  ['m12', '2031-06-15T12:00:00.000Z'],
])('the term %s is active until %s', async (term, currentPeriodEnd) => {
  const member = await server.createMember();
  await buyProduct(server, member, term);
  expect(await getSubscription(member)).toEqual({ term, state: 'active', currentPeriodEnd });
});

test('Premium lasts until the exact end of the period', async () => {
  const { member } = await createSubscriber();
  server.clock.advance(30 * DAY_MS - 1);
  expect(await isPremium(member)).toBe(true);
  server.clock.advance(1);
  expect(await isPremium(member)).toBe(false);
});

test("a purchase is announced to the buyer's devices", async () => {
  const { member } = await createSubscriber();
  expect(server.busMessages).toEqual([
    { type: 'deliver', memberIds: [member.id], event: { type: 'account.changed' } },
  ]);
});

test('restoring an expired receipt does not restart Premium', async () => {
  const { member, receipt } = await createSubscriber();
  server.clock.advance(40 * DAY_MS);
  await sendReceipt(await server.signIn(member), receipt).expect(200);
  expect((await getSubscription(member)).state).toBe('expired');
});

test('a renewal extends the period', async () => {
  const { member, purchase } = await createSubscriber();
  await deliverStoreEvent(server, 'renewed', createRenewal(purchase));
  expect((await getSubscription(member)).currentPeriodEnd).toBe(SECOND_PERIOD_END);
});

test('a receipt that arrives after its renewal does not shorten the period', async () => {
  const member = await server.createMember();
  const { receipt, purchase } = createStorePayment(server, member, 'm1');
  await deliverStoreEvent(server, 'renewed', createRenewal(purchase));
  await sendReceipt(member, receipt).expect(200);
  expect((await getSubscription(member)).currentPeriodEnd).toBe(SECOND_PERIOD_END);
});

test('a canceled subscription is expiring, and keeps its paid period', async () => {
  const { member, purchase } = await createSubscriber();
  await deliverStoreEvent(server, 'canceled', purchase);
  expect(await getSubscription(member)).toMatchObject({
    state: 'expiring',
    currentPeriodEnd: FIRST_PERIOD_END,
  });
});

test('a cancellation that arrives before the receipt is kept', async () => {
  const member = await server.createMember();
  const { receipt, purchase } = createStorePayment(server, member, 'm1');
  await deliverStoreEvent(server, 'canceled', purchase);
  await sendReceipt(member, receipt).expect(200);
  expect((await getSubscription(member)).state).toBe('expiring');
});

test('a resumed subscription is active again', async () => {
  const { member, purchase } = await createSubscriber();
  await deliverStoreEvent(server, 'canceled', purchase);
  await deliverStoreEvent(server, 'resumed', purchase);
  expect((await getSubscription(member)).state).toBe('active');
});

test('a refund ends Premium at once', async () => {
  const { member, purchase } = await createSubscriber();
  await deliverStoreEvent(server, 'refunded', purchase);
  expect(await isPremium(member)).toBe(false);
});

test('restoring a refunded receipt does not restart Premium', async () => {
  const { member, purchase, receipt } = await createSubscriber();
  await deliverStoreEvent(server, 'refunded', purchase);
  await sendReceipt(member, receipt).expect(200);
  expect(await isPremium(member)).toBe(false);
});

test('a refund of an earlier period keeps the later paid period', async () => {
  const { member, purchase } = await createSubscriber();
  await deliverStoreEvent(server, 'renewed', createRenewal(purchase));
  await deliverStoreEvent(server, 'refunded', purchase);
  expect((await getSubscription(member)).currentPeriodEnd).toBe(SECOND_PERIOD_END);
});

test('a renewal stores nothing for a deleted account', async () => {
  const { database } = server.context;
  const member = await server.createMember();
  await updateUser(server, member, { status: 'deleted' });
  await deliverStoreEvent(server, 'renewed', createStorePayment(server, member, 'm1').purchase);
  expect(await database.$count(subscriptions)).toBe(0);
});
