import { onlineManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';
import { Share } from 'react-native';
import { HOUR_MS } from '@/constants/durations';
import { spendSent } from '@/store/points.slice';
import { pressButton } from '../support/actions';
import { buildMe } from '../support/factories';
import { listBodies, Refusal } from '../support/fake-api';
import { buildWallet, getInstant } from '../support/points-factories';
import { renderApp } from '../support/render-app';

const invite = { code: 'AB10CD23', acceptedCount: 1, rewardsResumeAt: null };

async function renderPromote({ balance = 160, active = [], me = buildMe(), response = {} } = {}) {
  const dependencies = await renderApp({
    me,
    route: ['Promote'],
    responses: {
      'GET /wallet': buildWallet({ balance }),
      'GET /promotions': { active, serverTime: '2001-01-01T00:08:24Z' },
      'POST /promotions': response,
    },
  });
  await screen.findByRole('button', { name: /^Wallet, / });
  const getSentKeys = () =>
    listBodies(dependencies.requests, 'POST /promotions').map((body) => body.idempotencyKey);
  return { ...dependencies, getSentKeys };
}

/** Resolves once the response has arrived and the button can be pressed again. */
async function buyBoost() {
  await pressButton('Start for 100 points');
  await pressButton('Spend 100 points');
  await act(async () => undefined);
  await screen.findByRole('button', { name: 'Start for 100 points', disabled: false });
}

test('Wallet names the next step toward the profile bonus', async () => {
  await renderApp({ route: ['Wallet'], responses: { 'GET /wallet': buildWallet() } });
  expect(await screen.findByText('2 of 3 done: add one more tag')).toBeVisible();
});

test("Wallet's history names a gift and its recipient", async () => {
  const entry = { id: '1', delta: -20, reason: 'gift', createdAt: getInstant(0) };
  const entries = [{ ...entry, giftName: 'Coffee', recipientName: 'Kofi' }];
  await renderApp({
    route: ['Wallet'],
    responses: {
      'GET /wallet': buildWallet(),
      'GET /wallet/history': { entries, nextCursor: null },
    },
  });
  expect(await screen.findByText('Coffee for Kofi')).toBeVisible();
});

test('a bonus is announced when the app opens', async () => {
  const awards = [{ reason: 'daily', points: 10 }];
  await renderApp({ responses: { 'POST /wallet/bonuses': { awards } } });
  expect(await screen.findByText('+10 points for stopping by today')).toBeOnTheScreen();
});

test('Invite opens the share sheet with the code', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await renderApp({ route: ['Invite'], responses: { 'GET /invites': invite } });
  await pressButton('Share my code');
  expect(share).toHaveBeenCalledWith({ message: expect.stringContaining('AB10-CD23') });
});

test('Invite says when rewards resume', async () => {
  const responses = { 'GET /invites': { ...invite, rewardsResumeAt: '2031-01-15T12:00:00Z' } };
  await renderApp({ route: ['Invite'], responses });
  expect(await screen.findByText(/earns points again from .*2031/)).toBeVisible();
});

test("Promote counts down on the server's clock", async () => {
  const times = { startsAt: '2001-01-01T00:00:00Z', endsAt: '2001-01-01T00:30:00Z' };
  await renderPromote({ active: [{ kind: 'boost', viewerCount: 9, ...times }] });
  expect(await screen.findByText('21:36')).toBeVisible();
});

test('Promote gives the reason in place of a Spotlight that no one would see', async () => {
  const me = buildMe();
  await renderPromote({ me: { ...me, privacy: { ...me.privacy, showInExplore: false } } });
  await screen.findByText('You’re hidden from Explore, so no one would see it.');
  expect(screen.queryByText('Start for 300 points')).toBeNull();
});

test('declining the confirmation sends nothing', async () => {
  const { getSentKeys } = await renderPromote();
  await pressButton('Start for 100 points');
  await pressButton('Not now');
  await act(async () => undefined);
  expect(getSentKeys()).toEqual([]);
});

test('a negative balance is explained', async () => {
  await renderPromote({ balance: -290 });
  await pressButton('Start for 100 points');
  expect(await screen.findByText(/you’re 290 below zero/)).toBeOnTheScreen();
});

test("the server's refusal names the shortfall when the cached balance is stale", async () => {
  const response = new Refusal(402, 'insufficient_points', { balance: 40, cost: 100 });
  await renderPromote({ response });
  await pressButton('Start for 100 points');
  await pressButton('Spend 100 points');
  expect(await screen.findByText('You need 60 more points')).toBeOnTheScreen();
});

test('spending offline is refused at once', async () => {
  await renderPromote();
  await screen.findByText('Start for 100 points');
  await act(async () => onlineManager.setOnline(false));
  await pressButton('Start for 100 points');
  expect(await screen.findByText('You need a connection to spend points.')).toBeOnTheScreen();
});

test.each([
  ['service_unavailable', 1],
  ['promotion_active', 2],
])('two tries that are answered %s use %i idempotency keys', async (code, expectedCount) => {
  const { getSentKeys } = await renderPromote({ response: new Refusal(400, code) });
  await buyBoost();
  await buyBoost();
  expect([getSentKeys().length, new Set(getSentKeys()).size]).toEqual([2, expectedCount]);
});

test('an unanswered spend is retried although the balance no longer covers it', async () => {
  const { store, getSentKeys } = await renderPromote({ balance: 60 });
  const spend = { itemId: 'boost', idempotencyKey: 'unanswered', sentAtMs: Date.now() };
  await act(async () => store.dispatch(spendSent(spend)));
  await buyBoost();
  expect(getSentKeys()).toEqual(['unanswered']);
});

test('an unanswered key is not repeated after its Boost would have ended', async () => {
  const { store, getSentKeys } = await renderPromote();
  const spend = { itemId: 'boost', idempotencyKey: 'unanswered', sentAtMs: Date.now() - HOUR_MS };
  await act(async () => store.dispatch(spendSent(spend)));
  await buyBoost();
  expect(getSentKeys()).toEqual([expect.not.stringMatching('unanswered')]);
});
