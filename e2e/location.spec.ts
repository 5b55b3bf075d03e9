import type { Page } from '@playwright/test';
import {
  getButton,
  getText,
  openScreen,
  pressButton,
  restartOffline,
  waitForStoredCache,
} from './support/actions';
import { expect, test } from './support/fixtures';

const getModeRadio = (page: Page, name: string) => page.getByRole('radio', { name, exact: true });

async function chooseMode(page: Page, name: string) {
  await openScreen(page, 'Privacy');
  const response = page.waitForResponse('**/me/location');
  await getModeRadio(page, name).click();
  return response;
}

test('acceptance 2: distance privacy', async ({ openApp, backend }) => {
  const memberA = await backend.createMember({ displayName: 'Adam', mode: 'city' });
  const memberB = await backend.createMember({ displayName: 'Ben' });
  const pageA = await openApp(memberA, {
    coordinates: { latitude: 38.731987, longitude: -9.153876 },
  });
  const update = (await chooseMode(pageA, 'Approximate distance')).request().postDataJSON();
  expect(update.position).toEqual({ latitude: 38.73, longitude: -9.15 });

  const pageB = await openApp(memberB);
  const profileResponse = pageB.waitForResponse(`**/members/${memberA.id}`);
  await pressButton(pageB, /Adam/);

  await expect(getText(pageB, /\b1 km away/)).toBeVisible();
  expect(await (await profileResponse).text()).not.toMatch(/latitude|longitude|38\.7|-9\.1/);
});

test('acceptance 3: location off', async ({ openApp, backend }) => {
  const memberA = await backend.createMember({ displayName: 'Adam' });
  await backend.createMember({ displayName: 'Carlos' });
  const pageB = await openApp(await backend.createMember({ displayName: 'Ben' }));
  await expect(getButton(pageB, /Adam/)).toBeVisible();

  await chooseMode(await openApp(memberA), 'Off');
  await pageB.reload();

  await expect(getButton(pageB, /Carlos/)).toBeVisible();
  await expect(getButton(pageB, /Adam/)).toHaveCount(0);
});

test('Off set offline survives a restart, and no position follows', async ({
  openApp,
  backend,
}) => {
  const page = await openApp(await backend.createMember());
  await waitForStoredCache(page, 'approximate');
  await openScreen(page, 'Privacy');
  await page.context().setOffline(true);
  await getModeRadio(page, 'Off').click();
  await expect(getText(page, 'Not saved yet')).toBeVisible();

  await restartOffline(page);
  await openScreen(page, 'Privacy');
  await expect(getModeRadio(page, 'Off')).toBeChecked();
  const writePaths: string[] = [];
  page.on('request', (request) => {
    if (request.method() === 'PUT') writePaths.push(new URL(request.url()).pathname);
  });
  await page.context().setOffline(false);

  await expect(getText(page, 'Not saved yet')).toHaveCount(0);
  await expect.poll(() => writePaths).toEqual(['/me/location']);
});

test('arriving in a criminalizing country turns the location off', async ({ openApp, backend }) => {
  const member = await backend.createMember();
  const page = await openApp(member, { coordinates: { latitude: 25.112, longitude: 55.208 } });
  await expect(getText(page, 'so we keep you out of Nearby')).toBeVisible();
  expect((await backend.requestAs(member, 'GET', '/me')).location.mode).toBe('off');
});
