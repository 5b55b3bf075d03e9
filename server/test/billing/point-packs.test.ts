import supertest from 'supertest';
import { expect, onTestFinished, test, vi } from 'vitest';
import { OutageError } from '../../src/adapters/outage-error.js';
import { closeContext, createContext } from '../../src/create-context.js';
import { createApp } from '../../src/http/app.js';
import { processStoreNotifications } from '../../src/modules/billing/store-notifications.service.js';
import { routes } from '../../src/routes.js';
import { getPoints } from '../support/members.js';
import { setUpTestServer } from '../support/test-server.js';
import { recordEntry } from '../wallet/support.js';
import {
  buyProduct,
  deliverStoreEvent,
  listLedgerEntries,
  createStorePayment,
  sendReceipt,
} from './support.js';

const server = setUpTestServer();

test('the three packs are listed with their bonuses', async () => {
  const member = await server.createMember();
  expect((await member.api.get('/billing/packs')).body.packs).toEqual([
    { id: 'points500', points: 500, bonus: 50 },
    { id: 'points1000', points: 1000, bonus: 150 },
    { id: 'points2500', points: 2500, bonus: 500 },
  ]);
});

test.each([
  ['points500', 550],
  ['points1000', 1150],
  ['points2500', 3000],
])('a confirmed receipt for %s credits %i points', async (productId, expectedPoints) => {
  const member = await server.createMember();
  await buyProduct(server, member, productId);
  expect(await listLedgerEntries(server, member)).toEqual([
    { reason: 'purchase', delta: expectedPoints },
  ]);
});

test('one receipt sent 10 times in parallel credits once', async () => {
  const member = await server.createMember();
  const { receipt } = createStorePayment(server, member, 'points500');
  const responses = await Promise.all(
    Array.from({ length: 10 }, () => sendReceipt(member, receipt)),
  );
  const statuses = responses.map(({ body }) => body.status).sort();
  expect(statuses).toEqual([...Array(9).fill('alreadyGranted'), 'granted']);
  expect(await listLedgerEntries(server, member)).toHaveLength(1);
});

test('a verified receipt is refused from a second account', async () => {
  const [buyer, other] = [await server.createMember(), await server.createMember()];
  const { receipt } = await buyProduct(server, buyer, 'points500');
  expect((await sendReceipt(other, receipt)).body.code).toBe('receipt_already_used');
  expect(await listLedgerEntries(server, other)).toEqual([]);
});

test('a receipt that a second account sends first still credits its buyer', async () => {
  const [buyer, other] = [await server.createMember(), await server.createMember()];
  const { receipt } = createStorePayment(server, buyer, 'points500');
  await sendReceipt(other, receipt).expect(409);
  expect((await sendReceipt(buyer, receipt)).body).toEqual({
    status: 'granted',
    creditedPoints: 550,
  });
});

test('a receipt that the store does not confirm credits nothing', async () => {
  const member = await server.createMember();
  expect((await sendReceipt(member, 'declined')).body.code).toBe('receipt_invalid');
  expect(await listLedgerEntries(server, member)).toEqual([]);
});

test('a receipt that failed in a store outage is granted when it is sent again', async () => {
  const member = await server.createMember();
  const { receipt } = createStorePayment(server, member, 'points500');
  vi.spyOn(server.context.receiptVerifier, 'verify').mockRejectedValueOnce(
    new OutageError('the store', null),
  );
  await sendReceipt(member, receipt).expect(503);
  expect((await sendReceipt(member, receipt)).body.status).toBe('granted');
});

test('the production context refuses a fake receipt', async () => {
  const member = await server.createMember();
  const { settings, clock, logger } = server.context;
  const productionContext = createContext(settings, { clock, logger });
  onTestFinished(() => closeContext(productionContext));
  const response = await supertest(createApp(productionContext, routes))
    .post('/billing/verify')
    .auth(member.accessToken, { type: 'bearer' })
    .send({ receipt: createStorePayment(server, member, 'points500').receipt });
  expect(response.body.code).toBe('receipt_invalid');
});

test('a refund delivered twice debits points plus bonus once', async () => {
  const member = await server.createMember();
  const { purchase } = await buyProduct(server, member, 'points1000');
  await deliverStoreEvent(server, 'refunded', purchase);
  await deliverStoreEvent(server, 'refunded', purchase);
  expect(await listLedgerEntries(server, member)).toEqual([
    { reason: 'purchase', delta: 1150 },
    { reason: 'refund', delta: -1150 },
  ]);
});

test('a refund of spent points leaves a negative balance, which blocks spending', async () => {
  const member = await server.createMember();
  const { purchase } = await buyProduct(server, member, 'points500');
  await recordEntry(server, member, 'boost', -300);
  await deliverStoreEvent(server, 'refunded', purchase);
  await expect(recordEntry(server, member, 'boost', -1)).rejects.toMatchObject({
    code: 'insufficient_points',
    details: { balance: -300 },
  });
});

test('a refund that arrives first makes the verification credit nothing', async () => {
  const member = await server.createMember();
  const { receipt, purchase } = createStorePayment(server, member, 'points500');
  await deliverStoreEvent(server, 'refunded', purchase);
  expect((await sendReceipt(member, receipt)).body).toEqual({
    status: 'refunded',
    creditedPoints: 0,
  });
  expect(await listLedgerEntries(server, member)).toEqual([]);
});

test('a refund in parallel with the verification leaves a balance of 0', async () => {
  const member = await server.createMember();
  const { receipt, purchase } = createStorePayment(server, member, 'points500');
  await Promise.all([
    sendReceipt(member, receipt),
    deliverStoreEvent(server, 'refunded', purchase),
  ]);
  expect(await getPoints(server, member)).toBe(0);
});

test('a notification that could not be applied is applied by the next run', async () => {
  const member = await server.createMember();
  const { purchase } = await buyProduct(server, member, 'points500');
  vi.spyOn(server.context.database, 'transaction').mockRejectedValueOnce(
    new Error('connection lost'),
  );
  await expect(deliverStoreEvent(server, 'refunded', purchase)).rejects.toThrow('connection lost');
  await processStoreNotifications(server.context);
  expect(await getPoints(server, member)).toBe(0);
});
