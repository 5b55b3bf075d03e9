import { getButton, getText, pressButton } from '../support/actions';
import { test } from '../support/fixtures';
import { captureScreen, failRequests, stallRequests } from '../support/screenshots';

const waitForTiles = (page) =>
  getButton(page, /^[^,]+, \d\d, /)
    .first()
    .waitFor();

test('Discover with the demo data', async ({ openApp, backend }) => {
  const { free, premium } = await backend.seedDemo();
  const page = await openApp(free);
  await waitForTiles(page);
  await captureScreen(page, 'discover');

  await page.mouse.move(200, 500);
  await page.mouse.wheel(0, 1250);
  await captureScreen(page, 'discover-scrolled');
  await page.mouse.wheel(0, -3000);

  await pressButton(page, 'Within 5 km');
  await pressButton(page, 'Filters');
  await page.getByRole('checkbox', { name: 'Dates' }).click();
  await captureScreen(page, 'filters');
  await pressButton(page, /^Show /);
  await waitForTiles(page);
  await captureScreen(page, 'discover-filtered');

  await page.context().setOffline(true);
  await captureScreen(page, 'discover-offline');

  const premiumPage = await openApp(premium);
  await premiumPage.getByRole('radio', { name: 'Explore' }).click();
  await captureScreen(premiumPage, 'explore-start');
  await pressButton(premiumPage, 'Berlin');
  await waitForTiles(premiumPage);
  await captureScreen(premiumPage, 'explore');

  await pressButton(premiumPage, 'Filters');
  await premiumPage.getByRole('checkbox', { name: 'Athletic' }).click();
  await premiumPage.getByRole('switch', { name: 'Include men' }).click();
  await captureScreen(premiumPage, 'filters-advanced');
});

test('Discover states', async ({ openApp, backend }) => {
  await backend.createMember({
    displayName: 'Maximiliano Bartolomeu de Sousa'.slice(0, 30),
    latitude: 39.3,
  });
  await backend.createMember({ displayName: 'Kofi', latitude: 39.3, photoCount: 0 });
  const page = await openApp(await backend.createMember());
  await getText(page, 'No one within').waitFor();
  await captureScreen(page, 'discover-empty');
  await pressButton(page, /^See 2 men/);
  await waitForTiles(page);
  await captureScreen(page, 'discover-end');

  await stallRequests(page, '**/discover/search');
  await pressButton(page, 'Online now');
  await captureScreen(page, 'discover-loading');
  await failRequests(page, '**/discover/search');
  await pressButton(page, 'Has photos');
  await getButton(page, 'Try again').waitFor();
  await captureScreen(page, 'discover-error');
});
