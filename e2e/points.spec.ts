import { getButton, getText, openScreen, pressButton } from './support/actions';
import { expect, test } from './support/fixtures';
import { addViewers } from './support/viewers';

test('acceptance 6: insufficient points', async ({ openApp, backend }) => {
  const member = await backend.createMember({ points: 40 });
  const page = await openApp(member);
  await pressButton(page, 'Promote');
  await getButton(page, 'Wallet, 40 points').waitFor();
  await pressButton(page, 'Start for 100 points');
  await expect(page.getByRole('dialog', { name: 'You need 60 more points' })).toBeVisible();

  await pressButton(page, 'Open Wallet');
  await expect(page.getByTestId('balance')).toHaveText('40');
  expect((await backend.requestAs(member, 'GET', '/promotions')).active).toEqual([]);
});

test('a Boost counts down, and counts its viewers', async ({ openApp, backend }) => {
  const member = await backend.createMember({ points: 160 });
  const page = await openApp(member);
  await pressButton(page, 'Promote');
  await pressButton(page, 'Start for 100 points');
  await pressButton(page, 'Spend 100 points');
  await expect(page.getByRole('timer')).toHaveText(/^29:\d\d$/);
  await expect(getButton(page, 'Wallet, 60 points')).toBeVisible();

  await addViewers(backend, member, ['Jonas']);
  await expect(getText(page, '1 man has viewed you since it began.')).toBeVisible();
});

test('each bonus is announced when it is earned', async ({ openApp, backend }) => {
  const tags = ['coffee', 'hiking', 'film'];
  const page = await openApp(await backend.createMember({ hasClaimedBonuses: false, tags }));
  await expect(getText(page, '+10 points for stopping by today')).toBeVisible();

  await openScreen(page, 'Wallet');
  await pressButton(page, 'Complete your profile, +50, 2 of 3 done: write a bio');
  await page.getByRole('textbox', { name: 'About you' }).fill('Slow runner.');
  await pressButton(page, 'Save');
  await expect(getText(page, '+50 points for completing your profile')).toBeVisible();
  await expect(page.getByTestId('balance')).toHaveText('60');
});
